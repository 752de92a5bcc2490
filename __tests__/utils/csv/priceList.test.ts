import { readPriceList } from '@/utils/csv';

const CLEAN = 'Name,Kind,Unit,Price\nService call,fee,,89\nLabor,labor,hr,95.5\nWater heater,material,each,1250\n';
const ITEMS = [
	{ name: 'Service call', kind: 'fee', unit: '', unitPriceCents: 8900, aliases: [] },
	{ name: 'Labor', kind: 'labor', unit: 'hr', unitPriceCents: 9550, aliases: [] },
	{ name: 'Water heater', kind: 'material', unit: 'each', unitPriceCents: 125000, aliases: [] },
];
const SEMICOLONS = CLEAN.replaceAll(',', ';').replace('95.5', '95,50');
const withoutHeader = (text) => text.slice(text.indexOf('\n') + 1);

it.each([
	['a clean file', CLEAN],
	['a byte order mark and Windows line ends', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
	['mixed line ends', CLEAN.replace('\n', '\r').replace('\n', '\r\n')],
	['pasted cells', CLEAN.replaceAll(',', '\t').replace('1250', '$1,250.00')],
	['semicolons with decimal commas', SEMICOLONS.replace('1250', '1.250,00 €')],
	['a grouped price that its column settles', SEMICOLONS.replace('1250', '1.250')],
	['a sep= line', `sep=;\r\n${SEMICOLONS}`],
	['bars', CLEAN.replaceAll(',', ' | ')],
	['an accounting format', CLEAN.replace('1250', '" $ 1,250.00 "')],
	['a typed list', CLEAN.replaceAll(',', ', ').replace('1250', '$1,250.00')],
	['every cell quoted', CLEAN.replace(/[^,\n]+/g, '"$&"')],
	['every cell quoted, with spaces between', CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
	['title rows', `Ridge Plumbing, LLC\nPrices,2027,,\nUpdated,2027\n\n${CLEAN}`],
	['a title with commas above semicolons', `Prices, parts, and labor\n${SEMICOLONS}`],
	['empty rows', CLEAN.replaceAll('\n', '\n\n,,,\n')],
	['an empty first column', CLEAN.replace(/^(?=.)/gm, ',')],
	['other header names and case', `ITEM, type ,UoM,Unit_Price (USD)\n${withoutHeader(CLEAN).replace('fee', 'FEES')}`],
	['a repeated header', CLEAN.replace('Labor,', 'Name,Kind,Unit,Price\nLabor,')],
	['columns in another order', CLEAN.replace(/^.+$/gm, (line) => line.split(',').reverse().join())],
	['a chat message', ['```csv', CLEAN.replace('\n', '\n---,---,---,---\n'), '```'].join('\n')],
	['a web page’s no-break spaces', CLEAN.replaceAll(' ', '\u00a0')],
	['no header', withoutHeader(CLEAN)],
	['a title and no header', `Price list 2027\n\n${withoutHeader(SEMICOLONS)}`],
	['a title with its year in the next cell', `Price list,,,2027\n${withoutHeader(CLEAN)}`],
	['a Numbers table name and no header', `Table 1\r\n${withoutHeader(CLEAN)}`],
	['a spreadsheet’s rounding noise', CLEAN.replace('95.5', '95.50000000000001')],
])('reads the same items from %s', (_, text) => {
	expect(readPriceList(text)).toEqual({ items: ITEMS, problems: [] });
});

const read = (text, separator?) => {
	const { items, problems } = readPriceList(text, separator);
	expect(problems).toEqual([]);
	return items;
};

it.each([
	['Boiler;5323,54', 'Boiler', 532354],
	['Labor,95', 'Labor', 9500],
	['$89.00\tService call', 'Service call', 8900],
	['Valve; brass,12', 'Valve; brass', 1200],
	['Valve, brass;12,50', 'Valve, brass', 1250],
	['PVC 40,3.10', 'PVC 40', 310],
	['1/2" valve <brass>,38', '1/2" valve <brass>', 3800],
	['"Premium" valve\t38', '"Premium" valve', 3800],
	['"Faucet,\nkitchen",0', 'Faucet, kitchen', 0],
	['Heater,"$1,250"', 'Heater', 125000],
	['1\tPL-100\tFaucet\t$140.00', 'Faucet', 14000],
	['Item,Description,Price\n1,Faucet,140', 'Faucet', 14000],
	['Item #,Thing,Price\nAB-CD,Faucet,140', 'Faucet', 14000],
	['Item,What I ask\nFaucet,140', 'Faucet', 14000],
	['Item,Cost\nFaucet,140', 'Faucet', 14000],
	['Item,Cost,Price\nFaucet,110,140', 'Faucet', 14000],
	['Item,Price,Cost\nFaucet,140,110', 'Faucet', 14000],
	['Item,Price,Warranty days\nFaucet,140,90', 'Faucet', 14000],
	['Item,Cost price,Tax rate,Retail price\nFaucet,110,8,140', 'Faucet', 14000],
	['Item,Price code,Amount\nFaucet,3,140', 'Faucet', 14000],
	['Task,Hours,Hourly rate,Flat price\nFaucet,2,70,140', 'Faucet', 14000],
	['Item,Price\nEstimate, $-   ', 'Estimate', 0],
	['Item;Price\nEstimate; -   € ', 'Estimate', 0],
	['Item,Price\nHeater,"$\t1,250.00"', 'Heater', 125000],
	['Item;Price\nBoiler;5\u202f323,54\u00a0€', 'Boiler', 532354],
	['Item,Qty,Rate,Amount\nFaucet,2,140,280', 'Faucet', 14000],
])('finds the name and price in %j', (text, name, unitPriceCents) => {
	expect(read(text)).toMatchObject([{ name, unitPriceCents }]);
});

it.each([
	['Heater\t1,250', '.'],
	['Heater\t1.250', ','],
	['Heater;1.250', ','],
	['Heater\t1,250\nValve\t12.50', ','],
	['Heater\t1.250\nValve\t12,50', '.'],
])('reads thousands in %j on a phone with "%s"', (text, separator) => {
	expect(read(text, separator)[0].unitPriceCents).toBe(125000);
});

it('takes a unit written with the price', () => {
	expect(read('Helper\t$45/hr\nPaint\t3.50 per sq ft\nValve\t38 each')).toMatchObject([
		{ unit: 'hr', unitPriceCents: 4500 },
		{ unit: 'sq ft', unitPriceCents: 350 },
		{ unit: 'each', unitPriceCents: 3800 },
	]);
});

it('splits aliases', () => {
	expect(read('Name,Price,Also called\nFaucet,140,"tap, spigot; mixer"')[0].aliases).toEqual([
		'tap',
		'spigot',
		'mixer',
	]);
});

it('does not take a category for the name', () => {
	expect(read('Plumbing,Faucet,140\nPlumbing,Valve,38').map(({ name }) => name)).toEqual(['Faucet', 'Valve']);
});

it('takes kinds from section headings, and otherwise from names', () => {
	const kinds = (text) => read(text).map(({ kind }) => kind);
	expect(kinds('Labor\nSnake drain,150\nMaterials\nRepair tape,4\nFees\nParking,10')).toEqual([
		'labor',
		'material',
		'fee',
	]);
	expect(kinds('Replace faucet,150\nWax ring,4\nService call,89')).toEqual(['labor', 'material', 'fee']);
});

it.each([
	[
		'Joist',
		'Name,Price,Notes,**(Do not change this) Joist Item ID\nDrain cleaning,150.0,"Up to\n50 ft",901\nFaucet,140,,902',
	],
	[
		'Jobber',
		'Name,Description,Category,Unit Price,Unit Cost,Taxable,Active\nDrain cleaning,Up to 50 ft,Service,150,60,true,true\nFaucet,,Product,140.0,110.0,true,true',
	],
	[
		'QuickBooks',
		'Product/Service Name,Sales Description,SKU,Type,Sales Price / Rate,Income Account,Purchase Cost\nDrain cleaning,Up to 50 ft,,Service,150,Services,\nFaucet,Chrome,F-1,Non-inventory,140,Sales,110',
	],
])('reads the columns of a %s export', (_, text) => {
	expect(read(text)).toMatchObject([
		{ name: 'Drain cleaning', kind: 'labor', unitPriceCents: 15000 },
		{ name: 'Faucet', kind: 'material', unitPriceCents: 14000 },
	]);
});

it('tells a garbage disposal from a disposal fee', () => {
	expect(read('Garbage disposal,245\nDebris disposal,40').map(({ kind }) => kind)).toEqual(['material', 'fee']);
});
