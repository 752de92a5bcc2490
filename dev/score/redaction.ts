import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Contact } from '@/types/customer';
import { redactJobText } from '@/utils/privacy';

interface Score {
	name: string;
	value: number;
	target: string;
	met: boolean;
}

export interface RedactionCase {
	text: string;
	customer?: Partial<Contact> | null;
	otherCustomers?: Partial<Contact>[];
	mustNotAppear?: string[];
	mustKeep?: string[];
	mustStayUnchanged?: boolean;
}

interface Verdict {
	sent: string;
	leaked: string[];
	lost: string[];
}

const readCases = (path: string): RedactionCase[] =>
	existsSync(path)
		? readFileSync(path, 'utf8')
				.trim()
				.split('\n')
				.map((line) => JSON.parse(line))
		: [];

const holdsWords = (text: string, words: string): boolean =>
	new RegExp(`(?<![\\p{L}\\d])${words.trim().replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(?![\\p{L}\\d])`, 'iu').test(text);

export const judgeRedaction = (sample: RedactionCase): Verdict => {
	const { text, customer = null, otherCustomers = [], mustNotAppear = [], mustKeep = [] } = sample;
	const sent = redactJobText(text, customer, otherCustomers).text;
	return {
		sent,
		leaked: mustNotAppear.filter((words) => holdsWords(sent, words)),
		lost: (sample.mustStayUnchanged ? [text] : mustKeep).filter((words) => !sent.includes(words)),
	};
};

const share = (name: string, results: boolean[], least: number): Score[] => {
	if (results.length === 0) return [];
	const value = (100 * results.filter(Boolean).length) / results.length;
	return [{ name, value, target: least === 100 ? 'all' : `${least}% or more`, met: value >= least }];
};

/** For each saved detail that the text holds letter for letter, whether it went. One word may also be a job word. */
const exactDetailsGone = (sample: RedactionCase): boolean[] => {
	const { sent } = judgeRedaction(sample);
	return [sample.customer, ...(sample.otherCustomers ?? [])]
		.flatMap((customer) => [customer?.name, customer?.phone, customer?.email, customer?.address])
		.flatMap((detail) =>
			detail && /\P{L}/u.test(detail) && holdsWords(sample.text, detail) ? !holdsWords(sent, detail) : [],
		);
};

export const scoreRedaction = (folder: string): Score[] => {
	const texts = readCases(join(folder, 'redaction.jsonl'));
	const verdicts = texts.map(judgeRedaction);
	const whollyRight = (file: string): boolean[] =>
		readCases(join(folder, file))
			.map(judgeRedaction)
			.map(({ leaked, lost }) => leaked.length + lost.length === 0);
	return [
		...share(
			'Redaction: texts with nothing leaked',
			verdicts.map(({ leaked }) => leaked.length === 0),
			95,
		),
		...share('Redaction: exact details removed', texts.flatMap(exactDetailsGone), 100),
		...share(
			'Redaction: texts with the job intact',
			verdicts.map(({ lost }) => lost.length === 0),
			95,
		),
		...share('Redaction: phones told from prices', whollyRight('phone-or-price.jsonl'), 95),
		...share('Contacts removed', whollyRight('contacts.jsonl'), 95),
	];
};
