import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Badge, Split, TapCard, Text, YIELDS } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import { useFormat } from '@/hooks/ui/useFormat';
import type { DocumentSummary } from '@/types/document';
import { shortDate } from '@/utils/dates';
import { dueOrPaidLabel, NO_CUSTOMER } from '@/utils/documents/labels';
import { dotted } from '@/utils/wording';
import { StatusBadge } from './StatusBadge';

interface DocumentRowProps {
	document: DocumentSummary;
}

export const DocumentRow = memo(function DocumentRow({ document }: DocumentRowProps): ReactNode {
	const { money } = useFormat();
	const today = useToday();
	const { status, totalCents, balanceCents, currency } = document;
	const partPaid = status === 'unpaid' && balanceCents !== totalCents;

	return (
		<TapCard className='gap-1' onPress={() => router.navigate(`/document/${document.id}`)}>
			<Split>
				<Text look='strong' numberOfLines={2} className={YIELDS}>
					{document.customerSnapshot?.name ?? NO_CUSTOMER}
				</Text>
				<Text look='strong'>{money(totalCents, currency)}</Text>
			</Split>
			<Split className='gap-x-1.5'>
				<Text look='caption' className={YIELDS}>
					{dotted(
						document.number,
						dueOrPaidLabel(document, today) ?? shortDate(document.issueDate, today),
						partPaid && `${money(balanceCents, currency)} left`,
					)}
				</Text>
				{document.flaggedCount > 0 && <Badge variant='flag' label='Price needed' />}
				<StatusBadge document={document} />
			</Split>
		</TapCard>
	);
});
