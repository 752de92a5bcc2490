import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useConflictActions } from '@/hooks/mirror/useConflictActions';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { StrandedPayment } from '@/types/mirror';

interface OrphanedPaymentNoticeProps {
	orphan: StrandedPayment;
}

export const OrphanedPaymentNotice = ({ orphan }: OrphanedPaymentNoticeProps): ReactNode => {
	const { restoreDocument, discardPayment } = useConflictActions();
	const { askToDelete } = usePrompts();
	const { payment, document } = orphan;
	const amount = useFormat().money(payment.amountCents, document.currency);
	const payer = document.customerSnapshot ? ` from ${document.customerSnapshot.name}` : '';

	const handleDiscard = async (): Promise<void> => {
		if (await askToDelete(`the ${amount} payment`, 'It will not count as income.')) await discardPayment(orphan);
	};

	return (
		<Notice
			tone='warning'
			title={`A deleted ${document.type} has a payment`}
			message={`One device recorded ${amount}${payer} on ${document.number}, and another deleted that ${document.type}.`}
			actions={[
				{ label: `Bring back ${document.type}`, onPress: () => restoreDocument(document.id) },
				{ label: 'Delete payment', onPress: handleDiscard },
			]}
		/>
	);
};
