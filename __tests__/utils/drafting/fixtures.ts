import type { BookItem, WireLine } from '@/types/api';
import { checkDraft, draftFromText } from '@/utils/drafting';

export const createItem = (
	name: string,
	kind: BookItem['kind'],
	price: number,
	unit = 'each',
	aliases: string[] = [],
): BookItem => ({ name, kind, unit, price, aliases });

export const PRICE_BOOK = [
	createItem('Service call', 'fee', 89, 'each', ['trip charge']),
	createItem('Permit', 'fee', 120),
	createItem('Labor', 'labor', 95, 'hr'),
	createItem('After-hours labor', 'labor', 150, 'hr'),
	createItem('Helper', 'labor', 45, 'hr'),
	createItem('Half day', 'labor', 340),
	createItem('Toilet install', 'labor', 200),
	createItem('Tree removal', 'labor', 600),
	createItem('Snake drain', 'labor', 175),
	createItem('Fill valve', 'material', 28),
	createItem('Flapper', 'material', 12),
	createItem('Supply line', 'material', 14),
	createItem('Smoke/CO detector', 'material', 65),
	createItem('Water heater 40 gal', 'material', 875),
	createItem('Water heater 50 gal', 'material', 1025),
	createItem('PEX 3/4"', 'material', 2.4, 'ft'),
];

export const createLine = (
	description: string,
	unitPrice: number | null,
	fields: Partial<WireLine> = {},
): WireLine => ({
	kind: 'material',
	description,
	qty: 1,
	unit: 'each',
	unitPrice,
	priceSource: 'book',
	...fields,
});

export const draftAndCheck = (text: string, priceBook = PRICE_BOOK) =>
	checkDraft(draftFromText(text, priceBook), text, priceBook);

/** Each checked line as "description: quantity x price", or as "description: flag reason". */
export const summarizeDraft = (text: string, priceBook = PRICE_BOOK) =>
	draftAndCheck(text, priceBook).map(
		(line) => `${line.description}: ${line.flagReason ?? `${line.qty} x ${line.unitPrice}`}`,
	);
