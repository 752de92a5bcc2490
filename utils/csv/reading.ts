import type { Outcome } from '@/types/basics';

export interface ImportProblem {
	/** As a spreadsheet numbers it. Null when it is about the whole file. */
	row: number | null;
	message: string;
}

export interface ImportReading<Item> {
	items: Item[];
	problems: ImportProblem[];
}

/** The reason is a sentence for the user. */
export type Read<Value> = Outcome<Value, string>;

export const accept = <Value>(value: Value): Read<Value> => ({ ok: true, value });

export const refuse = (reason: string): Read<never> => ({ ok: false, reason });

export const refuseFile = (message: string): ImportReading<never> => ({
	items: [],
	problems: [{ row: null, message }],
});

/** A cell as a message shows it. */
export const quoted = (cell: string): string => `“${cell.length > 40 ? `${cell.slice(0, 39)}…` : cell}”`;

export const tooLong = (what: string, text: string, most: number): string | false =>
	text.length > most && `The ${what} ${quoted(text)} is longer than ${most} characters.`;

export const oneLine = (text: string): string => text.replace(/\n\s*|\u00a0/g, ' ');

/** Each row becomes an item or a problem. Null is for a row that is neither, such as a section's heading. */
export const readRows = <Row extends { number: number }, Item>(
	rows: readonly Row[],
	read: (row: Row) => Read<Item> | null,
	whenEmpty: string,
): ImportReading<Item> => {
	const items: Item[] = [];
	const problems: ImportProblem[] = [];
	for (const row of rows) {
		const outcome = read(row);
		if (outcome?.ok) items.push(outcome.value);
		else if (outcome) problems.push({ row: row.number, message: outcome.reason });
	}
	return items.length + problems.length > 0 ? { items, problems } : refuseFile(whenEmpty);
};
