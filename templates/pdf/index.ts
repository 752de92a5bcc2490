import type { FullDocument } from '@/types/document';
import { PAPERS, type Paper } from '@/types/paper';
import type { ProfileSettings } from '@/types/profile';
import { fitsBesideTotals, howToPay, signatureSection, textSection } from './closing';
import { letterhead, parties, titleOf } from './heading';
import { lineTable } from './lines';
import { markup } from './markup';
import { pageStyles, pixels } from './styles';
import { totalsBlock } from './totals';

export { pdfFileName } from './fileName';

interface PageContent {
	document: FullDocument;
	profile: ProfileSettings;
	/** A `data:` address. */
	logo: string | null;
	branded: boolean;
	paper: Paper;
	locale: string;
}

/** An estimate, invoice or receipt as one self-contained page, for both the printer and the preview. */
export const documentHtml = ({ document, profile, logo, branded, paper, locale }: PageContent): string => {
	const payment = howToPay(document, profile);
	const beside = fitsBesideTotals(profile);
	const totals = markup`<div class="settlement whole">${totalsBlock(document, locale)}${beside && payment}</div>`;

	return markup`<!DOCTYPE html>
<html lang="en">
<head>
	<meta charset="utf-8">
	<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:">
	<meta name="viewport" content="width=${pixels(PAPERS[paper].width)}">
	<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
	<title>${titleOf(document)} ${document.number}</title>
	<style>${pageStyles(paper)}</style>
</head>
<body>
	${letterhead(document, profile, logo)}
	<main>
		${parties(document, locale)}
		${lineTable(document, locale, totals)}
		${!beside && payment}
		${textSection('Notes', document.notes)}
		${textSection('Terms', document.terms)}
		${document.signature && signatureSection(document.signature)}
	</main>
	${branded && markup`<footer>Made with Sayso</footer>`}
</body>
</html>`.html;
};
