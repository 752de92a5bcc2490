import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The cases of a file with one on each line. None when the folder has no such file. */
export const readCases = <Case>(folder: string, file: string): Case[] => {
	const path = join(folder, file);
	const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n') : [];
	return lines.filter((line) => line.trim()).map((line) => JSON.parse(line));
};
