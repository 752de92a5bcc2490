import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { createCredentials } from '@/platform/credentials';
import { keychain } from '@/platform/keychain';
import type * as Phone from '@/platform/phone';
import { MicrophoneProvider } from '@/platform/recorder/MicrophoneProvider';
import type { Services } from '@/services';
import { createDevApi } from './app/api';
import { localBilling } from './app/billing';
import { createBrowserServices } from './app/browser';
import { createBrowserCloudFolder } from './app/cloudFolder';
import { DeveloperSection } from './app/Developer/DeveloperSection';
import { DEV_SERVER_URL } from './app/serverUrl';
import { useDevStore } from './app/store';

const inBrowser = Platform.OS === 'web';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Some phone libraries complain as a browser loads them.
const loadPhone = (): typeof Phone => require('@/platform/phone');

const phone = inBrowser ? createBrowserServices() : loadPhone().createPhoneServices();
const credentials = createCredentials(inBrowser ? AsyncStorage : keychain, localBilling, phone.device.newId);

const services: Services = {
	...phone,
	api: createDevApi(DEV_SERVER_URL, credentials),
	billing: localBilling,
	SettingsExtra: DeveloperSection,
	cloudFolder: inBrowser ? createBrowserCloudFolder(DEV_SERVER_URL) : null,
};

const Root = () => {
	const ready = useSyncExternalStore(useDevStore.persist.onFinishHydration, useDevStore.persist.hasHydrated);
	return <MicrophoneProvider>{ready && <App services={services} />}</MicrophoneProvider>;
};

registerRootComponent(Root);
