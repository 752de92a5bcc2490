/** What redaction leaves where it took something out. */
export const PLACEHOLDERS = {
	customer: '[CUSTOMER]',
	name: '[NAME]',
	phone: '[PHONE]',
	email: '[EMAIL]',
	address: '[ADDRESS]',
} as const;

/** The source of a pattern that finds any of them. Use it with the `i` flag. */
export const PLACEHOLDER_PATTERN = String.raw`\[(?:${Object.keys(PLACEHOLDERS).join('|')})\]`;
