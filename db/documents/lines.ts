import { eq } from 'drizzle-orm/sql';
import type { FullDocument, LineFields, LineItem } from '@/types/document';
import { LIMITS } from '@/types/limits';
import type { BusinessProfile } from '@/types/profile';
import type { NewLine } from '@/utils/documents/lines';
import { getChangedFields } from '@/utils/mirror/fields';
import { lineCents } from '@/utils/money';
import { isSameUnit } from '@/utils/priceBook';
import { insertRows } from '../bulk';
import { addPriceItems, changePriceItem, readPriceItem } from '../priceItems';
import { readProfile } from '../profile';
import { lines } from '../schema';
import { Refusal, type Tx } from '../transaction';
import { editDocument } from './edit';

/** Lines that came from the user's words, with those words. */
export interface DraftedJob {
	jobText: string;
	lines: NewLine[];
	aiDrafted: boolean;
}

const checkSize = (line: NewLine): void => {
	if (Math.abs(lineCents(line)) > LIMITS.lineCents) throw new Refusal('amount_too_large');
};

type LineOwner = Pick<FullDocument, 'id' | 'lines'>;

/** Checks `added` against the limits, and returns them as rows that follow the document's existing lines. */
export const buildLineRows = (
	tx: Tx,
	document: LineOwner,
	added: readonly NewLine[],
	{ taxableKinds }: BusinessProfile,
): LineItem[] => {
	if (document.lines.length + added.length > LIMITS.linesPerDocument) throw new Refusal('too_many_lines');
	added.forEach(checkSize);

	const firstSort = Math.max(-1, ...document.lines.map(({ sort }) => sort)) + 1;
	return added.map((line, index) => ({
		...line,
		id: tx.newId(),
		documentId: document.id,
		taxable: line.taxable ?? taxableKinds[line.kind],
		sort: firstSort + index,
	}));
};

const insertLines = async (tx: Tx, document: LineOwner, added: readonly NewLine[]): Promise<void> =>
	insertRows(tx, lines, buildLineRows(tx, document, added, await readProfile(tx)));

export const appendJob = (tx: Tx, id: string, job: DraftedJob): Promise<void> =>
	editDocument(tx, id, async (document) => {
		await insertLines(tx, document, job.lines);
		return {
			jobText: [document.jobText, job.jobText].filter(Boolean).join('\n'),
			aiDrafted: document.aiDrafted || job.aiDrafted,
			needsReview: document.needsReview || job.lines.length > 0,
		};
	});

const lineIn = (document: FullDocument, lineId: string): LineItem => {
	const line = document.lines.find(({ id }) => id === lineId);
	if (!line) throw new Refusal('missing');
	return line;
};

export interface LineSave {
	/** Null for a new line. */
	lineId: string | null;
	line: LineFields;
	/** The line as it was when the edit began. Fields that still have these values are not written. */
	initialLine?: NewLine;
	/** Also stores the price in this price book item, or in a new one if `itemId` is null. */
	book?: { itemId: string | null };
}

export const applyLineSave = (stored: LineItem, { line, initialLine }: LineSave): LineItem => ({
	...stored,
	...getChangedFields<LineFields>(initialLine ?? {}, line),
	id: stored.id,
	documentId: stored.documentId,
	sort: stored.sort,
});

const withBookUpdated = async (tx: Tx, line: LineFields, book: LineSave['book']): Promise<LineFields> => {
	const { description: name, kind, unit, unitPriceCents } = line;
	if (!book || unitPriceCents === null || unitPriceCents < 0) return line;
	const item = book.itemId && (await readPriceItem(tx, book.itemId));
	if (item && isSameUnit(item.unit, unit)) {
		await changePriceItem(tx, item.id, { unitPriceCents });
		return { ...line, priceSource: 'book', priceItemId: item.id, sourceText: item.name };
	}
	const [addedId = null] = await addPriceItems(tx, [{ name, kind, unit, unitPriceCents, aliases: [] }]);
	return { ...line, priceSource: 'book', priceItemId: addedId, sourceText: name };
};

export const saveLine = (tx: Tx, id: string, save: LineSave): Promise<void> =>
	editDocument(tx, id, async (document) => {
		if (save.lineId === null) return insertLines(tx, document, [await withBookUpdated(tx, save.line, save.book)]);
		const line = await withBookUpdated(tx, applyLineSave(lineIn(document, save.lineId), save), save.book);
		checkSize(line);
		await tx.sql.update(lines).set(line).where(eq(lines.id, save.lineId));
	});

export const removeLine = (tx: Tx, id: string, lineId: string): Promise<void> =>
	editDocument(tx, id, async (document) => {
		await tx.sql.delete(lines).where(eq(lines.id, lineIn(document, lineId).id));
	});

/** Moves a line one place up (-1) or down (1) among those of its kind. */
export const moveLine = (tx: Tx, id: string, lineId: string, by: -1 | 1): Promise<void> =>
	editDocument(tx, id, async (document) => {
		const moved = lineIn(document, lineId);
		const group = document.lines.filter(({ kind }) => kind === moved.kind);
		const order = group.filter((line) => line !== moved);
		order.splice(Math.max(0, group.indexOf(moved) + by), 0, moved);
		for (const [sort, line] of order.entries()) {
			if (line.sort !== sort) await tx.sql.update(lines).set({ sort }).where(eq(lines.id, line.id));
		}
	});
