import type { Clause } from '@/utils/text/clauses';
import { WHOLE_THINGS } from '@/utils/text/lexicon';
import { hasRole, isAmount, isArticle, isNaming } from '@/utils/text/terms';
import type { Book } from '../book';
import { getSingleEntry, matchBook } from '../book/match';

/** Tests whether a second item may start at `index` of the clause. In the examples, brackets mark that term. */
type SplitTest = (clause: Clause, index: number, book: Book) => boolean;

/** "Six can lights [on] a dimmer", "a panel upgrade [with] the surge protector", "aerate[/]overseed". */
const isConnector: SplitTest = ({ terms }, index) => {
	const [term, next] = [terms[index], terms[index + 1]];
	if (term?.text === '/') return !term.name;
	const isLinked = term?.text === 'with' || term?.text === 'w /' || (term?.text === 'on' && next?.role === 'a');
	return isLinked && terms.slice(index + 1).every((other) => isArticle(other) || isNaming(other));
};

/** "Belt [idler] pulley", "tune up [dual] capacitor": a name that is said in full starts or ends inside a run of words. */
const isNameBoundary: SplitTest = ({ terms, runOn }, index, book) => {
	const [previous, term] = [terms[index - 1], terms[index]];
	if (!runOn || !previous || !term || previous.name === term.name) return false;
	if (previous.role === 'action') return term.name !== undefined && matchBook(terms, book).entries.length === 0;
	return previous.role === 'thing' && term.role === 'thing' && !WHOLE_THINGS.has(previous.key);
};

/** "14 stepping stones set in [two yards] of gravel". */
const isSecondAmount: SplitTest = ({ terms }, index) =>
	terms[index]?.role === 'measure' && terms[index + 1]?.text === 'of' && terms.slice(0, index).some(isAmount);

const SPLIT_TESTS = [isConnector, isNameBoundary, isSecondAmount];

/** Splits `clause` where each side names a different price book item. */
export const separateItems = (clause: Clause, book: Book): Clause[] => {
	const { terms } = clause;
	for (let index = 1; index < terms.length; index++) {
		const test = SPLIT_TESTS.find((passes) => passes(clause, index, book));
		if (!test) continue;
		const [left, right] = [terms.slice(0, index), terms.slice(test === isConnector ? index + 1 : index)];
		if (hasRole(left, 'not', 'drop', 'supplied', 'hearsay', 'talk', 'fault', 'existing')) break;

		const slashIndex = right.findIndex(({ text, name }) => text === '/' && !name);
		const [leftEntry, rightEntry] = [left, slashIndex < 0 ? right : right.slice(0, slashIndex)].map((side) =>
			getSingleEntry(matchBook(side, book)),
		);
		if (leftEntry && rightEntry && leftEntry !== rightEntry)
			return [{ ...clause, terms: left }, ...separateItems({ ...clause, terms: right, opener: [] }, book)];
	}
	return [clause];
};
