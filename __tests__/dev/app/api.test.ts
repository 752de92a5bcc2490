import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDevApi } from '@/dev/app/api';
import { useDevStore } from '@/dev/app/store';

const api = createDevApi('http://dev.test', { installId: async () => 'id', receipt: async () => null });
const sent = jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response('{}'));
const draft = (redactedText) => api.draft({ redactedText, priceBook: [] });

test('calls go to the real backend until the stand-in is chosen', async () => {
	await draft('a');
	useDevStore.setState({ backend: 'stand-in', standInSwitch: 'slow' });
	await draft('b');
	expect(sent.mock.calls.map(([url, { headers }]) => [url, headers['X-Stand-In']])).toEqual([
		['http://dev.test/draft', undefined],
		['http://dev.test/stand-in/draft', 'slow'],
	]);
});

test('the latest twenty uploads are stored as sent', async () => {
	for (let n = 1; n <= 25; n++) await draft(`job ${n}`);
	await api.transcribe(new Blob(['abc'], { type: 'audio/webm' }));
	await api.health();
	const { requests } = JSON.parse(await AsyncStorage.getItem('sayso.dev')).state;
	expect(requests).toHaveLength(20);
	expect(requests.slice(-2)).toEqual([
		{ path: '/draft', body: '{"redactedText":"job 25","priceBook":[]}' },
		{ path: '/transcribe', body: 'audio/webm, 3 bytes' },
	]);
});
