import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Client } from 'pg';
import { findProgram } from '@/dev/server/programs';
import { until } from './loopback';

/** Packages keep PostgreSQL's server programs off PATH, in a folder for each version. */
const VERSION_FOLDERS = [
	'/usr/lib/postgresql',
	'/usr',
	'/opt/homebrew/opt',
	'/usr/local/opt',
	'/Applications/Postgres.app/Contents/Versions',
];

const findInitdb = () =>
	findProgram('initdb') ??
	VERSION_FOLDERS.filter(existsSync)
		.flatMap((folder) => readdirSync(folder).map((version) => join(folder, version, 'bin', 'initdb')))
		.findLast(existsSync);

/** PostgreSQL will not run as root. */
const clusterOwner = () => {
	const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']).toString());
	return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
};

const answers = async (url: string) => {
	const client = new Client(url);
	return client.connect().then(
		() => client.end().then(() => true),
		() => false,
	);
};

/** A throwaway PostgreSQL from the installed programs. It listens only on a socket in its own private folder. */
export const startCluster = async () => {
	const initdb = process.platform === 'win32' ? null : findInitdb();
	if (!initdb) {
		throw new Error(
			'These tests need PostgreSQL. Install it, or set TEST_DATABASE_URL to a server whose user may create databases (on Windows, always set it).',
		);
	}
	const folder = mkdtempSync(join(tmpdir(), 'sayso-pg-'));
	const owner = clusterOwner();
	if (owner) chownSync(folder, owner.uid, owner.gid);
	const options = { ...owner, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
	execFileSync(initdb, ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'], options);

	const url = `postgresql://postgres@localhost:5432/postgres?host=${encodeURIComponent(folder)}`;
	let server: ChildProcess | null = null;
	const start = async () => {
		const postgres = join(dirname(realpathSync(initdb)), 'postgres');
		server = spawn(postgres, ['-D', 'data', '-k', folder, '-h', '', '-p', '5432'], { ...options, stdio: 'ignore' });
		await until(() => answers(url));
	};
	const stop = async () => {
		if (server?.kill('SIGINT')) await once(server, 'exit');
	};
	await start();

	return { url, start, stop, remove: () => stop().then(() => rmSync(folder, { recursive: true })) };
};
