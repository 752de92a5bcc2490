import type { ReactNode } from 'react';
import { hasPrintedText, PrintedText } from '@/components/Documents/PrintedText';
import { Section, TapCard, Text } from '@/components/ui';
import { canEdit } from '@/utils/documents/status';
import type { EditorSectionProps } from './sheetTypes';

/** The free-text parts of a document. Empty parts are not rendered. */
export const TextSections = ({ document, onOpenSheet }: EditorSectionProps): ReactNode => (
	<>
		{hasPrintedText(document) && (
			<TapCard disabled={!canEdit(document)} className='gap-2' onPress={() => onOpenSheet({ name: 'notes' })}>
				<PrintedText document={document} maxLines={4} />
			</TapCard>
		)}
		{document.jobText !== '' && (
			<Section title='Your words'>
				<Text selectable tone='soft'>
					{document.jobText}
				</Text>
			</Section>
		)}
	</>
);
