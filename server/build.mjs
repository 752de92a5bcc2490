import { cp } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';

// One file with its libraries inside, and the migrations beside it: the folder runs on Node alone.
const here = import.meta.dirname;
const folder = resolve(process.argv[2] ?? join(here, 'dist'));

await build({
	entryPoints: [join(here, 'index.ts')],
	outfile: join(folder, 'server.cjs'),
	bundle: true,
	platform: 'node',
	target: 'node20',
	external: ['pg-native'],
	// The root tsconfig.json extends Expo's, which a server-only install does not have.
	absWorkingDir: join(here, '..'),
	tsconfigRaw: { compilerOptions: { strict: true, baseUrl: '.', paths: { '@/*': ['./*'] } } },
});
await cp(join(here, 'db/drizzle'), join(folder, 'drizzle'), { recursive: true });
