import { readCases } from '@/dev/score/cases';
import { scoreRedaction } from '@/dev/score/redaction';
import { redactJobText } from '@/utils/privacy';

it.each(['tuning', 'redaction', 'batch-7', 'batch-8', 'batch-9', 'batch-10'])(
	'meets every target on the %s cases',
	(directory) => {
		const scores = scoreRedaction(`dev/score/cases/${directory}`);
		expect(scores.length).toBeGreaterThanOrEqual(3);
		expect(scores.filter(({ met }) => !met)).toEqual([]);
	},
);

it('changes no job text when the saved customers are named after job words', () => {
	const customers = ['Bill', 'Rose', 'Mark', 'Clay', 'Chip', 'Rod', 'Will', 'Sandy'].flatMap((givenName, index) =>
		['Wood', 'Stone', 'Walls', 'Gates', 'White', 'Price', 'Glass', 'Waters'].map((surname) => ({
			name: `${givenName} ${surname}`,
			address: `${index + 1} ${surname} Street`,
		})),
	);
	const texts = readCases<{ text: string }>('dev/score/cases/tuning', 'jobs.jsonl').map(({ text }) => text);
	expect(texts.length).toBeGreaterThan(100);
	expect(texts.map((text) => redactJobText(text, null, customers).text)).toEqual(texts);
});
