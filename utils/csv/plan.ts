import type { Contact, Customer } from '@/types/customer';
import { LIMITS } from '@/types/limits';
import type { PriceItem, PriceItemFields } from '@/types/priceItem';
import type { ListedPrice } from './priceList';

export interface ImportPlan<Fields> {
	add: Fields[];
	update: (Fields & { id: string })[];
	unchanged: Fields[];
}

interface Matching<Fields, Listed> {
	/** What to store: the row, over the saved record if there is one. */
	merge: (listed: Listed, saved?: Fields) => Fields;
	/** Whether the saved record already holds all that the row says. */
	holds: (listed: Listed, saved: Fields) => boolean;
	/** Signs that a row is a newer form of a saved record of its name, the surest first. */
	signs: ((listed: Listed, saved: Fields) => boolean)[];
}

const keyOf = (text: string): string => text.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim();

/** A saved record answers to one row at most, so records that share a name do not overwrite each other. */
const planImport = <Fields extends { name: string }, Listed extends Fields>(
	items: readonly Listed[],
	existing: readonly (Fields & { id: string })[],
	{ merge, holds, signs }: Matching<Fields, Listed>,
): ImportPlan<Fields> => {
	type Saved = (typeof existing)[number];
	const byName = new Map<string, Set<Saved>>();
	for (const saved of existing) {
		const key = keyOf(saved.name);
		byName.set(key, (byName.get(key) ?? new Set<Saved>()).add(saved));
	}

	const noNamesakes = new Set<Saved>();
	const seen = new Set<string>();
	const rows = items.map((listed) => {
		const name = keyOf(listed.name);
		const content = JSON.stringify({ ...listed, name });
		const repeated = seen.has(content);
		seen.add(content);
		const namesakes = byName.get(name) ?? noNamesakes;
		const saved = [...namesakes].find((each) => holds(listed, each));
		return { listed, namesakes, saved, unchanged: repeated || saved !== undefined };
	});
	for (const { saved, namesakes } of rows) if (saved) namesakes.delete(saved);

	for (const sign of signs) {
		for (const row of rows.filter(({ saved, unchanged, namesakes }) => !saved && !unchanged && namesakes.size > 0)) {
			row.saved = [...row.namesakes].find((each) => sign(row.listed, each));
			if (row.saved) row.namesakes.delete(row.saved);
		}
	}

	const plan: ImportPlan<Fields> = { add: [], update: [], unchanged: [] };
	for (const { listed, saved, unchanged } of rows) {
		const fields = merge(listed, saved);
		if (unchanged) plan.unchanged.push(fields);
		else if (saved) plan.update.push({ ...fields, id: saved.id });
		else plan.add.push(fields);
	}
	return plan;
};

const sameKindAndUnit = (listed: ListedPrice, saved: PriceItemFields): boolean =>
	(listed.kindGuessed || listed.kind === saved.kind) && (!listed.unit || listed.unit === saved.unit);

/** The list's aliases join the saved ones. Only where both together are too many do the oldest make room. */
const allAliases = (listed: ListedPrice, { aliases }: PriceItemFields): string[] => {
	const added = listed.aliases.filter((alias) => !aliases.includes(alias));
	const excess = Math.max(0, aliases.length + added.length - LIMITS.aliases);
	const dropped = aliases.filter((alias) => !listed.aliases.includes(alias)).slice(0, excess);
	return [...aliases.filter((alias) => !dropped.includes(alias)), ...added];
};

const PRICES: Matching<PriceItemFields, ListedPrice> = {
	merge: (listed, saved = listed) => ({
		name: saved.name,
		kind: listed.kindGuessed ? saved.kind : listed.kind,
		unit: listed.unit || saved.unit,
		unitPriceCents: listed.unitPriceCents,
		aliases: allAliases(listed, saved),
	}),
	holds: (listed, saved) =>
		listed.unitPriceCents === saved.unitPriceCents &&
		sameKindAndUnit(listed, saved) &&
		listed.aliases.every((alias) => saved.aliases.includes(alias)),
	signs: [
		(listed, saved) =>
			sameKindAndUnit(listed, saved) &&
			Math.abs(listed.unitPriceCents - saved.unitPriceCents) <= saved.unitPriceCents / 5,
		sameKindAndUnit,
		() => true,
	],
};

const DETAILS = ['phone', 'email', 'address'] as const;
type Detail = (typeof DETAILS)[number];

/** `(217) 555-0142` is `217.555.0142`, and an address is the same on one line or two. */
const sameDetail = (detail: Detail, one: Contact, other: Contact): boolean => {
	const bare = (text: string) => (detail === 'email' ? keyOf(text) : keyOf(text).replace(/[ (),.-]/g, ''));
	return one[detail] === other[detail] || bare(one[detail]) === bare(other[detail]);
};

const knownToBoth = (one: Contact, other: Contact): Detail[] =>
	DETAILS.filter((detail) => one[detail] && other[detail]);

const CONTACTS: Matching<Contact, Contact> = {
	merge: (listed, saved = listed) => ({
		name: saved.name,
		phone: listed.phone || saved.phone,
		email: listed.email || saved.email,
		address: listed.address || saved.address,
	}),
	holds: (listed, saved) => DETAILS.every((detail) => !listed[detail] || sameDetail(detail, listed, saved)),
	// With nothing in common and two details that differ, it is another person of the same name.
	signs: [
		(listed, saved) => knownToBoth(listed, saved).some((detail) => sameDetail(detail, listed, saved)),
		(listed, saved) => knownToBoth(listed, saved).length === 0,
		(listed, saved) => knownToBoth(listed, saved).length === 1,
	],
};

export const planPriceImport = (
	items: readonly ListedPrice[],
	existing: readonly PriceItem[],
): ImportPlan<PriceItemFields> => planImport(items, existing, PRICES);

export const planCustomerImport = (items: readonly Contact[], existing: readonly Customer[]): ImportPlan<Contact> =>
	planImport(items, existing, CONTACTS);
