import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { BookItem, WireLine } from '@/types/api';
import { readCases } from './cases';

/** A line that a job should give. A right description holds one of the `about` words. */
export interface ExpectedLine extends WireLine {
	about: string[];
}

export interface JobCase {
	id: string;
	text: string;
	priceBook: BookItem[];
	lines: ExpectedLine[];
}

/** The jobs of a folder, each with its price book. */
export const readJobs = (folder: string): JobCase[] => {
	const jobs = readCases<Omit<JobCase, 'priceBook'> & { book: string }>(folder, 'jobs.jsonl');
	if (jobs.length === 0) return [];
	const books: Record<string, BookItem[]> = JSON.parse(readFileSync(join(folder, 'books.json'), 'utf8'));
	return jobs.map(({ book, ...job }) => {
		const priceBook = books[book];
		if (!priceBook) throw new Error(`Job ${job.id} names the price book "${book}", which books.json does not hold.`);
		return { ...job, priceBook };
	});
};
