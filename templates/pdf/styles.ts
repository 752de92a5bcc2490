import { PAGE_MARGIN_POINTS, PAPERS, type Paper } from '@/types/paper';
import type { Markup } from './markup';

export const pixels = (points: number): number => Math.round((points * 96) / 72);

/** Printers add the page margin themselves. On a screen the page has to draw its own. */
export const pageStyles = (paper: Paper): Markup => ({
	html: `
:root { --ink: #22252a; --soft: #565c5c; --navy: #0d3b66; --paper: #f3ede2; --rule: #e0d9cb; color-scheme: only light; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { background: #fff; -webkit-text-size-adjust: 100%; text-size-adjust: 100%; }
body {
	color: var(--ink); overflow-wrap: anywhere;
	font: 13.5px/20px Inter, -apple-system, Roboto, 'Segoe UI', 'Helvetica Neue', 'Noto Sans', Arial, sans-serif;
	font-variant-ligatures: none;
}
@media screen {
	body {
		width: ${pixels(PAPERS[paper].width)}px; min-height: ${pixels(PAPERS[paper].height)}px;
		margin: 0 auto; padding: ${pixels(PAGE_MARGIN_POINTS)}px;
	}
}
h1 { color: var(--navy); font-size: 28px; line-height: 34px; }
h2, .columns { color: var(--soft); font-size: 11px; font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase; }
h2, h3 { break-after: avoid; }
h3 { padding: 10px 10px 0; color: var(--navy); font-size: inherit; }
p { white-space: pre-wrap; }
a { color: #0b57a9; text-decoration: none; }
svg { display: block; width: 100%; height: 100%; }
.soft { color: var(--soft); }
.strong { font-weight: 700; }
.whole { break-inside: avoid; }

.sides { display: flex; gap: 32px; }
.sides > * { flex: 1; min-width: 0; }
.sides > .end { flex: none; max-width: 50%; margin-left: auto; text-align: right; }
header { padding-bottom: 18px; border-bottom: 2px solid var(--navy); }
.sender { display: flex; flex-wrap: wrap; align-content: flex-start; gap: 6px 18px; }
.logo { display: block; max-width: 260px; max-height: 92px; }
.business { padding: 3px 0; color: var(--navy); font-size: 22px; font-weight: 700; line-height: 28px; }
.parties { padding: 20px 0; }
.figure { font-size: 24px; font-weight: 700; line-height: 34px; }
.stamp {
	display: inline-block; margin: 4px 0; padding: 2px 12px; border: 2px solid; border-radius: 6px;
	font-weight: 700; letter-spacing: 0.04em;
}
.paid { color: #02723e; }
.void { color: #c8020c; font-size: 24px; }

.row { display: flex; padding: 7px 10px; border-bottom: 1px solid var(--rule); }
.row > * { flex: none; text-align: right; }
.row > .position { width: var(--position); text-align: left; }
.row > .description { flex: 1; min-width: 0; text-align: left; }
.qty { width: var(--qty); padding-left: 12px; }
.price { width: var(--price); }
.amount { width: var(--amount); }
.columns { background: var(--paper); }

.settlement { display: flex; flex-flow: row-reverse wrap; align-items: flex-end; gap: 0 20px; }
.settlement > section { flex: 1 1 280px; }
.totals { min-width: 320px; padding-top: 14px; }
.sum { display: flex; justify-content: space-between; gap: 24px; padding: 3px 10px; }
.sum > :last-child { white-space: nowrap; }
.final { margin-top: 6px; padding: 8px 10px; background: var(--paper); font-size: 16px; font-weight: 700; }
.final + .sum { margin-top: 6px; }

section { margin-top: 20px; }
.pay {
	display: flex; align-items: center; gap: 10px; padding: 12px 14px;
	border: 1px solid var(--rule); border-radius: 6px; background: #fbfaf6;
}
.pay > :first-child { flex: 1; min-width: 0; }
.code { flex: none; width: 104px; height: 104px; }
.code.dense { width: 168px; height: 168px; }
.signature { width: 280px; height: 90px; margin-bottom: 6px; border-bottom: 1px solid var(--ink); }
.signature path { fill: none; stroke: var(--navy); stroke-width: 5; stroke-linecap: round; stroke-linejoin: round; }
footer { padding-top: 20px; color: var(--soft); font-size: 12px; text-align: center; break-before: avoid; }
`,
});
