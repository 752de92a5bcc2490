const LOCAL_DIGITS = 7;

/** Saved numbers, as digits, by their last seven. */
export type SavedPhones = ReadonlyMap<string, string>;

export const readPhones = (phones: readonly string[]): SavedPhones => {
	const saved = new Map<string, string>();
	for (const phone of phones) {
		const digits = phone.replace(/(?<=\d ?)(?:x|ext).*|\D/gi, '');
		saved.set(digits.slice(-LOCAL_DIGITS), digits);
	}
	return saved;
};

/** Whether the digits are a saved number, with as much of its area and country code as was said. */
export const isSaved = (digits: string, saved: SavedPhones): boolean =>
	`1${saved.get(digits.slice(-LOCAL_DIGITS)) ?? ''}`.endsWith(digits);
