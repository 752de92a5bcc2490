import { createApi, type Send } from '@/platform/api';
import type { Credentials } from '@/platform/credentials';
import type { Api } from '@/services/api';
import { STAND_IN_HEADER } from '@/test/msw/switches';
import { addToLog, useDevStore } from './store';

/** The real client, with each upload recorded and sent to the backend that the dev store names. */
export const createDevApi = (serverUrl: string, credentials: Credentials): Api => {
	const send: Send = (url, request) => {
		const path = url.slice(serverUrl.length);
		const { body, headers } = request;
		if (body)
			addToLog('requests', { path, body: typeof body === 'string' ? body : `${body.type}, ${body.size} bytes` });

		const { backend, standInSwitch } = useDevStore.getState();
		if (backend === 'real') return fetch(url, request);
		return fetch(`${serverUrl}/stand-in${path}`, {
			...request,
			headers: { ...headers, [STAND_IN_HEADER]: standInSwitch },
		});
	};
	return createApi({ baseUrl: serverUrl, ...credentials, send });
};
