import { randomUUID } from 'node:crypto';
import { TZDate } from '@date-fns/tz';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getResponse } from 'msw';
import { localBilling } from '@/dev/app/billing';
import { standInNotifier } from '@/dev/app/notifier';
import { onQuickAction } from '@/dev/app/quickAction';
import { createSignal } from '@/dev/app/signal';
import { useDevStore } from '@/dev/app/store';
import { nodeSqlite } from '@/dev/nodeSqlite';
import { startRuntime } from '@/operations/runtime';
import { createApi } from '@/platform/api';
import { captureStore } from '@/store/capture';
import { homeStore } from '@/store/home';
import { promptStore } from '@/store/prompts';
import { settingsStore } from '@/store/settings';
import { usageStore } from '@/store/usage';
import { handlersFor, resetStandIn } from '@/test/msw/handlers';

/** Answers a request with the msw handlers, under the switch that the dev store selects. */
const sendToStandIn = async (url, init) => {
	const response = await getResponse(handlersFor(useDevStore.getState().standInSwitch), new Request(url, init));
	if (response.type === 'error') throw new TypeError('Network request failed');
	return response;
};

export const resetAppState = async () => {
	for (const store of [useDevStore, settingsStore, usageStore, captureStore, promptStore, homeStore]) {
		store.setState(store.getInitialState(), true);
	}
	await AsyncStorage.clear();
	resetStandIn();
};

/** Builds services over in-memory SQLite, the msw handlers and the dev stand-ins. `environment` controls the device. */
export const createTestServices = (overrides = {}) => {
	const environment = { now: '2027-01-07T15:00:00Z', timeZone: 'America/Chicago', isOnline: true };
	const foreground = createSignal();
	const connection = nodeSqlite();
	const installId = randomUUID();
	const services = {
		api: createApi({
			baseUrl: 'http://localhost',
			installId: async () => installId,
			receipt: localBilling.currentReceipt,
			send: sendToStandIn,
		}),
		billing: localBilling,
		cloudFolder: null,
		notifier: standInNotifier,
		device: {
			region: { locale: 'en-US', country: 'US', currency: 'USD', decimalSeparator: '.' },
			appVersion: '1.0.0',
			policyLinks: { privacy: 'https://example.com/privacy', terms: 'https://example.com/terms' },
			now: () => new TZDate(environment.now, environment.timeZone),
			newId: randomUUID,
			isOnline: async () => environment.isOnline,
			onForeground: foreground.listen,
		},
		openSqlite: async () => connection,
		onQuickAction,
		...overrides,
	};
	return { services, environment, enterForeground: foreground.fire };
};

export const createTestRuntime = async () => {
	await resetAppState();
	const { services, ...controls } = createTestServices();
	const { value: runtime } = await startRuntime(services);
	return { ...runtime, ...controls };
};

/** Polls until `assertion` stops throwing, for work that runs in the background. */
export const waitUntil = async (assertion, timeoutMs = 10_000) => {
	const deadline = Date.now() + timeoutMs;
	for (;;) {
		try {
			return await assertion();
		} catch (error) {
			if (Date.now() > deadline) throw error;
			await new Promise((resolve) => setTimeout(resolve, 5));
		}
	}
};
