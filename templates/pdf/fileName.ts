import type { JobDocument } from '@/types/document';
import { titleOf } from './heading';

/** At four bytes each, this many stay inside every file system's 255. */
const MOST_CHARACTERS = 60;

/** Leaves out what Windows forbids, what has a meaning in a `file:` address, and what cannot be seen. */
const UNSAFE = /[^\p{L}\p{M}\p{N}&'’(),.+_-]+/gu;

/** "Estimate EST-0012 Dana Lee.pdf" */
export const pdfFileName = (document: Pick<JobDocument, 'type' | 'status' | 'number' | 'customerSnapshot'>): string => {
	const words = `${titleOf(document)} ${document.number} ${document.customerSnapshot?.name ?? ''}`;
	const characters = Array.from(words.normalize('NFC').replace(UNSAFE, ' ')).slice(0, MOST_CHARACTERS);
	return `${characters.join('').replace(/[ .,]+$/, '')}.pdf`;
};
