import type { ReactNode } from 'react';
import { EmailField, Field, PhoneField } from '@/components/ui';
import { useProfile } from '@/hooks/profile/useProfile';
import { LIMITS } from '@/types/limits';
import { emailRule, phoneRule, textRule } from '@/utils/fieldRules';
import { useProfileForm, type ProfileForm } from './useProfileForm';

const BUSINESS_RULES = {
	name: textRule(LIMITS.nameChars),
	license: textRule(LIMITS.nameChars),
	address: textRule(LIMITS.addressChars),
	phone: phoneRule,
	email: emailRule,
};

type BusinessForm = ProfileForm<keyof typeof BUSINESS_RULES>;

export const useBusinessForm = (): BusinessForm => {
	const { name, license, address, phone, email } = useProfile();
	return useProfileForm(BUSINESS_RULES, { name, license, address, phone, email });
};

interface BusinessFieldsProps {
	form: BusinessForm;
}

export const BusinessFields = ({ form: { control } }: BusinessFieldsProps): ReactNode => (
	<>
		<Field control={control} name='name' label='Business name' autoCapitalize='words' autoComplete='organization' />
		<Field control={control} name='license' label='License number' autoCapitalize='characters' autoCorrect={false} />
		<Field control={control} name='address' label='Address' autoCapitalize='words' autoComplete='street-address' />
		<PhoneField control={control} name='phone' />
		<EmailField control={control} name='email' />
	</>
);
