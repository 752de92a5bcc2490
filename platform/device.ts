import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device, Region } from '@/services/device';

/** Users type some of these addresses, and any other scheme could start an app that they never meant. */
const OPENABLE = /^(https?|tel|sms|mailto):/i;

const readRegion = (): Region => {
	const [{ languageTag, regionCode, currencyCode, decimalSeparator }] = getLocales();
	return {
		locale: languageTag,
		country: regionCode,
		currency: currencyCode,
		decimalSeparator: decimalSeparator === ',' ? ',' : '.',
	};
};

export const createDevice = (open: (url: string) => Promise<unknown> = openURL): Device => {
	// Left on, NetInfo's probe calls a Google server every minute.
	NetInfo.configure({ reachabilityShouldRun: () => false });

	return {
		region: readRegion(),
		appVersion: Constants.expoConfig?.version ?? '',
		policyLinks: Constants.expoConfig?.extra?.policyLinks,
		now: () => new Date(),
		newId: randomUUID,
		// `fetch` would answer from a cache that misses changes made while the app was in the background.
		isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
		onForeground: (listener) => {
			const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
			return () => subscription.remove();
		},
		openSettings,
		openLink: async (url) =>
			OPENABLE.test(url) &&
			open(url).then(
				() => true,
				() => false,
			),
	};
};
