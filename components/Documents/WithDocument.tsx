import type { ComponentType, ReactNode } from 'react';
import { Button, EmptyState, goBack, Screen, Waiting } from '@/components/ui';
import { useDocument } from '@/hooks/documents/useDocument';
import type { FullDocument } from '@/types/document';
import { REFUSAL_MESSAGES } from '@/utils/documents/refusals';
import { refusalOf, type DocumentAction } from '@/utils/documents/status';

export interface DocumentProps {
	document: FullDocument;
}

interface WithDocumentProps {
	id: string;
	/** Rendered instead of the stored document. */
	placeholder?: FullDocument;
	/** What the screen is for. It shows only while the rules allow that. */
	action?: DocumentAction;
	screen: ComponentType<DocumentProps>;
}

export const WithDocument = ({ id, placeholder, action, screen: Loaded }: WithDocumentProps): ReactNode => {
	const storedDocument = useDocument(id);
	const document = placeholder ?? storedDocument;
	const refusal = document === null ? 'missing' : document && action && refusalOf(document, action);
	if (document && !refusal) return <Loaded document={document} />;

	return (
		<Screen title={document?.number ?? 'Document'}>
			{refusal ? (
				<EmptyState icon='document-outline' title='Not available' message={`${REFUSAL_MESSAGES[refusal]}.`}>
					<Button label='Go back' onPress={goBack} />
				</EmptyState>
			) : (
				<Waiting />
			)}
		</Screen>
	);
};
