import type { ReactNode } from 'react';
import { Field } from '@/components/ui';
import { useProfile } from '@/hooks/profile/useProfile';
import { LIMITS } from '@/types/limits';
import { linkRule, textRule } from '@/utils/fieldRules';
import { ProfilePage } from './ProfilePage';
import { useProfileForm } from './useProfileForm';

const PAYMENT_RULES = { paymentInstructions: textRule(LIMITS.longTextChars), paymentLink: linkRule };

export const HowToPayPage = (): ReactNode => {
	const { paymentInstructions, paymentLink } = useProfile();
	const form = useProfileForm(PAYMENT_RULES, { paymentInstructions, paymentLink });

	return (
		<ProfilePage
			title='How to pay'
			description='This goes on your invoices and reminders. Customers pay you directly.'
			form={form}>
			<Field
				multiline
				control={form.control}
				name='paymentInstructions'
				label='Instructions'
				placeholder='Who to make a check out to, or your bank details'
			/>
			<Field
				control={form.control}
				name='paymentLink'
				label='Payment link'
				hint='Invoices show it as a QR code.'
				inputMode='url'
				autoCapitalize='none'
				autoCorrect={false}
			/>
		</ProfilePage>
	);
};
