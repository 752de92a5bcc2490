import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormat } from '@/hooks/ui/useFormat';
import { moneyRule } from '@/utils/fieldRules';
import { readDecimal, toThreeDecimals } from '@/utils/money';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { moneyMask } from './masks';

const Affix = ({ text }: { text: string }): ReactNode => (
	<Text aria-hidden tone='soft'>
		{text}
	</Text>
);

interface MoneyFieldProps<Typed extends FieldValues> extends FieldProps<Typed> {
	currency: string;
}

export const MoneyField = <Typed extends FieldValues>({ currency, ...props }: MoneyFieldProps<Typed>): ReactNode => {
	const { money, typedMoney, separator } = useFormat();
	const tidy = (text: string): string => {
		const read = moneyRule(separator, { signed: true }).safeParse(text);
		return read.success ? typedMoney(read.data) : text;
	};
	const sign = money(0, currency)
		.replace(/\p{Nd}.\p{Nd}+/u, '')
		.trim();
	return (
		<Field
			inputMode='decimal'
			selectTextOnFocus
			mask={moneyMask}
			tidy={tidy}
			before={<Affix text={sign} />}
			{...props}
		/>
	);
};

interface NumberFieldProps<Typed extends FieldValues> extends FieldProps<Typed> {
	unit?: string;
}

export const NumberField = <Typed extends FieldValues>({ unit, ...props }: NumberFieldProps<Typed>): ReactNode => {
	const { typedNumber, separator } = useFormat();
	const tidy = (text: string): string => {
		const value = readDecimal(text, separator);
		return value === null ? text : typedNumber(toThreeDecimals(value));
	};
	return <Field inputMode='decimal' selectTextOnFocus tidy={tidy} after={!!unit && <Affix text={unit} />} {...props} />;
};
