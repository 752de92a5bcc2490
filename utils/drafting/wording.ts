import { PLACEHOLDER_PATTERN } from '@/utils/text/placeholders';

const PLACEHOLDER = new RegExp(
	String.raw`(?:\b(?:for|at|to|from|with|of|mrs?|ms|miss|dr)\.?\s+){0,2}${PLACEHOLDER_PATTERN}(?:['’]s)?`,
	'gi',
);
const hasPlaceholder = (text: string): boolean => text.search(PLACEHOLDER) >= 0;

const trimMarks = (text: string): string =>
	text
		.replace(/\(\s*\)/g, '')
		.replace(/\s+/g, ' ')
		.replace(/^[ ,:;-]+|[ ,:;(-]+$/g, '');

/** Takes out the placeholders of redaction, with the "for" or "at" that led up to each. */
export const withoutPlaceholders = (text: string): string =>
	hasPlaceholder(text) ? trimMarks(text.replace(PLACEHOLDER, ' ')) : text.trim();

/** The longest stretch that holds no placeholder, so that a quote is still word for word. */
export const quotable = (text: string): string =>
	text
		.split(PLACEHOLDER)
		.map((stretch) => stretch.trim())
		.reduce((longest, stretch) => (stretch.length > longest.length ? stretch : longest));

/** Cuts at a space where there is one. */
export const shortened = (text: string, most: number): string => {
	if (text.length <= most) return text;
	const space = text.lastIndexOf(' ', most);
	return trimMarks(text.slice(0, space > 0 ? space : most));
};

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
