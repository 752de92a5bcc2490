import type { ReactNode } from 'react';
import { Field, NumberField, SelectField, Wrap } from '@/components/ui';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFormat } from '@/hooks/ui/useFormat';
import { LIMITS } from '@/types/limits';
import { businessProfileSchema } from '@/types/profile';
import { percentRule, required, textRule, wholeRule } from '@/utils/fieldRules';
import { CURRENCIES } from '@/utils/region';
import { useProfileForm, type ProfileForm } from './useProfileForm';

const MAX_DAYS = 365;
const CURRENCY_OPTIONS = Object.fromEntries(CURRENCIES.map(({ code, name }) => [code, `${name} (${code})`]));

type DefaultsForm = ProfileForm<'currency' | 'taxRatePct' | 'paymentDays' | 'validDays' | 'terms'>;

export const useDefaultsForm = (): DefaultsForm => {
	const profile = useProfile();
	const { separator, typedNumber } = useFormat();
	return useProfileForm(
		{
			currency: businessProfileSchema.shape.currency,
			taxRatePct: percentRule(separator),
			paymentDays: required(wholeRule(separator, 0, MAX_DAYS), 'Enter the days, or 0 for due on receipt.'),
			validDays: wholeRule(separator, 0, MAX_DAYS),
			terms: textRule(LIMITS.longTextChars),
		},
		{
			currency: profile.currency,
			taxRatePct: typedNumber(profile.taxRatePct),
			paymentDays: typedNumber(profile.paymentDays),
			validDays: typedNumber(profile.validDays),
			terms: profile.terms,
		},
	);
};

interface DefaultsFieldsProps {
	form: DefaultsForm;
}

export const DefaultsFields = ({ form: { control } }: DefaultsFieldsProps): ReactNode => (
	<>
		<SelectField control={control} name='currency' label='Currency' options={CURRENCY_OPTIONS} />
		<Wrap>
			<NumberField control={control} name='taxRatePct' label='Tax rate' unit='%' className='grow basis-[8rem]' />
			<NumberField
				control={control}
				name='paymentDays'
				label='Payment days'
				unit='days'
				inputMode='numeric'
				className='grow basis-[8rem]'
			/>
		</Wrap>
		<Field
			multiline
			control={control}
			name='terms'
			label='Terms'
			placeholder='Warranty, payment terms, anything you always say'
		/>
	</>
);
