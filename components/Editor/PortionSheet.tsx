import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoicesField, FormSheet, MoneyField, NumberField } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { useFormat } from '@/hooks/ui/useFormat';
import type { PortionType } from '@/types/document';
import { moneyRule, percentRule } from '@/utils/fieldRules';
import type { DecimalSeparator } from '@/utils/money';
import type { EditorSheetProps, PortionName } from './sheetTypes';

const TITLES: Record<PortionName, string> = { discount: 'Discount', deposit: 'Ask for a deposit' };
const TYPE_OPTIONS = { pct: 'Percent', amount: 'Amount' };

/** Only the field of the selected type is validated. */
const createPortionSchema = (separator: DecimalSeparator) =>
	z.discriminatedUnion('type', [
		z.object({ type: z.literal('pct'), percent: percentRule(separator), amount: z.string() }),
		z.object({ type: z.literal('amount'), percent: z.string(), amount: moneyRule(separator) }),
	]);

type PortionSchema = ReturnType<typeof createPortionSchema>;

interface PortionSheetProps extends EditorSheetProps {
	portion: PortionName;
}

/** Edits the discount or the requested deposit, each of which is a percent or a fixed amount. */
export const PortionSheet = ({ document, portion, onClose }: PortionSheetProps): ReactNode => {
	const { changeDetails } = useDocumentChanges(document.id);
	const format = useFormat();
	const savedType = document[`${portion}Type`];
	const savedValue = document[`${portion}Value`];
	const form = useForm<z.input<PortionSchema>, unknown, z.output<PortionSchema>>({
		resolver: zodResolver(createPortionSchema(format.separator)),
		defaultValues: {
			type: savedType === 'amount' ? 'amount' : 'pct',
			percent: format.typedNumber(savedType === 'pct' ? savedValue : null),
			amount: format.typedMoney(savedType === 'amount' ? savedValue : null),
		},
	});
	const { control } = form;
	const selectedType = useWatch({ control, name: 'type' });

	const savePortion = (enteredType: PortionType, value: number): Promise<boolean> => {
		const type = value === 0 ? 'none' : enteredType;
		return changeDetails(
			portion === 'discount'
				? { discountType: type, discountValue: value }
				: { depositType: type, depositValue: value },
		);
	};

	return (
		<FormSheet
			form={form}
			title={TITLES[portion]}
			onSave={(values) => savePortion(values.type, values.type === 'pct' ? values.percent : (values.amount ?? 0))}
			remove={savedType !== 'none' && { label: 'Remove', run: () => savePortion('none', 0) }}
			onClose={onClose}>
			<ChoicesField control={control} name='type' label='Type' options={TYPE_OPTIONS} />
			{selectedType === 'pct' ? (
				<NumberField key='percent' control={control} name='percent' label='Percent' unit='%' />
			) : (
				<MoneyField
					key='amount'
					control={control}
					name='amount'
					label='Amount'
					currency={document.currency}
					hint={`At most the ${portion === 'discount' ? 'subtotal' : 'total'} is used.`}
				/>
			)}
		</FormSheet>
	);
};
