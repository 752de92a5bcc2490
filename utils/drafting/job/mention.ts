import type { Clause } from '@/utils/text/clauses';
import { isEverydayWord } from '@/utils/text/lexicon';
import { hasRole, isAmount, isFigure, isNaming, type Figure, type Term } from '@/utils/text/terms';
import type { Span } from '@/utils/text/tokens';
import { HOUR } from '@/utils/text/units';
import type { Book } from '../book';
import { matchBook, type Match } from '../book/match';
import { getSubject } from '../book/subject';
import type { Mood } from './mood';

/** One thing that the text speaks of, with all that it says about it. */
export interface Mention extends Span {
	/** The clause that named it, then whatever later clauses added. */
	terms: Term[];
	match: Match;
	mood: Mood;
	/** It is work to charge for, and not only something that was talked about. */
	requested: boolean;
	/** The speaker said that its price is still to be found. */
	unpriced: boolean;
	/** Its price or amount may belong to the words next to it. */
	uncertain: boolean;
	opener: Clause['opener'];
	/** The last sentence that spoke of it. */
	sentence: number;
}

/** The mentions so far, oldest first, as the clauses are read. */
export interface Job {
	book: Book;
	mentions: Mention[];
	/** The latest clause of an unfinished list of what a price includes. */
	inclusion?: Mention;
}

const figures = (terms: readonly Term[]): Figure[] => terms.filter(isFigure);

export const amountsOf = ({ terms }: Mention): Figure[] => figures(terms).filter(isAmount);
export const pricesOf = ({ terms }: Mention): Figure[] =>
	figures(terms).filter(({ role, name }) => role === 'price' || (role === 'bare' && !name));
export const isPriced = (mention: Mention): boolean => pricesOf(mention).length > 0;
export const isTimed = (mention: Mention): boolean => hasRole(mention.terms, 'duration');
export const isInBook = ({ match }: Mention): boolean => match.entries.length > 0;
export const isTask = ({ terms }: Mention): boolean => getSubject(terms).actions.length > 0;

export const saysNew = ({ terms }: Mention): boolean => getSubject(terms).core.some(({ text }) => text === 'new');

/** True when the clause holds the whole name of a task or a fee. */
export const saysCompleteName = ({ terms, match }: Mention): boolean =>
	match.full && terms.some(({ name }) => name?.complete);

/** "Two more hours", "another wax ring". */
export const isAdditional = ({ terms }: Mention): boolean =>
	terms.some(({ text, name }) => !name && /\b(more|another|extra|additional|second)\b/.test(text));

/** It names something that could be sold, and not just "the lake". */
export const namesGoods = ({ terms }: Mention): boolean =>
	getSubject(terms).core.some(
		({ role, text, name }) => role === 'thing' && (name !== undefined || !isEverydayWord(text)),
	);

/** Work that was asked for and has neither a price nor hours yet. */
export const isOpen = (mention: Mention): boolean =>
	mention.requested && !mention.unpriced && !isPriced(mention) && !isTimed(mention) && !isInBook(mention);

/** "Two hours", "labor", "call it two hours labor": time that names no job. */
export const isPlainLabor = ({ terms, match }: Mention): boolean =>
	!hasRole(terms, 'thing', 'action') &&
	(match.byDefault || match.entries.every(({ unit }) => unit === HOUR)) &&
	(hasRole(terms, 'duration', 'labor', 'crew') || terms.some((term) => term.role === 'price' && term.unit === HOUR));

export const namingKeys = (terms: readonly Term[]): string[] =>
	terms.filter((term) => isNaming(term) && term.role !== 'neutral' && term.role !== 'size').map(({ key }) => key);

/** How far back a clause may refer, which keeps the work in step with the length of the text. */
const MEMORY = 40;

const MAX_TERM_COUNT = 80;

/** True when `mention` takes no further clauses, which keeps the reading linear in the length of the text. */
export const isFull = ({ terms }: Mention): boolean => terms.length >= MAX_TERM_COUNT;

/** The latest mentions, newest first. */
export const recent = ({ mentions }: Job): Mention[] =>
	mentions
		.slice(-MEMORY)
		.filter(({ mood }) => mood !== 'refusal')
		.reverse();

/** Gives a mention new terms after a later clause has spoken of it. */
export const revise = (job: Job, mention: Mention, later: Mention, terms: Term[]): void => {
	mention.terms = terms;
	mention.match = matchBook(terms, job.book);
	mention.start = Math.min(mention.start, later.start);
	mention.end = Math.max(mention.end, later.end);
	mention.sentence = later.sentence;
};
