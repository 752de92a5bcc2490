import { PAGE_MARGIN_POINTS, type Paper, PAPERS } from '@/types/paper';

/** Adds the paper and its margin for Chromium, which reads both from CSS. */
export const withPageRule = (html: string, paper: Paper): string => {
	const { width, height } = PAPERS[paper];
	return `${html}<style>@page { size: ${width}pt ${height}pt; margin: ${PAGE_MARGIN_POINTS}pt; }</style>`;
};
