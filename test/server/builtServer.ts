import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, join } from 'node:path';
import { until } from './loopback';

/** Builds the production server into a folder, and gives the file to run. */
export const buildServer = (folder: string) => {
	execFileSync(process.execPath, [join(__dirname, '../../server/build.mjs'), folder]);
	return join(folder, 'server.cjs');
};

/** Runs a built server with these variables and no others, until it logs its port or exits. */
export const runServer = async (file: string, variables: Record<string, string>) => {
	const child = spawn(process.execPath, [file], { cwd: dirname(file), env: variables as NodeJS.ProcessEnv });
	const state = { output: '', ended: false };
	for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (state.output += chunk));
	const exitCode = once(child, 'close').then(([code]) => {
		state.ended = true;
		return code as number | null;
	});
	const port = () => /"port":(\d+)/.exec(state.output)?.[1];
	await until(() => port() || state.ended);

	const end = (signal: NodeJS.Signals) => {
		child.kill(signal);
		return exitCode;
	};
	return Object.assign(state, { url: `http://127.0.0.1:${port()}`, pid: child.pid!, exitCode, end });
};
