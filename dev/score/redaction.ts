import type { Contact } from '@/types/customer';
import { redactJobText } from '@/utils/privacy';
import { readCases } from './cases';
import { scorePassRate, type Score } from './score';

interface RedactionCase {
	text: string;
	customer?: Partial<Contact> | null;
	otherCustomers?: Partial<Contact>[];
	mustNotAppear?: string[];
	mustKeep?: string[];
	mustStayUnchanged?: boolean;
}

interface CaseResult {
	redactedText: string;
	leaked: string[];
	lost: string[];
	/** The saved details that the original text contains letter for letter. */
	exactDetails: string[];
}

const TARGET_PERCENT = 95;

/** Matches whole words, in any case. */
const containsPhrase = (text: string, phrase: string): boolean =>
	new RegExp(`(?<![\\p{L}\\d])${phrase.trim().replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}(?![\\p{L}\\d])`, 'iu').test(text);

const runCase = (testCase: RedactionCase): CaseResult => {
	const { text, customer = null, otherCustomers = [], mustNotAppear = [], mustKeep = [] } = testCase;
	const redactedText = redactJobText(text, customer, otherCustomers).text;
	return {
		redactedText,
		leaked: mustNotAppear.filter((phrase) => containsPhrase(redactedText, phrase)),
		lost: (testCase.mustStayUnchanged ? [text] : mustKeep).filter((phrase) => !redactedText.includes(phrase)),
		exactDetails: [customer, ...otherCustomers]
			.flatMap((contact) => [contact?.name ?? '', contact?.phone ?? '', contact?.email ?? '', contact?.address ?? ''])
			.filter((detail) => detail && containsPhrase(text, detail))
			// `mustNotAppear` decides a detail that may also name the job: one word, or the "jack post" of Jack Post.
			.filter((detail) => /\P{L}/u.test(detail) && !mustKeep.some((phrase) => containsPhrase(phrase, detail))),
	};
};

const scoreResults = (name: string, results: CaseResult[], getErrors: (result: CaseResult) => string[]): Score[] => {
	const failures = results
		.filter((result) => getErrors(result).length > 0)
		.map((result) => `${JSON.stringify(getErrors(result))} in ${JSON.stringify(result.redactedText)}`);
	return scorePassRate(name, failures, results.length, TARGET_PERCENT);
};

const scoreExactDetails = (results: CaseResult[]): Score[] => {
	const leakedDetails = results.flatMap(({ exactDetails, redactedText }) =>
		exactDetails.filter((detail) => containsPhrase(redactedText, detail)),
	);
	const detailCount = results.flatMap(({ exactDetails }) => exactDetails).length;
	return scorePassRate('Redaction: exact details removed', leakedDetails, detailCount, 100);
};

/** Scores whichever of redaction.jsonl, phone-or-price.jsonl and contacts.jsonl are in `directory`. */
export const scoreRedaction = (directory: string): Score[] => {
	const runFile = (fileName: string): CaseResult[] => readCases<RedactionCase>(directory, fileName).map(runCase);
	const getAllErrors = ({ leaked, lost }: CaseResult): string[] => [...leaked, ...lost];
	const results = runFile('redaction.jsonl');
	return [
		...scoreResults('Redaction: texts with nothing leaked', results, ({ leaked }) => leaked),
		...scoreExactDetails(results),
		...scoreResults('Redaction: texts with the job intact', results, ({ lost }) => lost),
		...scoreResults('Redaction: phones told from prices', runFile('phone-or-price.jsonl'), getAllErrors),
		...scoreResults('Contacts removed', runFile('contacts.jsonl'), getAllErrors),
	];
};
