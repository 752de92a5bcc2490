import { str as crc32 } from 'crc-32';
import { z } from 'zod';
import type { Outcome } from '@/types/basics';
import type { FileFault } from '@/types/mirror';

const FORMAT_VERSION = 1;

const checksumOf = (json: string): string => (crc32(json) >>> 0).toString(16).padStart(8, '0');

/** A JSON file that says what it is, and shows any damage to its data. */
export const seal = (format: string, data: unknown): string => {
	const json = JSON.stringify(data);
	return `{"format":"${format}","version":${FORMAT_VERSION},"crc32":"${checksumOf(json)}","data":${json}}`;
};

/** `read` throws on data that it does not accept. */
export const unseal = <Value>(
	format: string,
	text: string,
	read: (data: unknown) => Value,
): Outcome<Value, FileFault> => {
	try {
		const file = z.looseObject({ format: z.literal(format), version: z.number().positive() }).parse(JSON.parse(text));
		if (file.version > FORMAT_VERSION) return { ok: false, reason: 'newer_version' };
		if (file.crc32 !== checksumOf(JSON.stringify(file.data))) return { ok: false, reason: 'damaged' };
		return { ok: true, value: read(file.data) };
	} catch {
		return { ok: false, reason: 'damaged' };
	}
};
