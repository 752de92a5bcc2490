import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DocumentProps } from '@/components/Documents/WithDocument';
import { Button, Card, Section, Split, Text, YIELDS } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { ReceivedPayment } from '@/types/document';
import { shortDate } from '@/utils/dates';
import { PAYMENT_METHOD_LABELS } from '@/utils/documents/labels';
import { dotted } from '@/utils/wording';

export const PaymentList = ({ document }: DocumentProps): ReactNode => {
	const { removePayment } = useDocumentChanges(document.id);
	const { ask } = usePrompts();
	const { money } = useFormat();
	if (document.payments.length === 0) return null;

	const describePayment = ({ isDeposit, amountCents }: ReceivedPayment): string =>
		`${money(amountCents, document.currency)} ${isDeposit ? 'deposit' : 'payment'}`;

	const confirmAndRemove = async (payment: ReceivedPayment): Promise<void> => {
		const title = `Undo the ${describePayment(payment)}?`;
		const isConfirmed = await ask({
			title,
			message: 'It is removed, and the amount is owed again.',
			yes: 'Undo',
			destructive: true,
		});
		if (isConfirmed) await removePayment(payment.id);
	};

	return (
		<Section title='Payments'>
			<Card className='py-1.5'>
				{document.payments.map((payment) => (
					<Split key={payment.id} className='py-1'>
						<View className={YIELDS}>
							<Text look='strong'>{describePayment(payment)}</Text>
							<Text look='caption'>
								{dotted(shortDate(payment.date), payment.method && PAYMENT_METHOD_LABELS[payment.method], payment.note)}
							</Text>
						</View>
						{!document.invoice && (
							<Button
								variant='link'
								label='Undo'
								aria-label={`Undo ${describePayment(payment)}`}
								className='-mr-2'
								onPress={() => confirmAndRemove(payment)}
							/>
						)}
					</Split>
				))}
			</Card>
		</Section>
	);
};
