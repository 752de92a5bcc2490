import type { ConfigContext, ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

const SETTINGS = {
	SAYSO_API_URL: 'the backend',
	SAYSO_PRIVACY_URL: 'the privacy policy',
	SAYSO_TERMS_URL: 'the terms of use',
};

const isHttps = (address = '') => /^https:\/\/\S+$/.test(address) && URL.canParse(address);

const requireReleaseSettings = () => {
	const missing = Object.entries(SETTINGS).filter(([name]) => !isHttps(process.env[name]));
	if (missing.length === 0) return;
	const steps = missing.map(([name, what]) => `  Set ${name} to the https:// address of ${what}.`);
	throw new Error(['Sayso cannot be built for release yet.', ...steps, 'See docs/release.md.'].join('\n'));
};

/** expo-notifications always asks for push, and Sayso's notifications are all local. */
const withoutPush: ConfigPlugin = (config) =>
	withEntitlementsPlist(config, (entitlements) => {
		delete entitlements.modResults['aps-environment'];
		return entitlements;
	});

/** Adds each build's own settings to app.json. */
export default ({ config }: ConfigContext): ExpoConfig => {
	// Expo sets this whenever it bundles for release.
	if (process.env.NODE_ENV === 'production') requireReleaseSettings();

	return withoutPush({
		...(config as ExpoConfig),
		extra: {
			apiUrl: process.env.SAYSO_API_URL?.replace(/\/+$/, ''),
			policyLinks: { privacy: process.env.SAYSO_PRIVACY_URL, terms: process.env.SAYSO_TERMS_URL },
		},
	});
};
