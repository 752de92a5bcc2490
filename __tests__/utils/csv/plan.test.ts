import * as fc from 'fast-check';
import { DANA } from '@/test/helpers/records';
import { LINE_KINDS } from '@/types/lineKind';
import { planCustomerImport, planPriceImport, readCustomerList, readPriceList } from '@/utils/csv';

const NOTHING = { add: [], update: [], unchanged: [] };

describe('planPriceImport', () => {
	const pipe = { name: 'Copper pipe', kind: 'fee', unit: 'ft', unitPriceCents: 400, aliases: ['tube'] };
	const plan = (text, book = [pipe]) =>
		planPriceImport(
			readPriceList(text).items,
			book.map((item, index) => ({ ...item, id: `${index}`, updatedAt: 0 })),
		);

	it('adds a new item once, with only its own fields', () => {
		const valve = { name: 'Valve', kind: 'material', unit: '', unitPriceCents: 3800, aliases: [] };
		expect(plan('Valve,38\nValve,38')).toStrictEqual({ ...NOTHING, add: [valve], unchanged: [valve] });
	});

	it('matches a name in any case or spacing', () => {
		expect(plan('COPPER  pipe,4')).toEqual({ ...NOTHING, unchanged: [pipe] });
	});

	it.each([
		'copper pipe,4.50',
		'Name,Kind,Unit,Price,Aliases\nCopper pipe,,,4.50,',
		'Name,Type,Price\nCopper pipe,Service,4.5',
	])('changes only the price for %j', (text) => {
		expect(plan(text)).toEqual({ ...NOTHING, update: [{ ...pipe, id: '0', unitPriceCents: 450 }] });
	});

	it('takes a kind, unit and aliases that the list states', () => {
		expect(plan('Copper pipe,material,m,4,line').update).toEqual([
			{ ...pipe, id: '0', kind: 'material', unit: 'm', aliases: ['tube', 'line'] },
		]);
	});

	it('keeps aliases inside their limit', () => {
		const aliases = [...'abcdefghijklmnopqrst'];
		const [updated] = plan('Copper pipe,fee,ft,4,a;new', [{ ...pipe, aliases }]).update;
		expect(updated.aliases).toEqual(['a', ...aliases.slice(2), 'new']);
	});

	it('tells items of one name apart by unit and price', () => {
		const book = [pipe, { ...pipe, unitPriceCents: 900 }, { ...pipe, unit: 'roll', unitPriceCents: 6000 }];
		expect(plan('Copper pipe,roll,90\nCopper pipe,ft,9.50', book).update).toMatchObject([
			{ id: '2', unitPriceCents: 9000 },
			{ id: '1', unitPriceCents: 950 },
		]);
	});

	it('does not overwrite an item that a later row confirms', () => {
		expect(plan('Copper pipe,9\nCopper pipe,4')).toMatchObject({ add: [{ unitPriceCents: 900 }], update: [] });
	});
});

describe('planCustomerImport', () => {
	const plan = (text) => planCustomerImport(readCustomerList(text).items, [{ ...DANA, id: 'dana', createdAt: 0 }]);

	it('fills in a detail and keeps the others', () => {
		expect(plan('Name,Phone,Email\ndana lee,,dana@example.com')).toEqual({
			...NOTHING,
			update: [{ ...DANA, id: 'dana', email: 'dana@example.com' }],
		});
	});

	it('sees no change in a phone number written another way', () => {
		expect(plan('Dana Lee,555.0100')).toMatchObject({ ...NOTHING, unchanged: [{ name: 'Dana Lee' }] });
	});

	it('updates one changed detail', () => {
		expect(plan('Dana Lee,555-0199').update).toEqual([{ ...DANA, id: 'dana', phone: '555-0199' }]);
	});

	it('adds a namesake with another phone and address', () => {
		expect(plan('Dana Lee,555-0199,9 Birch Lane')).toMatchObject({ ...NOTHING, add: [{ phone: '555-0199' }] });
	});
});

const one = fc.constantFrom;
const name = one('Lee', 'lee', 'Ortiz');
const prices = {
	name,
	kind: one(...LINE_KINDS),
	unit: one('', 'ft'),
	unitPriceCents: one(1, 100, 110),
	aliases: fc.subarray(['a', 'b']),
};
const contacts = { name, phone: one('', '1', '2'), email: one('', 'a@b', 'c@d'), address: one('', 'Here', 'There') };

it.each([
	['prices', planPriceImport, prices, { ...prices, kindGuessed: one(true, undefined) }],
	['customers', planCustomerImport, contacts, contacts],
])('changes nothing when any %s are imported twice', (_, planImport, saved, listed) => {
	const withIds = (records) => records.map((record, index) => ({ ...record, id: `${index}` }));
	fc.assert(
		fc.property(fc.array(fc.record(listed)), fc.array(fc.record(saved)).map(withIds), (items, before) => {
			const { add, update, unchanged } = planImport(items, before);
			expect(add.length + update.length + unchanged.length).toBe(items.length);
			expect(new Set(update.map(({ id }) => id)).size).toBe(update.length);

			const after = withIds([...before.map((record) => update.find(({ id }) => id === record.id) ?? record), ...add]);
			expect(planImport(items, after)).toMatchObject({ add: [], update: [] });
		}),
		{ seed: 2027, numRuns: 500 },
	);
});
