import { useServices } from '@/hooks/app/useServices';
import type { PriceItem } from '@/types/priceItem';
import { fieldText, moneyText, numberText, toUnits, type DecimalSeparator } from '@/utils/money';

interface Format {
	locale: string;
	separator: DecimalSeparator;
	money(cents: number, currency: string): string;
	/** A price with its unit: $95.00 / hr */
	rate(item: Pick<PriceItem, 'unitPriceCents' | 'unit'>, currency: string): string;
	number(value: number): string;
	/** These two give what a field starts with. */
	typedMoney(cents: number | null): string;
	typedNumber(value: number | null): string;
}

/** Numbers as the phone's region writes them. */
export const useFormat = (): Format => {
	const { locale, decimalSeparator: separator } = useServices().device.region;
	return {
		locale,
		separator,
		money: (cents, currency) => moneyText(cents, currency, locale),
		rate: ({ unitPriceCents, unit }, currency) => moneyText(unitPriceCents, currency, locale) + (unit && ` / ${unit}`),
		number: (value) => numberText(value, locale),
		typedMoney: (cents) => (cents === null ? '' : fieldText(toUnits(cents), separator, 2)),
		typedNumber: (value) => (value === null ? '' : fieldText(value, separator)),
	};
};
