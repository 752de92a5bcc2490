/** What a form or an import accepts. The amounts keep every sum exact in a JavaScript number. */
export const LIMITS = {
	nameChars: 200,
	unitChars: 20,
	addressChars: 300,
	aliases: 20,
	longTextChars: 8000,
	priceCents: 999_999_999,
	lineCents: 99_999_999_999,
	qty: 1_000_000,
	linesPerDocument: 500,
	importBytes: 5 * 1024 * 1024,
	recordingSeconds: 180,
};
