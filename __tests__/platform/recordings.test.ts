import { File, Paths } from 'expo-file-system';
import { recordings } from '@/platform/recordings';

const record = () => {
	const file = new File(Paths.cache, `recording-${Math.random()}.m4a`);
	file.write('audio');
	return file;
};

test('a recording leaves the cache, and is found by a name that holds no folder', async () => {
	const recorded = record();
	const name = await recordings.keep(recorded.uri);
	expect(name).toBe(recorded.name);
	expect(recorded.exists).toBe(false);

	const audio = await recordings.read(name);
	expect(audio.uri.startsWith(Paths.document.uri)).toBe(true);
	expect([audio.type, await audio.text()]).toEqual(['audio/mp4', 'audio']);
});

test('a discarded recording is gone, and discarding it again is no error', async () => {
	const name = await recordings.keep(record().uri);
	await recordings.discard(name);
	await recordings.discard(name);
	expect(await recordings.read(name)).toBeNull();
});
