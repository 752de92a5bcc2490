import { redactBook } from '@/utils/privacy';

const createItem = (name, aliases: string[] = []) => ({ name, kind: 'labor' as const, unit: 'hr', price: 95, aliases });

it('redacts item names and aliases, and keeps the other fields', () => {
	const book = [createItem('Janet Wood weekly mow', ['karaca rate', 'call 555-0100'])];
	expect(redactBook(book, { name: 'Janet Wood' }, [{ name: 'Yusuf Karaca' }])).toEqual([
		createItem('[CUSTOMER] weekly mow', ['[NAME] rate', 'call [PHONE]']),
	]);
});

it('keeps capitalized job words that are also customers’ names', () => {
	const book = [createItem('Wood Filler'), createItem('Rose Bush')];
	expect(redactBook(book, { name: 'Janet Wood' }, [{ name: 'Rose Bush' }])).toEqual(book);
});
