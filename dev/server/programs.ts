import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The path of the first of these programs that is on PATH. */
export const findProgram = (...names: string[]): string | null => {
	const folders = (process.env.PATH ?? '').split(delimiter).filter(Boolean);
	const ending = process.platform === 'win32' ? '.exe' : '';
	return names.flatMap((name) => folders.map((folder) => join(folder, name + ending))).find(existsSync) ?? null;
};
