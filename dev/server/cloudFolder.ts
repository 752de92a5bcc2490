import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Hono } from 'hono';
import { atMost } from '@/server/http/body';

const DEFAULT_ROOT_DIRECTORY = path.join(__dirname, '..', '.data', 'icloud');
const MAX_FILE_BYTES = 50 * 1024 * 1024;

// The patterns exclude path separators and `..`, so a request cannot leave the root directory.
const ACCOUNT_ROUTE = '/:account{[\\w-]+}';
const FILE_ROUTE = `${ACCOUNT_ROUTE}/:name{[\\w-]+\\.json}` as const;

/** The stand-in for iCloud: one subdirectory of `rootDirectory` per account. `guardAccess` limits it to loopback. */
export const createCloudFolderRoutes = (rootDirectory = DEFAULT_ROOT_DIRECTORY): Hono => {
	const getFilePath = ({ account, name }: { account: string; name: string }): string =>
		path.join(rootDirectory, account, name);
	const routes = new Hono();

	routes.get(ACCOUNT_ROUTE, async (context) => {
		const directory = path.join(rootDirectory, context.req.param('account'));
		return context.json(existsSync(directory) ? await readdir(directory) : []);
	});
	routes.get(FILE_ROUTE, async (context) => {
		const filePath = getFilePath(context.req.param());
		return existsSync(filePath) ? context.text(await readFile(filePath, 'utf8')) : context.body(null, 204);
	});
	routes.put(FILE_ROUTE, atMost(MAX_FILE_BYTES), async (context) => {
		const filePath = getFilePath(context.req.param());
		await mkdir(path.dirname(filePath), { recursive: true });
		await writeFile(filePath, await context.req.text());
		return context.body(null, 204);
	});
	routes.delete(FILE_ROUTE, async (context) => {
		await rm(getFilePath(context.req.param()), { force: true });
		return context.body(null, 204);
	});
	return routes;
};
