import { getChangedFields } from '@/utils/mirror/fields';

test('leaves out the fields that are unchanged', () => {
	const initial = { name: 'Labor', aliases: ['work'] };
	expect(getChangedFields(initial, { name: 'Labour', aliases: ['work'] })).toEqual({ name: 'Labour' });
});

test('includes every field of a group in which one has changed', () => {
	const initial = { discountType: 'pct', discountValue: 10, notes: '' };
	expect(getChangedFields(initial, { ...initial, discountValue: 15 })).toEqual({
		discountType: 'pct',
		discountValue: 15,
	});
});
