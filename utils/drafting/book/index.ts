import type { BookItem } from '@/types/api';
import type { LineKind } from '@/types/lineKind';
import { getHypernymKey } from '@/utils/text/lexicon';
import { memoize } from '@/utils/text/memoize';
import { isAmount, isFigure, roleTest, type Term } from '@/utils/text/terms';
import { DAY, EACH, HOUR, readUnit } from '@/utils/text/units';
import { compoundsOf, expandAlternatives, isSpecificPart, readName, type Part } from './names';

export interface Entry {
	item: BookItem;
	/** In the form that figures carry. */
	unit: string;
	/** The parts of its name and of all its aliases. */
	parts: Part[];
}

/** The name of an item, or one of its aliases. */
export interface Name {
	entry: Entry;
	parts: readonly Part[];
}

/** A price book, read and indexed. */
export interface Book {
	names: Name[];
	hourly: Name[];
	daily: Entry[];
	byKey: ReadonlyMap<string, Name[]>;
	entries: Entry[];
	/** Every word of the names, aliases and units, in lower case. */
	words: ReadonlySet<string>;
	units: ReadonlySet<string>;
}

/** These items are sold by time, whatever their unit says. */
const DAY_RATE_NAME = /\b((half|full|1\/2)[ -]day|day rate)\b/i;

const sizeKey = (value: number, unit: string | null): string => `${value} ${unit ?? ''}`;
/** Keeps four letters of a word, so that "base" and "baseboard" share a key. */
const getUnitKey = (wordOrSize: string | number, unit: string): string =>
	`${String(wordOrSize).slice(0, 4)} per ${unit}`;
const getWords = (label: string): string[] => label.toLowerCase().match(/[a-z]+/g) ?? [];

/** The index keys of a name. A broad verb such as "install" is a key only when it is the whole name. */
const getIndexKeys = (parts: readonly Part[]): string[] => {
	const isIndexed = (part: Part): boolean =>
		isSpecificPart(part) ||
		part.role === 'quality' ||
		Number.isNaN(part.size?.high) ||
		(part.role === 'minor' && part.text.endsWith('s'));
	return (parts.some(isSpecificPart) ? parts.filter(isIndexed) : parts).flatMap(({ key, compounds, size }) =>
		size && !Number.isNaN(size.high) ? [sizeKey(size.high, size.unit), sizeKey(size.high, null)] : [key, ...compounds],
	);
};

/** Index keys for the parts that identify a name only with an amount in its unit: "tear out 148 ft". */
const getUnitKeys = ({ parts, entry: { unit } }: Name): string[] =>
	unit === EACH ? [] : parts.map(({ key, size }) => getUnitKey(size?.high ?? key, unit));

interface Label {
	parts: readonly Part[];
	keys: readonly string[];
	words: readonly string[];
}

/** Memoized, because one draft reads the same book to narrow it, to draft and to guard. */
const createLabelParser = (kind: LineKind): ((label: string) => Label[]) =>
	memoize((label) =>
		expandAlternatives(label).map((variant) => {
			const parts = readName(variant, kind);
			return { parts, keys: getIndexKeys(parts), words: getWords(variant) };
		}),
	);

const LABEL_PARSERS = {
	labor: createLabelParser('labor'),
	material: createLabelParser('material'),
	fee: createLabelParser('fee'),
};
const parseUnit = memoize((label) => ({ unit: readUnit(label), words: getWords(label) }));

export const readBook = (items: readonly BookItem[]): Book => {
	const names: Name[] = [];
	const byKey = new Map<string, Name[]>();
	const words = new Set<string>();
	const indexName = (name: Name, keys: readonly string[]): void => {
		for (const key of keys) {
			const indexedNames = byKey.get(key);
			if (indexedNames) indexedNames.push(name);
			else byKey.set(key, [name]);
		}
	};

	const entries = items.map((item) => {
		const parsedUnit = parseUnit(item.unit);
		const entry: Entry = { item, unit: DAY_RATE_NAME.test(item.name) ? DAY : parsedUnit.unit, parts: [] };
		for (const word of parsedUnit.words) words.add(word);
		for (const text of [item.name, ...item.aliases])
			for (const label of LABEL_PARSERS[item.kind](text)) {
				const name = { entry, parts: label.parts };
				names.push(name);
				entry.parts.push(...label.parts);
				indexName(name, label.keys);
				indexName(name, getUnitKeys(name));
				for (const word of label.words) words.add(word);
			}
		return entry;
	});
	return {
		names,
		byKey,
		entries,
		words,
		hourly: names.filter(({ entry }) => entry.unit === HOUR),
		daily: entries.filter(({ unit }) => unit === DAY),
		units: new Set(entries.map(({ unit }) => unit)),
	};
};

const isFunctionWord = roleTest('stop', 'pause', 'and', 'joiner', 'a', 'the', 'link', 'speaker', 'price');

/** The names that share an index key with `terms`. */
export const findCandidateNames = (terms: readonly Term[], book: Book): Set<Name> => {
	const candidates = new Set<Name>();
	const amountUnit = terms.filter(isFigure).find(isAmount)?.unit;
	terms.forEach((term, index) => {
		if (isFunctionWord(term)) return;
		const otherKeys = isFigure(term)
			? [sizeKey(term.value, term.unit)]
			: compoundsOf(term, undefined, terms[index + 1]);
		if (amountUnit) otherKeys.push(getUnitKey(isFigure(term) ? term.value : term.key, amountUnit));
		for (const key of [term.key, getHypernymKey(term) ?? '', ...otherKeys])
			book.byKey.get(key)?.forEach((name) => candidates.add(name));
	});
	return candidates;
};
