import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isAllowed } from '@/dev/server/access';
import { createCloudFolderRoutes } from '@/dev/server/cloudFolder';

let tempDirectory, routes;
beforeEach(() => {
	tempDirectory = mkdtempSync(path.join(tmpdir(), 'sayso-icloud-'));
	routes = createCloudFolderRoutes(path.join(tempDirectory, 'root'));
});
afterEach(() => rmSync(tempDirectory, { recursive: true }));

const putFile = (url, body = 'text') => routes.request(url, { method: 'PUT', body });
const listFiles = async (account) => (await routes.request(`/${account}`)).json();

it('returns the text that was written', async () => {
	await putFile('/dana/a.json', 'Zoë');

	expect(await (await routes.request('/dana/a.json')).text()).toBe('Zoë');
});

it('keeps accounts separate', async () => {
	await putFile('/dana/a.json');

	expect(await listFiles('dana')).toEqual(['a.json']);
	expect(await listFiles('marcus')).toEqual([]);
});

it('deletes a file', async () => {
	await putFile('/dana/a.json');
	await routes.request('/dana/a.json', { method: 'DELETE' });

	expect(await listFiles('dana')).toEqual([]);
});

it.each(['/dana/..%2F..%2Fa.json', '/..%2F/a.json', '/dana/a.txt'])('rejects the invalid path %s', async (url) => {
	expect((await putFile(url)).status).toBe(404);
	expect(readdirSync(tempDirectory)).toEqual([]);
});

it('is open only to loopback peers', () => {
	const url = 'http://localhost/dev/icloud/dana';

	expect(isAllowed({ url, peer: '127.0.0.1' })).toBe(true);
	expect(isAllowed({ url, peer: '192.0.2.7' })).toBe(false);
});
