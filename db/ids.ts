/**
 * Returns a version 7 UUID (RFC 9562): `timestampMs`, followed by the variant and random bits of `randomUuid`.
 * New rows then sort together, so a write changes a few pages of each index however large the database is.
 */
export const createRowId = (timestampMs: number, randomUuid: string): string => {
	const timestampHex = timestampMs.toString(16).padStart(12, '0');
	return `${timestampHex.slice(0, 8)}-${timestampHex.slice(8)}-7${randomUuid.slice(15)}`;
};
