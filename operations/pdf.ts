import { documentHtml, pdfFileName } from '@/templates/pdf';
import type { FullDocument } from '@/types/document';
import { paperOf } from '@/utils/region';
import { currentTier } from './entitlement';
import { logoQuery, profileQuery } from './queries';
import type { Runtime } from './runtime';

/** The preview and the PDF are this same page. Free carries the branding, and Pro the logo. */
export const pageOf = async (runtime: Runtime, document: FullDocument): Promise<string> => {
	const { db, queries } = runtime;
	const { region } = runtime.services.device;
	const branded = currentTier(runtime) === 'free';
	const profile = await queries.fetchQuery(profileQuery(db));
	const logo = branded ? null : await queries.fetchQuery(logoQuery(db));
	return documentHtml({ document, profile, logo, branded, paper: paperOf(region), locale: region.locale });
};

export const sharePdf = async (runtime: Runtime, document: FullDocument): Promise<void> => {
	const { device, printer, shareSheet } = runtime.services;
	const file = await printer.toPdf(await pageOf(runtime, document), paperOf(device.region), pdfFileName(document));
	if (file) await shareSheet.shareFile(file);
};
