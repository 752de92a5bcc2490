import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from './programs';

const usualPlaces = (): string[] => {
	const { LOCALAPPDATA, PROGRAMFILES, 'PROGRAMFILES(X86)': PROGRAMFILES_X86 } = process.env;
	const mac = ['/Applications', join(homedir(), 'Applications')].flatMap((folder) =>
		['Chromium', 'Google Chrome'].map((name) => join(folder, `${name}.app`, 'Contents', 'MacOS', name)),
	);
	const windows = [LOCALAPPDATA, PROGRAMFILES, PROGRAMFILES_X86].flatMap((folder) =>
		folder ? ['Chromium', 'Google/Chrome'].map((name) => join(folder, name, 'Application', 'chrome.exe')) : [],
	);
	return [...mac, ...windows];
};

/** The installed Chromium or Chrome. Nothing is ever downloaded. */
export const findChromium = (): string | null => {
	const { CHROMIUM_PATH } = process.env;
	if (CHROMIUM_PATH) return existsSync(CHROMIUM_PATH) ? CHROMIUM_PATH : null;
	return (
		findProgram('chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome') ??
		usualPlaces().find(existsSync) ??
		null
	);
};
