import { File } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { Printer } from '@/services/files';
import { PAGE_MARGIN_POINTS as MARGIN, type Paper, PAPERS } from '@/types/paper';
import { outboxFile } from './folders';
import { withPageRule } from './pageRule';

/** Each system gets the margin in one form only, so that it is never added twice. */
const pageOptions = (html: string, paper: Paper): FilePrintOptions =>
	Platform.OS === 'ios'
		? { html, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } }
		: // Android would otherwise print at the phone's own text size.
			{ html: withPageRule(html, paper), textZoom: 100 };

export const printer: Printer = {
	toPdf: async (html, paper, fileName) => {
		const printed = await printToFileAsync({ ...PAPERS[paper], ...pageOptions(html, paper) });
		const file = outboxFile(fileName);
		await new File(printed.uri).move(file, { overwrite: true });
		return { uri: file.uri, name: file.name, mimeType: 'application/pdf' };
	},
};
