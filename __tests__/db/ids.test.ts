import { createRowId } from '@/db/ids';

test('matches the version 7 example in RFC 9562', () => {
	const timestampMs = Date.parse('2022-02-22T19:22:22Z');

	expect(createRowId(timestampMs, 'ffffffff-ffff-4cc3-98c4-dc0c0c07398f')).toBe('017f22e2-79b0-7cc3-98c4-dc0c0c07398f');
});

test('a later ID sorts after an earlier one, whatever its random bits', () => {
	const earlierId = createRowId(0xffff, 'ffffffff-ffff-4fff-bfff-ffffffffffff');
	const laterId = createRowId(0x10000, '00000000-0000-4000-8000-000000000000');

	expect([laterId, earlierId].sort()).toEqual([earlierId, laterId]);
});
