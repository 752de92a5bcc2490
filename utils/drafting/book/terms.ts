import { settleRoles } from '@/utils/text/roles';
import { scanTerms } from '@/utils/text/scan';
import type { Term } from '@/utils/text/terms';
import type { Book } from '.';
import { markBookUnits, markBookWords, splitCountsFromSizes } from './bookWords';
import { markSaidNames } from './saidNames';
import { correctSpelling } from './spelling';

/** Reads `text` as terms, with the spellings, units and item names of `book` taken into account. */
export const readTerms = (text: string, book: Book): Term[] => {
	const scannedTerms = splitCountsFromSizes(
		scanTerms(text, (word) => correctSpelling(word, book)),
		book,
	);
	const termsWithUnits = markBookUnits(markBookWords(scannedTerms, book), book);
	return settleRoles(markSaidNames(termsWithUnits, book));
};
