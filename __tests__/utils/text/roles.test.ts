import { settleRoles } from '@/utils/text/roles';
import { scanTerms } from '@/utils/text/scan';

const getRole = (text: string, phrase: string) =>
	settleRoles(scanTerms(text)).find((term) => term.text === phrase)?.role;

describe('settleRoles', () => {
	it.each([
		['nine', 'nine supply lines', 'count'],
		['2', 'angle stops x2', 'count'],
		['12', 'valves at 12 each', 'price'],
		['6.50', 'spindles 32 x 6.50', 'price'],
		['140', 'faucet part 140', 'bare'],
		['50 gallon', 'a 50 gallon heater', 'size'],
		['50 gallons', '50 gallons of paint', 'measure'],
		['1225', 'Moen 1225 cartridge', 'size'],
		['240', 'two 240 circuits', 'size'],
		['1978', 'built in 1978', 'other'],
		['9', 'Tuesday at 9', 'other'],
		['45', '45 Maple Street', 'other'],
		['45 minute', 'a 45 minute drive', 'other'],
		['$20', '$20 off', 'other'],
		['paint', 'paint the fence', 'action'],
		['paint', 'two gallons of paint', 'thing'],
		['excavator', 'excavator rental', 'thing'],
		['dog', 'a dog door', 'quality'],
	])('gives "%s" in "%s" the role %s', (phrase, text, expected) => {
		expect(getRole(text, phrase)).toBe(expected);
	});
});
