import { z } from 'zod';
import { LIMITS } from '@/types/limits';
import { emailRule, phoneRule, textRule } from '@/utils/fieldRules';

export const contactFormSchema = z.object({
	name: textRule(LIMITS.nameChars).min(1, 'Enter a name.'),
	phone: phoneRule,
	email: emailRule,
	address: textRule(LIMITS.addressChars),
});
