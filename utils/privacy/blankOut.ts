import { PLACEHOLDERS } from '@/utils/text/placeholders';
import type { Finding } from './words';

/** Puts a placeholder where each finding was. Those that overlap, or are of one kind and side by side, share one. */
export const blankOut = (text: string, findings: readonly Finding[]): string => {
	let result = '';
	let copied = 0;
	let lastKind: Finding['kind'] | null = null;
	for (const { kind, start, end } of [...findings].sort((a, b) => a.start - b.start || b.end - a.end)) {
		const between = text.slice(copied, start);
		if (start >= copied && !(kind === lastKind && /^ ?[-&]? ?$/.test(between))) {
			result += between + PLACEHOLDERS[kind];
			lastKind = kind;
		}
		copied = Math.max(copied, end);
	}
	return result + text.slice(copied);
};
