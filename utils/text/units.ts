import { senseAt } from './lexicon';
import { memoize } from './memoize';
import { phraseAt, phraseTable } from './phrases';
import { textAt, tokenize, type Token } from './tokens';
import { phraseList, wordSet } from './vocabulary/lists';
import { UNIT_SUFFIXES, UNITS, WHOLE_UNITS, type Unit } from './vocabulary/units';

export const EACH = 'each';
export const HOUR = 'hr';
export const DAY = 'day';

const listSpellings = ({ name, said }: Unit): string[] =>
	[name, ...(said ? phraseList(said) : [])].flatMap((word) =>
		word.length > 1 ? [word, `${word}s`, ...(/(x|ch)$/.test(word) ? [`${word}es`] : [])] : [word],
	);

const SPELLINGS = phraseTable(
	UNITS.flatMap((unit) => listSpellings(unit).map((spelling) => [spelling, unit] as const)),
);
const BY_NAME = new Map(UNITS.map((unit) => [unit.name, unit]));
const WHOLE = wordSet(WHOLE_UNITS);

export const unitNamed = (name: string | null): Unit | undefined => BY_NAME.get(name ?? '');

export const unitAt = (tokens: readonly Token[], at: number): { meaning: Unit; next: number } | null => {
	const suffix = tokens[at]?.joined && UNIT_SUFFIXES.get(textAt(tokens, at));
	return suffix ? { meaning: suffix, next: at + 1 } : phraseAt(SPELLINGS, tokens, at);
};

/** A unit as a price book or a model writes it ("per Hour", "SF", "rooms"), in the form that figures carry. */
export const readUnit = memoize((written): string => {
	const tokens = tokenize(written).filter(({ kind, text }) => kind === 'word' && text !== 'per');
	const [first] = tokens;
	if (!first || WHOLE.has(first.text)) return EACH;
	if (first.text === 'hourly') return HOUR;
	return phraseAt(SPELLINGS, tokens, 0)?.meaning.name ?? senseAt(tokens, first, 0).key;
});
