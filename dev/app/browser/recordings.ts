import type { Recordings } from '@/services/recorder';

const openShelf = () => caches.open('sayso.recordings');
const keyOf = (name: string) => `/recordings/${name}`;

/** The recorder's `blob:` address dies with the page, so the audio moves to the browser's cache storage. */
export const browserRecordings: Recordings = {
	keep: async (uri) => {
		const name = crypto.randomUUID();
		const audio = await (await fetch(uri)).blob();
		await (await openShelf()).put(keyOf(name), new Response(audio));
		URL.revokeObjectURL(uri);
		return name;
	},
	read: async (name) => (await (await openShelf()).match(keyOf(name)))?.blob() ?? null,
	discard: async (name) => void (await (await openShelf()).delete(keyOf(name))),
};
