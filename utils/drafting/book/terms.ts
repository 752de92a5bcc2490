import { settleRoles } from '@/utils/text/roles';
import { scanTerms } from '@/utils/text/scan';
import type { Term } from '@/utils/text/terms';
import type { Book } from '.';
import { markBookUnits, markBookWords, splitCountsFromGoods, splitCountsFromSizes } from './bookWords';
import { markSaidNames } from './saidNames';
import { correctSpelling } from './spelling';

const BOOK_PASSES = [splitCountsFromSizes, splitCountsFromGoods, markBookWords, markBookUnits, markSaidNames];

/** Reads `text` as terms, with the spellings, units and item names of `book` taken into account. */
export const readTerms = (text: string, book: Book): Term[] => {
	const scannedTerms = scanTerms(text, (word) => correctSpelling(word, book));
	return settleRoles(BOOK_PASSES.reduce((terms, applyPass) => applyPass(terms, book), scannedTerms));
};
