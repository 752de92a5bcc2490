import { redactJobText } from '@/utils/privacy';

describe('the chosen customer', () => {
	it.each([
		['a title', 'Eleanor Prewitt', 'For Mrs. Prewitt, two fans', 'For [CUSTOMER], two fans'],
		['a possessive', 'Gordon Haskell', "Gordon's furnace", "[CUSTOMER]'s furnace"],
		['a plural', 'Gordon Haskell', 'the haskells need a fan', 'the [CUSTOMER] need a fan'],
		['an initial', 'Victor Hall', 'V. Hall, hall light 90', '[CUSTOMER], hall light 90'],
		['a nickname', 'Margaret Ellsworth', 'Peggy wants a fan', '[CUSTOMER] wants a fan'],
		['no accents', 'Renée Bélanger', 'renee belanger fan 90', '[CUSTOMER] fan 90'],
		['a typo', 'Jill Marsh', 'Jlil Marhs fan 90', '[CUSTOMER] fan 90'],
		['a sound-alike', 'Geoffrey Pruitt', 'jeffrey pruit fan 90', '[CUSTOMER] fan 90'],
		['a split and respelled surname', 'Bob Vanderhoeven', 'vander hoven fan 90', '[CUSTOMER] fan 90'],
		['spelled letters', 'Ed Szabo', 'that is s z a b o fan 90', 'that is [CUSTOMER] fan 90'],
		['a household', 'Al Brown', 'at the brown house fan 90', 'at the [CUSTOMER] house fan 90'],
		['a preceding price', 'Fern Chase', 'snake drain 175 fern chase', 'snake drain 175 [CUSTOMER]'],
		['an unspaced script', '王伟', '王伟先生 fan 90', '[CUSTOMER] fan 90'],
	])('is removed with %s', (_, name, text, expected) => {
		expect(redactJobText(text, { name }).text).toBe(expected);
	});

	it.each([
		['Janet Wood', 'Mrs. Wood wants the wood fence stained', '[CUSTOMER] wants the wood fence stained'],
		['Bill Ostrander', "Bill called. I'll bill the trip.", "[CUSTOMER] called. I'll bill the trip."],
		['May Lin', 'May wants it done in May', '[CUSTOMER] wants it done in May'],
		['Lucy Kohler', 'Ms. Kohler picked a Kohler toilet', '[CUSTOMER] picked a Kohler toilet'],
		['Dawn Fawcett', 'mrs faucet needs a new faucet', '[CUSTOMER] needs a new faucet'],
		['Drew Sealy', 'for drew seal the driveway', 'for [CUSTOMER] seal the driveway'],
		['Skip Ball', 'Skip the trip charge for Skip.', 'Skip the trip charge for [CUSTOMER].'],
		['Al Roy Sr', 'al roy senior, senior discount', '[CUSTOMER], senior discount'],
		['Rose Bush', 'Rose Bush wants a rose bush', '[CUSTOMER] wants a rose bush'],
		['A1 Self Storage', 'A1 Self Storage, storage shelf 80', '[CUSTOMER], storage shelf 80'],
	])('%s is told apart from the job word in %j', (name, text, expected) => {
		expect(redactJobText(text, { name }).text).toBe(expected);
	});
});

describe('another saved customer', () => {
	const otherCustomers = [{ name: 'Clay Mason' }, { name: 'Yusuf Karaca' }];

	it.each([
		['clay mason has the key', '[NAME] has the key'],
		['after the karaca job', 'after the [NAME] job'],
	])('is removed from %j', (text, expected) => {
		expect(redactJobText(text, null, otherCustomers).text).toBe(expected);
	});

	it('does not remove job words that are in the name', () => {
		const text = '6 ft clay pipe, mason 200';
		expect(redactJobText(text, null, otherCustomers).text).toBe(text);
	});
});

describe('with no saved customers', () => {
	it.each([
		['mrs oyelowo carpet 45', '[NAME] carpet 45'],
		['talked to rajesh patel about it', 'talked to [NAME] about it'],
		['linda kowalski faucet 180', '[NAME] faucet 180'],
		['Dishwasher for Keiko Watanabe, $175.', 'Dishwasher for [NAME], $175.'],
	])('the name in %j is removed', (text, expected) => {
		expect(redactJobText(text, null).text).toBe(expected);
	});

	it.each([
		'Swap the Bradford White for a Rheem on Monday.',
		'3 gallons of Benjamin Moore Regal',
		'fix the lazy susan',
	])('the product in %j is kept', (text) => {
		expect(redactJobText(text, null).text).toBe(text);
	});
});
