import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startLoopbackAppStore } from './appStore';
import { createTestDatabase } from './database';
import { MODEL_KEY, startLoopbackModel } from './model';
import { startLoopbackPlay } from './play';

/** All that the production server talks to, on loopback, and the settings that point it there. */
export const startSurroundings = async () => {
	const database = await createTestDatabase();
	const folder = mkdtempSync(join(tmpdir(), 'sayso-server-'));
	const [model, apple, play] = await Promise.all([
		startLoopbackModel(),
		startLoopbackAppStore(folder),
		startLoopbackPlay(folder),
	]);

	const variables: Record<string, string> = {
		HOST: '127.0.0.1',
		PORT: '0',
		DATABASE_URL: database.url,
		HASH_SECRET: 'a secret that only these tests use',
		RATE_LIMIT_PER_MINUTE: 'off',
		MODEL_URL: model.url,
		MODEL_KEY,
		MODEL_NAME: 'loopback-chat',
		MODEL_PROVIDER: 'openai',
		MODEL_RECIPIENT: 'Loopback Models',
		SPEECH_URL: model.url,
		SPEECH_KEY: MODEL_KEY,
		SPEECH_MODEL: 'loopback-speech',
		SPEECH_PROVIDER: 'self-hosted',
		SPEECH_RECIPIENT: 'Loopback Speech',
		...apple.variables,
		...play.variables,
	};

	const stop = async () => {
		await Promise.all([model.stop(), apple.stop(), play.stop(), database.remove()]);
		rmSync(folder, { recursive: true });
	};
	return { folder, database, model, apple, play, variables, stop };
};

export type Surroundings = Awaited<ReturnType<typeof startSurroundings>>;
