import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from './programs';

/** The default executable paths on macOS and Windows, where browsers are not on PATH. */
const listDefaultPaths = (): string[] => {
	const macDirectories = ['/Applications', join(homedir(), 'Applications')];
	const macPaths = macDirectories.flatMap((directory) =>
		['Chromium', 'Google Chrome'].map((name) => join(directory, `${name}.app`, 'Contents', 'MacOS', name)),
	);
	const windowsDirectories = [process.env.LOCALAPPDATA, process.env.PROGRAMFILES];
	const windowsPaths = windowsDirectories.flatMap((directory) =>
		directory ? ['Chromium', 'Google/Chrome'].map((name) => join(directory, name, 'Application', 'chrome.exe')) : [],
	);
	return [...macPaths, ...windowsPaths];
};

/** Returns the path of the installed Chromium or Chrome, or null. `CHROMIUM_PATH` overrides the search. */
export const findChromium = (): string | null => {
	const configuredPath = process.env.CHROMIUM_PATH;
	if (configuredPath) return existsSync(configuredPath) ? configuredPath : null;
	return (
		findProgram('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome') ??
		listDefaultPaths().find(existsSync) ??
		null
	);
};
