import { router } from 'expo-router';
import { createContext, type ReactNode } from 'react';
import { Badge, RowCard, Split, Text, YIELDS } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import { useFormat } from '@/hooks/ui/useFormat';
import { useRequiredContext } from '@/hooks/ui/useRequiredContext';
import type { DocumentSummary } from '@/types/document';
import { shortDate } from '@/utils/dates';
import { dueOrPaidLabel, NO_CUSTOMER } from '@/utils/documents/labels';
import { getDisplayStatus } from '@/utils/documents/status';
import { dotted } from '@/utils/wording';
import { StatusBadge } from './StatusBadge';

const RowContext = createContext<DocumentSummary | null>(null);

const CustomerName = (): string => useRequiredContext(RowContext).customerSnapshot?.name ?? NO_CUSTOMER;

const TotalAmount = (): string => {
	const { totalCents, currency } = useRequiredContext(RowContext);
	return useFormat().money(totalCents, currency);
};

const NumberAndDate = (): string => {
	const document = useRequiredContext(RowContext);
	const { money } = useFormat();
	const today = useToday();
	const { status, totalCents, balanceCents, currency } = document;
	const isPartlyPaid = status === 'unpaid' && balanceCents !== totalCents;
	return dotted(
		document.number,
		dueOrPaidLabel(document, today) ?? shortDate(document.issueDate, today),
		isPartlyPaid && `${money(balanceCents, currency)} left`,
	);
};

const RowBadges = (): ReactNode => {
	const document = useRequiredContext(RowContext);
	const status = getDisplayStatus(document, useToday());
	return (
		<>
			{document.flaggedCount > 0 && <Badge variant='flag' label='Price needed' />}
			<StatusBadge status={status} />
		</>
	);
};

interface DocumentRowProps {
	document: DocumentSummary;
}

export const DocumentRow = ({ document }: DocumentRowProps): ReactNode => (
	<RowCard
		item={document}
		context={RowContext}
		className='gap-1'
		onPress={({ id }) => router.navigate(`/document/${id}`)}>
		<>
			<Split>
				<Text look='strong' numberOfLines={2} className={YIELDS}>
					<CustomerName />
				</Text>
				<Text look='strong'>
					<TotalAmount />
				</Text>
			</Split>
			<Split className='gap-x-1.5'>
				<Text look='caption' className={YIELDS}>
					<NumberAndDate />
				</Text>
				<RowBadges />
			</Split>
		</>
	</RowCard>
);
