import type { Contact } from '@/types/customer';

/** The first number alone: not an extension, a second number or a note after it. */
const dialed = (phone: string): string => /\+?[\s(]*\d[\d\s().-]*/.exec(phone)?.[0].replace(/\(0\)|[^\d+]/g, '') ?? '';

/** Addresses that open the phone's own apps. Null where the customer has no such detail. */
export const contactLinks = ({ phone, email }: Contact): Record<'call' | 'text' | 'email', string | null> => {
	const number = dialed(phone);
	return {
		call: number ? `tel:${number}` : null,
		text: number ? `sms:${number}` : null,
		email: email ? `mailto:${email.split('@').map(encodeURIComponent).join('@')}` : null,
	};
};
