import { redactJobText } from '@/utils/privacy';

it.each([
	'555-0100',
	'(415) 555-0100',
	'+1 415.555.0100 x12',
	'+44 20 7946 0958',
	'4155550100',
	'five five five oh one hundred',
	'four one five triple five twelve thirty four',
	'four one five uh five five five um zero one zero zero',
	'five twenty five five five zero one eight eight',
	'five five five oh one two three extension twelve',
])('removes the phone number %j', (phone) => {
	expect(redactJobText(`${phone}, fan 90`, null).text).toBe('[PHONE], fan 90');
});

it.each([
	['call 415-555-0100 2 hours labor', 'call [PHONE] 2 hours labor'],
	['snake drain 225 555-0143', 'snake drain 225 [PHONE]'],
	['5-5-5-0-1-6-7, 2 filters', '[PHONE], 2 filters'],
	['five five five zero one eight eight three outlets', '[PHONE] three outlets'],
])('keeps the amount beside the phone number in %j', (text, expected) => {
	expect(redactJobText(text, null).text).toBe(expected);
});

it.each([
	'between 800-1200 dollars',
	'bedrooms 350 425 1100',
	'rooms are 120 144 1680 sq ft',
	'due 2027-01-07',
	'part no. 279-8380',
	'two hundred, three hundred, four hundred',
])('keeps the numbers in %j', (text) => {
	expect(redactJobText(text, null).text).toBe(text);
});

it('removes a saved number that is grouped like prices', () => {
	expect(redactJobText('fan 90, 350 1100', null, [{ phone: '(614) 350-1100' }]).text).toBe('fan 90, [PHONE]');
});

it('removes an area code that is given apart from its number', () => {
	expect(redactJobText('area code 305, then 555-0145', null).text).toBe('[PHONE], then [PHONE]');
});
