import { LIMITS } from '@/types/limits';
import { readCustomerList, readPriceList } from '@/utils/csv';

const problem = (row, words) => ({ row, message: expect.stringContaining(words) });

describe.each([
	['price list', readPriceList],
	['customer list', readCustomerList],
])('a %s', (_, readList) => {
	const list = 'Name,Price\nCafé sink,140\n';

	it.each([
		['is Windows-1252', Buffer.from(list, 'latin1').toString(), 'CSV UTF-8'],
		['is UTF-16', Buffer.from('Name,Price', 'utf16le').toString(), 'CSV UTF-8'],
		['is too large', 'a'.repeat(LIMITS.importBytes + 1), '5 MB'],
		['is too large in bytes', 'é'.repeat(LIMITS.importBytes / 2 + 1), '5 MB'],
		['is too wide', 'Name,'.repeat(501), '500 columns'],
		['is empty', ' \n', 'There are no'],
		['has only a header', 'Name,Price\n', 'There are no'],
		['leaves a quotation open', `${list}"Valve,38\nPipe,4\n`, 'row 3'],
	])('is refused whole when it %s', (_, text, words) => {
		expect(readList(text)).toEqual({ items: [], problems: [problem(null, words)] });
	});
});

it.each([
	['Faucet\nValve', 'No column of prices'],
	['Name,Phone\nDana Lee,2175550100', 'No column of prices'],
	['140\n38', 'No column of names'],
	['Faucet,110.00,140.00', 'More than one column'],
	['Faucet\t1\t\nValve\t1\t\nPipe\t1\t40', 'More than one column'],
	['Boiler,5323,54', 'More than one column'],
	['Item,Price 2026,Price 2027\nFaucet,130,140', '“Price 2026” and “Price 2027”'],
	['Item,Price,\nSnake,150,\n,,\nItem,Cost,Price\nValve,$12.00,$38.00', 'Row 4 starts a second table'],
	['Service,Rate,,Part,Price\nSnake,150,,Valve,38', 'side by side'],
	['Job,Labor price,Material cost,Total price\nToilet,150,200,350', '“Labor price” and “Total price”'],
	['Item,Qty,Each,Amount\nFaucet,2,140,280', '“Each” and “Amount”'],
	['Name,Price (cents)\nFaucet,14000', 'in cents'],
	['Faucet\t$140\nValve\t€38', 'currenc'],
])('does not guess at %j', (text, words) => {
	expect(readPriceList(text)).toEqual({ items: [], problems: [problem(null, words)] });
});

it.each([
	['Heater,', 'has no price'],
	[',140', 'has no name'],
	['Heater,call us', '“call us” isn’t a price'],
	['Heater,80-120', 'isn’t a price'],
	['Senior discount,10%', 'isn’t a price'],
	['Washer,50¢', 'isn’t a price'],
	['Heater,=B2*2', 'isn’t a price'],
	['Rebate,-50', 'below zero'],
	['Rebate,($50.00)', 'below zero'],
	['Wire,0.125', 'fraction of a cent'],
	['Tower,10000000', '9,999,999.99'],
	['Heater,$1,250.00', '“$1,250.00” could be one price or two cells'],
	['Heater,1,250,,', 'could be one price or two cells'],
	['Heater,5323,54', 'could be one price or two cells'],
	['Valve,2,inch,38,each', 'more cells than the header'],
	['Total,178', 'is a sum'],
	[`${'n'.repeat(201)},1`, 'longer than 200'],
	[`Heater,1,${'u'.repeat(21)}`, 'longer than 20'],
	[`Heater,1,,${'a'.repeat(201)}`, 'longer than 200'],
	[`Heater,1,,${[...'abcdefghijklmnopqrstu'].join(';')}`, 'more than 20 aliases'],
])('skips the row %j, says why and keeps the rest', (row, words) => {
	const { items, problems } = readPriceList(`Name,Price,Unit,Aliases\nFaucet,140\n\n${row}\nValve,38`);
	expect(items.map(({ name }) => name)).toEqual(['Faucet', 'Valve']);
	expect(problems).toEqual([problem(4, words)]);
});

it.each([
	['Heater\t1,250', undefined],
	['Heater;1.250', undefined],
	['Heater;1.250', '.'],
	['Heater;1,250', '.'],
	['Heater\t1,250', ','],
	['Heater\t1,250\nValve\t12,50\nPipe\t4.10', '.'],
])('names both readings of %j on a phone with "%s"', (text, separator) => {
	expect(readPriceList(text, separator).problems).toEqual([problem(1, 'could mean 1250 or 1.25')]);
});

it.each(['Heater,$1,250.00', 'Faucet,140\nValve,38\nHeater,1,250.00', 'Name,Price,Notes\nHeater,1,250.00'])(
	'does not read the unquoted price in %j as 1.00',
	(text) => {
		const { items, problems } = readPriceList(text);
		expect(items.map(({ name }) => name)).not.toContain('Heater');
		expect(problems).toEqual([problem(text.split('\n').length, 'one price or two cells')]);
	},
);

it('does not take an unpriced row for a second header', () => {
	expect(readPriceList('Name,Kind,Unit,Price\nValve,Material,each,38\nTrip,Fee,job,').problems).toEqual([
		problem(3, 'has no price'),
	]);
});

it('reports an item above the header', () => {
	expect(readPriceList('Faucet,140\nName,Price\nValve,38').problems).toEqual([problem(1, 'above the header')]);
});

it.each([
	['Name,Phone\n,555-0100', 2, '“555-0100” has no name'],
	['Name,Phone\nDana Lee,1.21756E+10', 2, 'Format that column as text'],
	['Name,Phone\nDana Lee,-655', 2, 'Format that column as text'],
	['Name,Phone\nDana Lee,#ERROR!', 2, 'Format that column as text'],
	['Name,Phone\nDana Lee,555-0100\nPhone,Name\n555-0101,Al Roy', null, 'Row 3 starts a second table'],
	['Name,Address\nDana Lee,14 Alder Court,Springfield', 2, 'more cells than the header'],
	['Name,Address,Phone\nDana Lee,14 Alder Court,Springfield,', 2, 'more cells than the header'],
	[`Name,Address\nDana Lee,${'a'.repeat(301)}`, 2, 'longer than 300'],
	['Dana Lee,555-0100,owes me', 1, 'what “owes me” is'],
	['Name,Phone\n"Thursday, January 7, 2027 07:45 PM",', 2, 'the end of a report'],
	['Who,Phone\nDana Lee,555-0100', null, 'No column of names'],
])('skips the customer in %j and says why', (text, row, words) => {
	expect(readCustomerList(text)).toEqual({ items: [], problems: [problem(row, words)] });
});
