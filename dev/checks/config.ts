import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { dependencies } from '@/package.json';
import { type Finding, report, ROOT, runExpo, SAMPLE_SETTINGS } from './expo';

/** docs/release.md says what each is for. */
const ANDROID_PERMISSIONS = [
	'android.permission.ACCESS_NETWORK_STATE',
	'android.permission.INTERNET',
	'android.permission.MODIFY_AUDIO_SETTINGS',
	'android.permission.POST_NOTIFICATIONS',
	'android.permission.READ_CONTACTS',
	'android.permission.RECEIVE_BOOT_COMPLETED',
	'android.permission.RECORD_AUDIO',
	'android.permission.VIBRATE',
	'com.android.vending.BILLING',
];
const IOS_PERMISSIONS = [
	'NSContactsUsageDescription',
	'NSMicrophoneUsageDescription',
	'NSPhotoLibraryUsageDescription',
];

interface Introspected extends ExpoConfig {
	_internal: {
		modResults: {
			ios: { infoPlist: InfoPlist; entitlements: Record<string, string | string[]> };
			android: { manifest: AndroidManifest };
		};
	};
}

const missing = (found: string[], wanted: string[]) =>
	[...new Set(wanted)].filter((name) => !found.includes(name)).map((name) => `missing: ${name}`);

const mismatch = (found: string[], wanted: string[]) => [
	...missing(found, wanted),
	...[...new Set(found)].filter((name) => !wanted.includes(name)).map((name) => `unexpected: ${name}`),
];

const differs = (found: unknown, wanted: unknown) => (found === wanted ? [] : [`found ${JSON.stringify(found)}`]);

/** The native build merges in the libraries' own manifests, which introspection does not show. */
const declaredByLibraries = (folders: string[], fileName: string, pattern: RegExp) =>
	Object.keys(dependencies)
		.flatMap((name) => folders.map((folder) => path.join(ROOT, 'node_modules', name, folder)))
		.filter((folder) => existsSync(folder))
		.flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => path.join(folder, String(file))))
		.filter((file) => path.basename(file) === fileName)
		.flatMap((file) => readFileSync(file, 'utf8').match(pattern) ?? []);

const checkIos = ({ ios, _internal }: Introspected): Finding[] => {
	const { infoPlist, entitlements } = _internal.modResults.ios;
	// The dev client takes its own entry out of a release build.
	const reasons = Object.entries(infoPlist).filter(
		([key, reason]) => key.endsWith('UsageDescription') && !String(reason).startsWith('Expo Dev Launcher'),
	);
	const asked = reasons.map(([key]) => key);
	const unexplained = reasons.filter(([, reason]) => !/^Sayso .{20,}\.$/.test(String(reason))).map(([key]) => key);
	const declared = ios?.privacyManifests?.NSPrivacyAccessedAPITypes?.flatMap(
		(api) => api.NSPrivacyAccessedAPITypeReasons,
	);
	const needed = declaredByLibraries(
		['ios', 'React', 'ReactCommon', 'third-party-podspecs'],
		'PrivacyInfo.xcprivacy',
		/(?<=<string>)\w{4}\.\d(?=<)/g,
	);
	const container = entitlements['com.apple.developer.ubiquity-container-identifiers']?.[0];

	return [
		['iOS asks only for the permissions in use', mismatch(asked, IOS_PERMISSIONS)],
		['Each has a reason in our own words', unexplained],
		['iOS has its iCloud container', differs(container, `iCloud.${ios?.bundleIdentifier}`)],
		['iOS has no other entitlement', Object.keys(entitlements).filter((key) => !/icloud|ubiquity/.test(key))],
		['iOS runs nothing in the background', differs(infoPlist.UIBackgroundModes, undefined)],
		["The privacy manifest repeats the libraries' reasons", missing(declared ?? [], needed)],
		['The privacy manifest rules out tracking', differs(ios?.privacyManifests?.NSPrivacyTracking, false)],
	];
};

const checkAndroid = ({ _internal }: Introspected): Finding[] => {
	const { manifest } = _internal.modResults.android.manifest;
	const listed = (manifest['uses-permission'] ?? []).map(({ $ }) => $);
	const blocked = listed.filter((each) => each['tools:node'] === 'remove').map((each) => each['android:name']);
	const asked = [
		...listed.map((each) => each['android:name']),
		...declaredByLibraries(
			['android/src/main'],
			'AndroidManifest.xml',
			/(?<=<uses-permission[^>]*android:name=")[^"]+/g,
		),
	].filter((name) => !blocked.includes(name));
	const application = manifest.application?.[0];

	return [
		['Android asks only for the permissions in use', mismatch(asked, ANDROID_PERMISSIONS)],
		['Android has no background audio service', (application?.service ?? []).map(({ $ }) => $['android:name'])],
		['Android backup is off', differs(application?.$['android:allowBackup'], 'false')],
	];
};

const checkRefusal = async (name: string): Promise<Finding> => {
	const complaint = await runExpo(['config'], { ...SAMPLE_SETTINGS, [name]: '' }).then(
		() => 'It was accepted.',
		(error: Error) => error.message,
	);
	return [`A release build without ${name} is refused by name`, complaint.includes(`Set ${name}`) ? [] : [complaint]];
};

const checkConfig = async () => {
	const config: Introspected = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
	report([
		...checkIos(config),
		...checkAndroid(config),
		['Over-the-air updates are off', differs(config.updates?.enabled, false)],
		['The backend address reaches the app', differs(config.extra?.apiUrl, SAMPLE_SETTINGS.SAYSO_API_URL)],
		...(await Promise.all(Object.keys(SAMPLE_SETTINGS).map(checkRefusal))),
	]);
};

checkConfig();
