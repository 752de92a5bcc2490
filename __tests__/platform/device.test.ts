import NetInfo from '@react-native-community/netinfo';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { createDevice } from '@/platform/device';
import { fakeAppState } from './fakes/emitter';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageTag: 'en', decimalSeparator: null }]) }));
jest.mock('expo-constants', () => ({
	expoConfig: { version: '1.2.3', extra: { policyLinks: { privacy: 'https://a.test', terms: 'https://b.test' } } },
}));

test("NetInfo's probe is off", () => {
	createDevice();
	expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
	[true, true],
	[null, true],
	[false, false],
])('with isConnected %s, online is %s', async (isConnected, online) => {
	NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });
	expect(await createDevice().isOnline()).toBe(online);
});

test('the region comes from the phone, and the version and links from the build', () => {
	getLocales.mockReturnValueOnce([
		{ languageTag: 'de-AT', regionCode: 'AT', currencyCode: 'EUR', decimalSeparator: ',' },
	]);
	expect(createDevice()).toMatchObject({
		region: { locale: 'de-AT', country: 'AT', currency: 'EUR', decimalSeparator: ',' },
		appVersion: '1.2.3',
		policyLinks: { privacy: 'https://a.test', terms: 'https://b.test' },
	});
	expect(createDevice().region.decimalSeparator).toBe('.');
});

test('each return to the app is reported', () => {
	const moveApp = fakeAppState();
	const listener = jest.fn();
	const leave = createDevice().onForeground(listener);
	['inactive', 'background', 'active'].forEach(moveApp);
	leave();
	moveApp('active');
	expect(listener).toHaveBeenCalledTimes(1);
});

test('a link opens only if it is of a known kind and an app takes it', async () => {
	const { openLink } = createDevice();
	openURL.mockRejectedValueOnce(new Error('No app can make calls.'));
	expect(await openLink('tel:5550100')).toBe(false);
	expect(await openLink('mailto:dana@example.com')).toBe(true);
	expect(await openLink('otherapp://pay')).toBe(false);
	expect(openURL.mock.calls.flat()).toEqual(['tel:5550100', 'mailto:dana@example.com']);
});
