import { blankOut } from '@/utils/privacy/blankOut';

const createFinding = (kind, start, end) => ({ kind, start, end });

it('replaces findings that are given in any order', () => {
	const findings = [createFinding('phone', 6, 14), createFinding('customer', 0, 4)];
	expect(blankOut('Dana, 555-0100.', findings)).toBe('[CUSTOMER], [PHONE].');
});

it('gives overlapping findings the placeholder of the longest', () => {
	const findings = [createFinding('customer', 0, 4), createFinding('email', 0, 16)];
	expect(blankOut('dana@example.com', findings)).toBe('[EMAIL]');
});

it('merges adjacent findings of one kind', () => {
	expect(blankOut('Dana Lee', [createFinding('name', 0, 4), createFinding('name', 5, 8)])).toBe('[NAME]');
});
