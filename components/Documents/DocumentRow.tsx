import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Badge, cn, LIST_ROW, SPLIT, STARTS_LINE, TapCard, Text } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import { useFormat } from '@/hooks/ui/useFormat';
import type { DocumentSummary } from '@/types/document';
import { shortDate } from '@/utils/dates';
import { dueOrPaidLabel, NO_CUSTOMER } from '@/utils/documents/labels';
import { getDisplayStatus } from '@/utils/documents/status';
import { dotted } from '@/utils/wording';
import { StatusBadge } from './StatusBadge';

interface DocumentRowProps {
	document: DocumentSummary;
}

export const DocumentRow = memo(function DocumentRow({ document }: DocumentRowProps): ReactNode {
	const { money } = useFormat();
	const today = useToday();
	const { id, status, totalCents, balanceCents, currency } = document;
	const partPaid = status === 'unpaid' && balanceCents !== totalCents;

	return (
		<TapCard className={cn(LIST_ROW, SPLIT, 'gap-x-1.5 gap-y-1')} onPress={() => router.navigate(`/document/${id}`)}>
			<Text look='strong' numberOfLines={2} className={STARTS_LINE}>
				{document.customerSnapshot?.name ?? NO_CUSTOMER}
			</Text>
			<Text look='strong'>{money(totalCents, currency)}</Text>
			<Text look='caption' className={STARTS_LINE}>
				{dotted(
					document.number,
					dueOrPaidLabel(document, today) ?? shortDate(document.issueDate, today),
					partPaid && `${money(balanceCents, currency)} left`,
				)}
			</Text>
			{document.flaggedCount > 0 && <Badge variant='flag' label='Price needed' />}
			<StatusBadge status={getDisplayStatus(document, today)} />
		</TapCard>
	);
});
