import escapeHtml from 'escape-html';

/** HTML that is safe as it stands. */
export interface Markup {
	html: string;
}

type Part = Markup | string | number | false | null | undefined | readonly Part[];

const htmlOf = (part: Part): string => {
	if (typeof part === 'string' || typeof part === 'number') return escapeHtml(String(part));
	if (!part) return '';
	return 'html' in part ? part.html : part.map(htmlOf).join('');
};

/** A template tag that escapes every string put into it, so that no user text can be forgotten. */
export const markup = (literals: TemplateStringsArray, ...parts: Part[]): Markup => ({
	html: literals.reduce((html, literal, index) => html + htmlOf(parts[index - 1]) + literal),
});

/** A paragraph that keeps its line breaks, or nothing when the text is blank. */
export const paragraph = (text: string | false | null | undefined, look = ''): Markup | null =>
	text && text.trim() ? markup`<p class="${look}">${text.trim()}</p>` : null;

/** Keeping a long text on one page would leave most of the page before it empty. */
export const fitsInOnePiece = (text: string): boolean => text.length < 600 && text.split('\n').length <= 10;
