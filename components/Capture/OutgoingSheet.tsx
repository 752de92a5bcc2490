import type { ReactNode } from 'react';
import { Card, Section, Sheet, Text, Waiting } from '@/components/ui';
import { useOutgoingDraft } from '@/hooks/capture/useOutgoingDraft';
import { useFormat } from '@/hooks/ui/useFormat';
import { counted, dotted } from '@/utils/wording';

interface OutgoingSheetProps {
	jobKey: string;
	onClose(): void;
}

export const OutgoingSheet = ({ jobKey, onClose }: OutgoingSheetProps): ReactNode => {
	const request = useOutgoingDraft(jobKey);
	const { number } = useFormat();
	const items = request?.priceBook.map(({ name, kind, unit, price, aliases }) =>
		dotted(name, kind, unit, number(price), aliases.join(', ')),
	);

	return (
		<Sheet title='What is sent' onClose={onClose}>
			<Text tone='soft'>
				This is all that the AI gets. A recording is sent as you spoke it, to be turned into text.
			</Text>
			{request && items ? (
				<>
					<Section title='The job'>
						<Card>
							<Text selectable>{request.redactedText || 'Nothing yet.'}</Text>
						</Card>
					</Section>
					<Section title={`${counted(items.length, 'item')} from your price book`}>
						{items.length > 0 && (
							<Card>
								<Text look='caption'>{items.join('\n')}</Text>
							</Card>
						)}
					</Section>
				</>
			) : (
				<Waiting />
			)}
		</Sheet>
	);
};
