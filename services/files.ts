import type { Outcome } from '@/types/basics';
import type { Paper } from '@/types/paper';

export interface LocalFile {
	uri: string;
	name: string;
	mimeType: string;
}

export interface Files {
	/** Writes a file that is about to be shared. The system may clear it later. */
	saveText(name: string, mimeType: string, text: string): Promise<LocalFile>;
	/** Lets the user pick a file and reads it as UTF-8. Bytes that are not UTF-8 come back as U+FFFD. */
	pickText(maxBytes: number): Promise<Outcome<string, 'cancelled' | 'too_large'>>;
	/** Saves a logo, given as a `data:` address, and gives the address to show it from. */
	saveLogo(logo: string): Promise<string>;
}

export interface Printer {
	/** Null when the system's print dialog took over, so that there is no file to share. */
	toPdf(html: string, paper: Paper, fileName: string): Promise<LocalFile | null>;
}

export interface ShareSheet {
	/** The system does not say whether anything was sent. */
	shareFile(file: LocalFile): Promise<void>;
	/** Android does not report whether the text was shared, so there the result is always `unknown`. */
	shareText(text: string): Promise<'shared' | 'dismissed' | 'unknown'>;
	copyText(text: string): Promise<void>;
}
