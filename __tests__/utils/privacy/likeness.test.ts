import { getLikeness } from '@/utils/privacy/likeness';

it.each([
	['schaffer', 'schaefer', 'close'],
	['catherine', 'kathryn', 'alike'],
	['marhs', 'marsh', 'alike'],
	['gutter', 'gunther', 'distant'],
	['vlv', 'viv', null],
	['faucet', 'delgado', null],
])('rates %j against %j as %s', (said, saved, expected) => {
	expect(getLikeness(said, saved)).toBe(expected);
});
