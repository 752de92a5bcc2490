import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Notice, type ButtonProps } from '@/components/ui';
import { useFormat } from '@/hooks/ui/useFormat';
import type { DocumentLink } from '@/types/document';
import { longDate } from '@/utils/dates';
import { mentionsDiscount } from '@/utils/drafting/discount';
import { DueNotificationOffer } from './DueNotificationOffer';
import type { EditorSectionProps } from './sheetTypes';

const buildOpenAction = ({ id, number }: DocumentLink): ButtonProps => ({
	label: `Open ${number}`,
	onPress: () => router.replace(`/document/${id}`),
});

export const EditorNotices = ({ document, onOpenSheet }: EditorSectionProps): ReactNode => {
	const { money } = useFormat();
	const { invoice, estimate, signature, status, balanceCents, currency } = document;
	const awaitsPayment = status === 'unpaid' && document.lines.length > 0 && !document.needsReview;
	const isOverpaid = document.payments.length > 0 && balanceCents < 0;
	const lacksDiscount = document.needsReview && document.discountType === 'none' && mentionsDiscount(document.jobText);

	return (
		<>
			{document.needsReview && (
				<Notice
					tone='warning'
					icon='eye-outline'
					title='Check every amount'
					message='These lines were drafted from your words.'
				/>
			)}
			{lacksDiscount && (
				<Notice
					tone='warning'
					title='You mentioned a discount'
					message='It is not in the total yet.'
					actions={[{ label: 'Enter the discount', onPress: () => onOpenSheet({ name: 'discount' }) }]}
				/>
			)}
			{invoice && (
				<Notice
					icon='lock-closed'
					title='Read-only'
					message='This estimate has become an invoice.'
					actions={[buildOpenAction(invoice)]}
				/>
			)}
			{signature && <Notice tone='success' title={`Signed by ${signature.name}`} message={longDate(signature.date)} />}
			{status === 'void' && (
				<Notice icon='ban' title='Void' message='It keeps its number, and no longer counts as billed or owed.' />
			)}
			{isOverpaid && (
				<Notice
					tone='warning'
					title={`Overpaid by ${money(-balanceCents, currency)}`}
					message='The payments are more than the total.'
				/>
			)}
			{awaitsPayment && <DueNotificationOffer />}
			{estimate && (
				<Button
					{...buildOpenAction(estimate)}
					variant='link'
					icon='link-outline'
					label={`From ${estimate.number}`}
					className='-my-2 -ml-2 self-start'
				/>
			)}
		</>
	);
};
