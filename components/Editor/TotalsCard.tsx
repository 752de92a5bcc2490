import type { ReactNode } from 'react';
import { AmountRow, Card } from '@/components/ui';
import { useFormat } from '@/hooks/ui/useFormat';
import { discountLabel, formatDepositLabel, taxLabel } from '@/utils/documents/labels';
import { depositAskedCents } from '@/utils/documents/standing';
import { canEdit } from '@/utils/documents/status';
import type { EditorSectionProps, PortionName } from './sheetTypes';

export const TotalsCard = ({ document, onOpenSheet }: EditorSectionProps): ReactNode => {
	const { money, locale } = useFormat();
	const { discountType, depositType, totalCents, balanceCents } = document;
	const isEditable = canEdit(document);
	const formatMoney = (cents: number): string => money(cents, document.currency);
	const getPressHandler = (name: PortionName | 'tax'): (() => void) | undefined =>
		isEditable ? () => onOpenSheet({ name }) : undefined;
	const hasDiscount = discountType !== 'none';

	return (
		<Card role='group' aria-label='Totals' className='py-1'>
			<AmountRow label='Subtotal' value={formatMoney(document.subtotalCents)} />
			{(hasDiscount || isEditable) && (
				<AmountRow
					label={discountLabel(document, locale)}
					value={hasDiscount ? formatMoney(-document.discountCents) : 'Add'}
					onPress={getPressHandler('discount')}
				/>
			)}
			<AmountRow
				label={taxLabel(document, locale)}
				value={formatMoney(document.taxCents)}
				onPress={getPressHandler('tax')}
			/>
			<AmountRow isTotal label='Total' value={formatMoney(totalCents)} />
			{depositType !== 'none' && (
				<AmountRow
					label={formatDepositLabel(document, locale)}
					value={formatMoney(depositAskedCents(document))}
					onPress={getPressHandler('deposit')}
				/>
			)}
			{document.payments.length > 0 && <AmountRow label='Received' value={formatMoney(totalCents - balanceCents)} />}
		</Card>
	);
};
