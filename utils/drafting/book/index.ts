import type { BookItem } from '@/types/api';
import { isAmount, isFigure, type Term } from '@/utils/text/terms';
import { DAY, EACH, HOUR, readUnit } from '@/utils/text/units';
import { BROAD, compoundsOf, expandAlternatives, readName, type Part } from './names';

export interface Entry {
	item: BookItem;
	/** In the form that figures carry. */
	unit: string;
	/** The keys of every word of its name and aliases. */
	keys: ReadonlySet<string>;
}

/** The name of an item, or one of its aliases. */
export interface Name {
	entry: Entry;
	parts: Part[];
}

/** A price book, read and indexed. */
export interface Book {
	names: Name[];
	hourly: Name[];
	daily: Entry[];
	byKey: ReadonlyMap<string, Name[]>;
	/** Every word of the names, aliases and units, in lower case. */
	words: ReadonlySet<string>;
	units: ReadonlySet<string>;
}

/** These items are sold by time, whatever their unit says. */
const DAY_RATE_NAME = /\b((half|full|1\/2)[ -]day|day rate)\b/i;

const sizeKey = (value: number, unit: string | null): string => `${value} ${unit ?? ''}`;

/** What leads to a name. "Install" leads to too many, unless it is the whole name. */
const keysOf = (parts: readonly Part[]): string[] => {
	const telling = parts.filter(({ role, key }) => role === 'noun' || (role === 'action' && !BROAD.has(key)));
	const codes = parts.filter(
		({ size, role, text }) => Number.isNaN(size?.high) || (role === 'minor' && text.endsWith('s')),
	);
	return (telling.length > 0 ? [...telling, ...codes] : parts).flatMap(({ key, compounds, size }) =>
		size && !Number.isNaN(size.high) ? [sizeKey(size.high, size.unit), sizeKey(size.high, null)] : [key, ...compounds],
	);
};

/** Keys for the words that identify a name only together with another word, or with an amount in its unit. */
const getSecondaryKeys = ({ parts, entry }: Name): string[] =>
	parts.flatMap(({ role, key, size }) => {
		if (role === 'quality') return key;
		return entry.unit !== EACH && (size || role === 'action') ? `${size?.high ?? key} per ${entry.unit}` : [];
	});

export const readBook = (items: readonly BookItem[]): Book => {
	const units = new Map<string, string>();
	const byKey = new Map<string, Name[]>();
	const names = items.flatMap((item) => {
		const partLists = [item.name, ...item.aliases]
			.flatMap(expandAlternatives)
			.map((label) => readName(label, item.kind));
		const keys = new Set(partLists.flat().map(({ key }) => key));
		const unit = units.get(item.unit) ?? readUnit(item.unit);
		units.set(item.unit, unit);
		const entry = { item, unit: DAY_RATE_NAME.test(item.name) ? DAY : unit, keys };
		return partLists.map((parts) => ({ entry, parts }));
	});
	for (const name of names)
		for (const key of [...keysOf(name.parts), ...getSecondaryKeys(name)]) {
			const sharing = byKey.get(key);
			if (sharing) sharing.push(name);
			else byKey.set(key, [name]);
		}
	const labels = items.flatMap(({ name, aliases, unit }) => [name, unit, ...aliases]);
	return {
		names,
		byKey,
		hourly: names.filter(({ entry }) => entry.unit === HOUR),
		daily: [...new Set(names.map(({ entry }) => entry).filter(({ unit }) => unit === DAY))],
		words: new Set(
			labels
				.join(' ')
				.toLowerCase()
				.match(/[a-z]+/g),
		),
		units: new Set(units.values()),
	};
};

/** The names that share a telling word with the terms. */
export const namesNear = (terms: readonly Term[], book: Book): Set<Name> => {
	const near = new Set<Name>();
	const amountUnit = terms.filter(isFigure).find(isAmount)?.unit;
	terms.forEach((term, at) => {
		const others = isFigure(term) ? [sizeKey(term.value, term.unit)] : compoundsOf(term, undefined, terms[at + 1]);
		if (amountUnit) others.push(`${isFigure(term) ? term.value : term.key} per ${amountUnit}`);
		for (const key of [term.key, ...others]) book.byKey.get(key)?.forEach((name) => near.add(name));
	});
	return near;
};
