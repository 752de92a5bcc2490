import { scanTerms } from '@/utils/text/scan';
import { isNaming } from '@/utils/text/terms';
import { matchBook } from '../book/match';
import { amountsOf, isPriced, isTimed, type Job } from './mention';

/** Splits "me and my helper for three hours" into two mentions where the book has a rate for the helper. */
export const splitCrews = (job: Job): void => {
	job.mentions = job.mentions.flatMap((mention) => {
		const crew = mention.terms.find(({ role }) => role === 'crew');
		if (!crew || !mention.wanted || !isTimed(mention) || isPriced(mention)) return mention;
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
