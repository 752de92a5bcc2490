import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Parses a JSON Lines file. Returns no cases when `directory` has no such file. */
export const readCases = <Case>(directory: string, fileName: string): Case[] => {
	const path = join(directory, fileName);
	const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n') : [];
	return lines.filter((line) => line.trim()).map((line) => JSON.parse(line));
};
