import type { Clause } from '@/utils/text/clauses';
import { scanTerms } from '@/utils/text/scan';
import { hasRole, isNaming } from '@/utils/text/terms';
import { HOUR } from '@/utils/text/units';
import type { Book } from '../book';
import { matchBook } from '../book/match';
import { amountsOf, isPlainLabor, isPriced, isTimed, pricesOf, type Job } from './mention';

/** Splits "the thermostat hour and a half" into the part and the hours, since goods are not sold by the hour. */
export const separateHours = (clause: Clause, book: Book): Clause[] => {
	const index = clause.terms.findIndex((term) => term.role === 'duration' && term.unit === HOUR);
	const goods = clause.terms.slice(0, Math.max(clause.terms[index - 1]?.role === 'link' ? index - 1 : index, 0));
	if (goods.at(-1)?.role !== 'thing' || hasRole(goods, 'action', 'labor')) return [clause];
	if (!matchBook(goods, book).entries.some(({ item }) => item.kind === 'material')) return [clause];
	return [
		{ ...clause, terms: goods },
		{ ...clause, terms: clause.terms.slice(index), opener: [] },
	];
};

/** Applies a rate that was stated on its own, "my rate is eighty an hour", to all ordinary hours. */
export const applyStatedRate = ({ mentions }: Job): void => {
	const statement = mentions.findLast(
		(mention) =>
			mention.requested && isPlainLabor(mention) && !isTimed(mention) && pricesOf(mention).at(-1)?.unit === HOUR,
	);
	if (!statement) return;
	for (const mention of mentions) {
		if (
			!mention.requested ||
			!mention.match.byDefault ||
			isPriced(mention) ||
			!amountsOf(mention).some(({ unit }) => unit === HOUR)
		)
			continue;
		mention.terms = [...mention.terms, ...pricesOf(statement)];
		Object.assign(statement, { requested: false, mood: 'refusal' });
	}
};

/** Splits "me and my helper for three hours" into two mentions where the book has a rate for the helper. */
export const splitCrews = (job: Job): void => {
	job.mentions = job.mentions.flatMap((mention) => {
		const crew = mention.terms.find(({ role }) => role === 'crew');
		if (!crew || !mention.requested || !isTimed(mention) || isPriced(mention)) return mention;
		const helperWords = scanTerms(crew.text.replace(/\b(me|i|and)\b/g, '')).filter(isNaming);
		const helperTerms = [
			...helperWords.map((word) => ({ ...word, start: crew.start, end: crew.end })),
			...amountsOf(mention),
		];
		const match = matchBook(helperTerms, job.book);
		if (match.byDefault || match.entries.length === 0) return mention;
		return [
			{ ...mention, terms: mention.terms.filter((term) => term !== crew) },
			{ ...mention, terms: helperTerms, match },
		];
	});
};
