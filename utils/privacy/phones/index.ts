import { CODE_LEADS, EXTENSION_WORDS, PHONE_LEADS } from '../vocabulary/contact';
import { isDigits, isServiceCall, runsOn, wordAt, type Finding, type Word } from '../words';
import { digitsOf, findDigitRuns, type DigitGroup } from './digitRuns';
import { isSaved, type SavedPhones } from './saved';
import { isDigitByDigit, isDomesticPhone, isOtherPhone, isUnmistakable } from './shapes';

const FEWEST_DIGITS = 6;
const MOST_DIGITS = 16;
const LEAD_REACH = 5;
const MAX_EXTENSION_WORDS = 3;

const TOLL_FREE_WITH_LETTERS = /\b(?:1-)?8(\d)\1-[A-Z\d](?:-?[A-Z\d]){6,9}\b/g;
const LABELLED_AREA_CODE = /\barea code (?:is )?\d{3}\b/gi;

/** "part number", "model #" or "serial no." directly precedes the word at `index`. */
const hasCodeLabel = (words: readonly Word[], index: number): boolean => {
	if (wordAt(words, index).gap.includes('#')) return CODE_LEADS.has(wordAt(words, index - 1).key);
	return /^(?:no|num|number)$/.test(wordAt(words, index - 1).key) && CODE_LEADS.has(wordAt(words, index - 2).key);
};

/** What the words before a number say it is: "her cell is" a phone, "part number" a code. */
const announcedAs = (words: readonly Word[], first: number): 'phone' | 'code' | null => {
	for (let at = first - 1; at >= first - LEAD_REACH; at--) {
		const { key, sense } = wordAt(words, at);
		if (CODE_LEADS.has(key === 'number' ? wordAt(words, at - 1).key : key)) return at >= first - 2 ? 'code' : null;
		if (isServiceCall(words, at) || (key === 'call' && wordAt(words, at + 1).key === 'it')) break;
		if (PHONE_LEADS.has(key)) return 'phone';
		if (sense === 'number' || (sense === 'job' && at < first - 1)) break;
	}
	return null;
};

/** Every stretch of the run from `first` that has the digits for a whole number, longest first. */
const stretchesFrom = (run: readonly DigitGroup[], first: number): DigitGroup[][] => {
	const stretches: DigitGroup[][] = [];
	for (let next = first + 1, length = 0; next <= run.length; next++) {
		length += run[next - 1]?.digits.length ?? 0;
		if (length > MOST_DIGITS) break;
		if (length >= FEWEST_DIGITS) stretches.unshift(run.slice(first, next));
	}
	return stretches;
};

/** The group is one number with the group before, as in `12.50` or `2027-01-07`. */
const isTied = (run: readonly DigitGroup[], index: number): boolean => {
	const [before, group] = [run[index - 1], run[index]];
	if (!before || !group || group.spoken) return false;
	return /^[-./]$/.test(group.gap) && Math.min(before.digits.length, group.digits.length) <= 2;
};

/** Whether what looks like an area code is the price before a local number: "snake drain 225 555-0143". */
const startsWithPrice = (words: readonly Word[], groups: readonly DigitGroup[], saved: SavedPhones): boolean => {
	const digits = digitsOf(groups);
	const [head, second, third] = groups;
	if (digits.length !== 10 || !head || !second || !third) return false;
	// No area code starts with 1.
	if (head.spoken) return digits.startsWith('1') && isSaved(digits.slice(3), saved);
	const followsWork = wordAt(words, head.first - 1).sense === 'job' && head.gap === ' ';
	return (
		/^[,.]? $/.test(second.gap) &&
		second.gap !== third.gap &&
		(followsWork || digits.startsWith('1') || second.gap !== ' ')
	);
};

/** A unit follows `lastGroup`, which is too short for a phone number's ending or stands apart as in "1680 sq ft". */
const endsWithQuantity = (words: readonly Word[], lastGroup: DigitGroup | undefined, announced: boolean): boolean => {
	const after = wordAt(words, lastGroup?.next ?? -1);
	if (!lastGroup || after.sense !== 'measure' || !runsOn(after)) return false;
	const standsApart = /^[1-9]\d{3}$/.test(lastGroup.digits) && lastGroup.gap === ' ' && !announced;
	return lastGroup.digits.length < 4 || standsApart;
};

const matchPhone = (
	words: readonly Word[],
	run: readonly DigitGroup[],
	first: number,
	saved: SavedPhones,
): DigitGroup[] | undefined => {
	const head = run[first];
	const stretches = stretchesFrom(run, first);
	const certainMatch = stretches.find((groups) => isSaved(digitsOf(groups), saved) || isUnmistakable(groups));
	if (certainMatch || !head || stretches.length === 0 || /[$£€]$/.test(head.gap) || isTied(run, first))
		return certainMatch;

	const lead = announcedAs(words, head.first);
	const announced = lead === 'phone';
	const isInsideCode = head.gap === '' && head.first > 0 && !announced;
	if (isInsideCode || hasCodeLabel(words, head.first)) return undefined;
	const candidates = stretches.filter(
		(groups) =>
			!(lead === 'code' && groups.length === 1) &&
			!isTied(run, first + groups.length) &&
			!endsWithQuantity(words, groups.at(-1), announced) &&
			!startsWithPrice(words, groups, saved),
	);
	const domestic = candidates.find((groups) => isDomesticPhone(groups, announced));
	const other = candidates.find((groups) => isOtherPhone(groups, announced));
	if (!domestic || !other) return domestic ?? other;

	// The longer reading wins unless what it adds may be the next line's quantity or price.
	const isForeign = head.digits.startsWith('0') || (head.gap.endsWith('+') && !head.digits.startsWith('1'));
	const endsClause = !runsOn(wordAt(words, other.at(-1)?.next ?? -1));
	return isForeign || endsClause || (isDigitByDigit(other) && other.length > domestic.length + 1) ? other : domestic;
};

/** The offset at which an extension that starts at word `index` ends, or null: "x63", "extension twelve". */
const findExtensionEnd = (words: readonly Word[], index: number): number | null => {
	if (!EXTENSION_WORDS.has(wordAt(words, index).key) || wordAt(words, index + 1).sense !== 'number') return null;
	if (isDigits(wordAt(words, index + 1))) return wordAt(words, index + 1).end;
	const [groups] = findDigitRuns(words.slice(index + 1, index + 1 + MAX_EXTENSION_WORDS));
	return groups?.at(-1)?.end ?? null;
};

const createFinding = (words: readonly Word[], head: DigitGroup, tail: DigitGroup): Finding => {
	const prefix = /\(?\+?$/.exec(head.gap.slice(-2))?.[0] ?? '';
	const closesParenthesis = words.slice(head.next, tail.next).some(({ gap }) => gap.includes(')'));
	return {
		kind: 'phone',
		start: head.start - (closesParenthesis ? prefix : prefix.replace('(', '')).length,
		end: findExtensionEnd(words, tail.next) ?? tail.end,
	};
};

/** Every phone number, written or spoken. A saved one goes however it is grouped. */
export const findPhones = (text: string, words: readonly Word[], saved: SavedPhones): Finding[] => {
	const findings: Finding[] = [];
	for (const { 0: phone, index } of [...text.matchAll(TOLL_FREE_WITH_LETTERS), ...text.matchAll(LABELLED_AREA_CODE)])
		findings.push({ kind: 'phone', start: index, end: index + phone.length });
	for (const run of findDigitRuns(words))
		for (let first = 0; first < run.length;) {
			const groups = matchPhone(words, run, first, saved) ?? [];
			const [head, tail] = [groups[0], groups.at(-1)];
			if (head && tail) findings.push(createFinding(words, head, tail));
			first += groups.length || 1;
		}
	return findings;
};
