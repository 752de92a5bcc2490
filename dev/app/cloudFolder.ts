import type { CloudFolder } from '@/services/cloudFolder';
import { useDevStore } from './store';

/** The client of the dev server's iCloud stand-in. It is signed out while `cloudAccount` in the dev store is null. */
const createDevCloudFolder = (serverUrl: string): CloudFolder => {
	const sendRequest = async (method: string, path: string, body?: string): Promise<Response> => {
		const account = encodeURIComponent(useDevStore.getState().cloudAccount ?? '');
		const response = await fetch(`${serverUrl}/dev/icloud/${account}${path}`, { method, body });
		if (!response.ok) throw new Error(`${method} ${response.url} returned status ${response.status}.`);
		return response;
	};

	return {
		isAvailable: async () => Boolean(useDevStore.getState().cloudAccount),
		list: async () => (await sendRequest('GET', '')).json(),
		read: async (name) => {
			const response = await sendRequest('GET', `/${name}`);
			return response.status === 204 ? null : response.text();
		},
		write: async (name, text) => {
			await sendRequest('PUT', `/${name}`, text);
		},
		remove: async (name) => {
			await sendRequest('DELETE', `/${name}`);
		},
	};
};

/** Also applies the page's `icloud` query parameter: `?icloud=NAME` signs in and `?icloud=` signs out. */
export const createBrowserCloudFolder = (serverUrl: string): CloudFolder => {
	const account = new URLSearchParams(location.search).get('icloud');
	if (account !== null)
		useDevStore.persist.onFinishHydration(() => useDevStore.setState({ cloudAccount: account || null }));
	return createDevCloudFolder(serverUrl);
};
