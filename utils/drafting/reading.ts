import type { BookItem } from '@/types/api';
import { readBook, type Book } from './book';
import { readJob } from './job';
import type { Mention } from './job/mention';

interface JobReading {
	book: Book;
	mentions: readonly Mention[];
}

const readingCache = new WeakMap<readonly BookItem[], { signature: string; reading: JobReading }>();

/** Reads `text` against `priceBook`. The last reading of each array is reused, so the guard does not repeat the drafter's. */
export const getJobReading = (text: string, priceBook: readonly BookItem[]): JobReading => {
	const signature = JSON.stringify([text, priceBook]);
	const cached = readingCache.get(priceBook);
	if (cached?.signature === signature) return cached.reading;

	const book = readBook(priceBook);
	const reading = { book, mentions: readJob(text, book) };
	readingCache.set(priceBook, { signature, reading });
	return reading;
};
