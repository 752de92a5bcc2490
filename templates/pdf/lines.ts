import type { FullDocument, LineItem } from '@/types/document';
import { LINE_KINDS } from '@/types/lineKind';
import { formatQuantity, KIND_HEADINGS } from '@/utils/documents/labels';
import { lineCents, moneyText } from '@/utils/money';
import { fitsInOnePiece, markup, type Markup } from './markup';

type Cells = Record<'position' | 'description' | 'qty' | 'price' | 'amount', string>;

const COLUMN_TITLES: Cells = {
	position: '#',
	description: 'Description',
	qty: 'Qty',
	price: 'Price',
	amount: 'Amount',
};

const cellsOf = (line: LineItem, index: number, currency: string, locale: string): Cells => ({
	position: String(index + 1),
	description: line.description.trim(),
	qty: formatQuantity(line, locale),
	price: line.unitPriceCents === null ? '' : moneyText(line.unitPriceCents, currency, locale),
	amount: line.unitPriceCents === null ? 'Price needed' : moneyText(lineCents(line), currency, locale),
});

const DIGIT_PIXELS = 9;

/** Block rows do not share column widths as a table's do, so each column is sized for its longest text. */
const columnWidths = (rows: readonly Cells[]): string => {
	const fit = (column: keyof Cells, least: number, most = Infinity) => {
		const needed = Math.max(least, ...rows.map((cells) => cells[column].length * DIGIT_PIXELS + 12));
		return `--${column}: ${Math.min(needed, most)}px`;
	};
	return [fit('position', 28), fit('qty', 56, 120), fit('price', 100), fit('amount', 110)].join('; ');
};

const row = (cells: Cells, hideRates: boolean, look = ''): Markup => markup`<div class="row ${look}">
	<p class="position soft">${cells.position}</p>
	<p class="description">${cells.description}</p>
	${!hideRates && markup`<p class="qty">${cells.qty}</p> <p class="price">${cells.price}</p>`}
	<p class="amount">${cells.amount}</p>
</div>`;

/**
 * Rows are blocks because iOS cuts table rows in half at a page break. A heading shares a block with its first
 * line, and the totals with the last, so that neither is left alone on a page.
 */
export const lineTable = ({ lines, currency, hideRates }: FullDocument, locale: string, totals: Markup): Markup => {
	const ordered = LINE_KINDS.flatMap((kind) => lines.filter((line) => line.kind === kind));
	const rows = ordered.map((line, index) => ({ kind: line.kind, ...cellsOf(line, index, currency, locale) }));
	const blocks = rows.map(
		(cells, index) => markup`<div class="${fitsInOnePiece(cells.description) && 'whole'}">
			${cells.kind !== rows[index - 1]?.kind && markup`<h3>${KIND_HEADINGS[cells.kind]}</h3>`}
			${row(cells, hideRates)}${index === rows.length - 1 && totals}
		</div>`,
	);

	return markup`<div style="${columnWidths(rows)}">
		${row(COLUMN_TITLES, hideRates, 'columns')}${blocks.length > 0 ? blocks : totals}
	</div>`;
};
