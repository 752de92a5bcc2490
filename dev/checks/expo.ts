import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { OFFLINE_EXPO } from '../expoEnvironment';

export const ROOT = path.join(__dirname, '../..');

/** Enough for a release bundle to build. Nothing calls these addresses. */
export const SAMPLE_SETTINGS = {
	SAYSO_API_URL: 'https://api.example.com',
	SAYSO_PRIVACY_URL: 'https://example.com/privacy',
	SAYSO_TERMS_URL: 'https://example.com/terms',
};

/** Runs an Expo command on the production app as a release build would, and gives its output. */
export const runExpo = async (args: string[], settings: Record<string, string> = SAMPLE_SETTINGS): Promise<string> => {
	const { stdout } = await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
		cwd: ROOT,
		env: { ...process.env, ...OFFLINE_EXPO, ...settings, NODE_ENV: 'production', EXPO_NO_DOTENV: '1' },
		maxBuffer: Infinity,
	});
	return stdout;
};

/** What should hold, and whatever was found against it. */
export type Finding = [claim: string, against: string[]];

export const report = (findings: Finding[]): void => {
	for (const [claim, against] of findings) {
		console.log([`${against.length ? 'FAIL' : 'ok  '} ${claim}`, ...against].join('\n       '));
		if (against.length) process.exitCode = 1;
	}
};
