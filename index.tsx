import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/App';
import { createApi } from '@/platform/api';
import { createStoreBilling } from '@/platform/billing';
import { createCredentials } from '@/platform/credentials';
import { createICloudFolder } from '@/platform/iCloudFolder';
import { keychain } from '@/platform/keychain';
import { createPhoneServices } from '@/platform/phone';
import { MicrophoneProvider } from '@/platform/recorder/MicrophoneProvider';
import type { Services } from '@/services';

const baseUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
if (!baseUrl) throw new Error('This build has no backend address. Set SAYSO_API_URL: see docs/release.md.');

const phone = createPhoneServices();
const billing = createStoreBilling();

const services: Services = {
	...phone,
	api: createApi({ baseUrl, ...createCredentials(keychain, billing, phone.device.newId) }),
	billing,
	cloudFolder: createICloudFolder(),
};

const Root = () => (
	<MicrophoneProvider>
		<App services={services} />
	</MicrophoneProvider>
);

registerRootComponent(Root);
