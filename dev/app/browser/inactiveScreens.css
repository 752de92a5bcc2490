/*
 * On a phone, an inactive screen keeps its layout and is not drawn. In a browser the navigators set `display: none` on
 * it, so FlashList measures every row as zero height and renders the whole list.
 */
#root [aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
	content-visibility: hidden;
}
