import { keyOf, senseAt } from './lexicon';
import type { SaidNumber } from './numbers';
import { phraseAt, phraseTable } from './phrases';
import type { Figure, FigureRole } from './terms';
import { textAt, type Token } from './tokens';
import { EACH, HOUR, unitAt } from './units';
import { wordSet } from './vocabulary/lists';
import { GAUGED_WORDS, LABEL_WORDS, SMALL_NUMBERS } from './vocabulary/numberWords';
import { CREWS_OF_TWO } from './vocabulary/units';

/** A figure that runs up to, but not including, the token `next`. */
type Found = Pick<Figure, 'role' | 'value'> & Partial<Figure> & { next: number };

interface NumberedTokens {
	tokens: readonly Token[];
	/** By the index of their first token. */
	numbers: ReadonlyMap<number, SaidNumber>;
}

const CREWS = phraseTable(CREWS_OF_TWO.map((phrase) => [phrase, 2] as const));
/** `2x12` is a board, and `2 x 45` is two at a price of 45. */
const MAX_LUMBER_SIZE = 12;
const ARTICLES = wordSet('a an');
const BEFORE_UNIT = wordSet('a an of more extra additional solid good');
const RANGE_WORDS = wordSet('to or -');
const APPROXIMATIONS = wordSet('about around maybe like probably roughly');
const GAUGE_JOINERS = wordSet('- + / slash over by');
/** How far back "five dollars a window" looks for the windows. */
const RECENT_TOKENS = 25;

/** `2x4x8`, "twelve by sixteen". Not `3 x $12`, nor `2 x 20A`. */
const readDimensions = ({ tokens, numbers }: NumberedTokens, first: SaidNumber): Found | null => {
	if (first.money) return null;
	const sides = [first.value];
	let next = first.next;
	while (textAt(tokens, next) === 'x' || textAt(tokens, next) === 'by') {
		const side = numbers.get(next + 1);
		const isSpaced = textAt(tokens, next) === 'x' && !tokens[next + 1]?.joined;
		const pluralSide = SMALL_NUMBERS.get(textAt(tokens, next + 1).replace(/(?<=x)es$|s$/, ''));
		if (!side && pluralSide) return { role: 'size', value: NaN, key: [...sides, pluralSide].join('x'), next: next + 2 };
		if (!side || side.money) break;
		const isPrice =
			sides.length === 1 &&
			textAt(tokens, next) === 'x' &&
			side.value > Math.max(first.value * 4, MAX_LUMBER_SIZE) &&
			textAt(tokens, side.next) !== 'x' &&
			!unitAt(tokens, side.next) &&
			(isSpaced || tokens[side.next]?.kind !== 'word');
		if (isPrice || (isSpaced && first.value < 1)) break;
		if (isSpaced && (!Number.isInteger(side.value) || unitAt(tokens, side.next)?.meaning.sort === 'size')) break;
		sides.push(side.value);
		next = side.next;
	}
	if (sides.length === 1) return null;
	return { role: 'size', value: NaN, key: sides.join('x'), next: textAt(tokens, next) === 's' ? next + 1 : next };
};

/** "Twelve two" and `12-2` as ways to say `12/2`. */
const readGauge = ({ tokens, numbers }: NumberedTokens, first: SaidNumber): Found | null => {
	const second = numbers.get(GAUGE_JOINERS.has(textAt(tokens, first.next)) ? first.next + 1 : first.next);
	if (!second || first.money || second.value < 2 || second.value > 10 || second.value >= first.value) return null;
	const before = textAt(tokens, first.first - 1);
	const isHyphenated = textAt(tokens, first.next) === '-' && tokens[first.next]?.joined && tokens[second.first]?.joined;
	const isIntroduced =
		isHyphenated || before === 'of' || before === 'feet' || ARTICLES.has(before) || GAUGED_WORDS.has(before);
	const isGauge = GAUGED_WORDS.has(textAt(tokens, second.next)) || (isIntroduced && !unitAt(tokens, second.next));
	return isGauge ? { role: 'size', value: NaN, key: `${first.value}/${second.value}`, next: second.next } : null;
};

/** The `14-50` of a plug. */
const readPlugType = ({ tokens, numbers }: NumberedTokens, first: SaidNumber): Found | null => {
	const second = textAt(tokens, first.next) === '-' ? numbers.get(first.next + 1) : undefined;
	const key = `${first.value}-${second?.value}`;
	const isPlugType = /^(5|6|10|14)-(15|20|30|50)$/.test(key) && !first.money;
	return second && isPlugType && !unitAt(tokens, second.next)
		? { role: 'size', value: NaN, key, next: second.next }
		: null;
};

/** What a price is for: "a foot", `/hr`, "per window". */
const readRate = (tokens: readonly Token[], at: number): { unit: string; next: number } | null => {
	const word = textAt(tokens, at);
	const noun = tokens[at + 1];
	const isArticle = ARTICLES.has(word) && !tokens[at]?.joined;
	if ((!isArticle && word !== 'per' && word !== '/') || unitAt(tokens, at)) return null;
	if (noun?.kind !== 'word') return word === 'per' ? { unit: EACH, next: at + 1 } : null;

	const unit = unitAt(tokens, at + 1);
	if (unit) {
		const startsNextThing =
			isArticle && (textAt(tokens, unit.next) === 'of' || /^(half|quarter)$/.test(textAt(tokens, unit.next + 2)));
		return startsNextThing ? null : { unit: unit.meaning.name === 'piece' ? EACH : unit.meaning.name, next: unit.next };
	}
	const { role, key, next } = senseAt(tokens, noun, at + 1);
	if (role === 'each') return { unit: EACH, next };
	const wasCounted = tokens
		.slice(Math.max(0, at - RECENT_TOKENS), at)
		.some(({ text }) => text.endsWith(`${noun.text}s`));
	const endsPhrase = tokens[next]?.kind === 'mark' && role !== 'filler';
	return !isArticle || wasCounted || endsPhrase ? { unit: key, next } : null;
};

const withUnit = (tokens: readonly Token[], figure: Found): Found => {
	let at = figure.next;
	while (BEFORE_UNIT.has(textAt(tokens, at)) && !unitAt(tokens, at) && at < figure.next + 2) at++;
	const skipsArticle = at > figure.next && ARTICLES.has(textAt(tokens, at - 1));
	const unit = skipsArticle && figure.value >= 1 ? null : unitAt(tokens, at);
	// "Six hundred flat" is a price, where "six flats" are plants.
	const isSingularContainer = unit?.meaning.sort === 'container' && textAt(tokens, at) === unit.meaning.name;
	if (
		!unit ||
		(isSingularContainer && figure.value > 1 && (unit.meaning.name === 'flat' || /s$/.test(textAt(tokens, unit.next))))
	)
		return figure;

	const { name, sort } = unit.meaning;
	const role: FigureRole = sort === 'container' ? 'measure' : sort;
	const found = { ...figure, role, unit: name, key: keyOf(name), next: unit.next };
	const [, hours, minutes] = /^(\d+):(\d\d)$/.exec(textAt(tokens, figure.next - 1)) ?? [];
	if (name === HOUR && minutes) return { ...found, value: Number(hours) + Number(minutes) / 60 };
	return name === 'min' ? { ...found, value: figure.value / 60, unit: HOUR } : found;
};

const readSaidNumber = (source: NumberedTokens, first: SaidNumber): Found => {
	const { tokens, numbers } = source;
	const follower = numbers.get(first.next + 1);
	// "About 120, 130 feet".
	const isLooseRange =
		textAt(tokens, first.next) === ',' &&
		APPROXIMATIONS.has(textAt(tokens, first.first - 1)) &&
		follower !== undefined &&
		follower.money === first.money &&
		follower.value <= first.value * 1.5;
	const upper = isLooseRange || RANGE_WORDS.has(textAt(tokens, first.next)) ? follower : undefined;
	const isRange =
		upper &&
		upper.value > first.value &&
		upper.value <= first.value * 3 &&
		(first.money || !upper.money || tokens[upper.first]?.kind !== 'mark');
	const { value, asCents, next, money } = isRange ? upper : first;
	const figure: Found = { role: 'bare', value, asCents, next, from: isRange ? first.value : null, unit: null, key: '' };

	const rate = value < 1 && !money && tokens[first.first]?.kind === 'word' ? null : readRate(tokens, next);
	if (rate || money || first.money) return { ...figure, role: 'price', ...rate };
	if (LABEL_WORDS.has(textAt(tokens, first.first - 1))) return withUnit(tokens, { ...figure, role: 'size' });

	// "Hour and a half" holds its unit.
	const inner = next - first.first > 3 && textAt(tokens, next - 3) === 'and' ? unitAt(tokens, next - 4) : null;
	if (inner) return { ...withUnit(tokens, { ...figure, next: next - 4 }), next };
	return withUnit(tokens, figure);
};

/** Amounts with no number in them: "an hour", "box of", "a couple of", "both". */
const readUnnumbered = ({ tokens, numbers }: NumberedTokens, at: number): Found | null => {
	const start = ARTICLES.has(textAt(tokens, at)) || textAt(tokens, at) === 'another' ? at + 1 : at;
	const word = textAt(tokens, start);
	if (numbers.has(start)) return null;
	if (word === 'couple' || (word === 'both' && textAt(tokens, start + 1) !== 'sides'))
		return withUnit(tokens, { role: 'count', value: 2, next: start + 1 });
	if (word === 'twice') return { role: 'count', value: 2, next: start + 1 };
	if (word === 'few' || word === 'several')
		return withUnit(tokens, { role: 'count', value: 3, from: 2, next: start + 1 });

	const unit = unitAt(tokens, word === 'extra' ? start + 1 : start);
	if (!unit || /s$|feet/.test(textAt(tokens, unit.next - 1))) return null;
	const { sort } = unit.meaning;
	const isPortion = textAt(tokens, unit.next) === 'of' && ['measure', 'container', 'duration'].includes(sort);
	const isOne = isPortion || (sort === 'duration' && start > at && textAt(tokens, unit.next) !== 'rate');
	return isOne ? withUnit(tokens, { role: 'count', value: 1, next: start }) : null;
};

/** The figure that starts at a token, with the role that its own unit or currency gives it. */
export const readFigure = (source: NumberedTokens, at: number): Found | null => {
	const number = source.numbers.get(at);
	if (number)
		return (
			readGauge(source, number) ??
			readPlugType(source, number) ??
			readDimensions(source, number) ??
			readSaidNumber(source, number)
		);
	const token = source.tokens[at];
	if (token?.kind === 'digits') return { role: 'size', value: NaN, key: token.text, next: at + 1 };
	const isCrewOf = /^(crew|team)$/.test(token?.text ?? '') && textAt(source.tokens, at + 1) === 'of';
	const crewSize = isCrewOf ? source.numbers.get(at + 2) : undefined;
	if (crewSize) return withUnit(source.tokens, { role: 'crew', value: crewSize.value, next: crewSize.next });
	const crew = phraseAt(CREWS, source.tokens, at);
	return crew ? { role: 'crew', value: crew.meaning, next: crew.next } : readUnnumbered(source, at);
};
