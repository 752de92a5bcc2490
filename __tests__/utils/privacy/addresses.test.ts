import { redactJobText } from '@/utils/privacy';

describe('the chosen customer’s address', () => {
	it.each([
		['2209 North Caldwell Avenue, Apt 4B', '2209 N Caldwell Ave apt 4B, fan 90', '[ADDRESS], fan 90'],
		['56 Winterberry Lane', 'the house on winter berry', 'the house on [ADDRESS]'],
		['812 Juniper Street', 'the neighbor at 816 Juniper pays', 'the neighbor at [ADDRESS] pays'],
		['7 Maple St', 'over on maple, fan 90', 'over on [ADDRESS], fan 90'],
		['105 Copper Creek Dr', 'one hundred and five copper creek drive', '[ADDRESS]'],
		['1818 NE 65th St', 'eighteen eighteen northeast sixty fifth', '[ADDRESS]'],
		['48 Pinehurst Drive', 'fan ninety forty eight pinehurst drive', 'fan ninety [ADDRESS]'],
		['東京都渋谷区1-2-3', 'fan 90 東京都渋谷区1-2-3', 'fan 90 [ADDRESS]'],
	])('%j is removed from %j', (address, text, expected) => {
		expect(redactJobText(text, { address }).text).toBe(expected);
	});

	it.each([
		['12 Oak Street', '12 oak treads'],
		['340 Alder Street', 'take down a dead alder'],
		['20 Second Way', 'membrane at twenty two hundred'],
		['100 Center Dr, Bath', '3 bedrooms, 1 bath'],
		['15 Birch Ln, Unit 3', 'outdoor unit, 3 ton'],
		['24 Front Circle', 'five yews in front'],
		['9 Cedar Road', 'starting the 3rd'],
	])('%j does not match the job in %j', (address, text) => {
		expect(redactJobText(text, { address }).text).toBe(text);
	});
});

it('removes another customer’s address that has no street type', () => {
	expect(redactJobText('pick up at 70 ash', null, [{ address: '70 Ash Rd' }]).text).toBe('pick up at [ADDRESS]');
});

it.each([
	'8821 SW Barbur Blvd #204, Portland OR 97219',
	'three oh nine east fifth street',
	'2214 n kedzie',
	'1520 Calle Serena',
	'PO Box 412',
])('removes the unsaved address %j', (address) => {
	expect(redactJobText(`${address}: fan 90`, null).text).toBe('[ADDRESS]: fan 90');
});

it('removes an intersection', () => {
	expect(redactJobText('corner of Maple and 9th, fan 90', null).text).toBe('corner of [ADDRESS], fan 90');
});

it.each(['2 three way switches', '60 ft gravel drive', '4 brass street elbows', '5 Emerald Green arborvitae'])(
	'keeps %j',
	(text) => {
		expect(redactJobText(text, null).text).toBe(text);
	},
);
