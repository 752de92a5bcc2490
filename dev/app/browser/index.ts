import './inactiveScreens.css';
import { createDevice } from '@/platform/device';
import type { PhoneServices } from '@/platform/phone';
import { pickLogo } from '@/platform/pickLogo';
import { createUseRecorder } from '@/platform/recorder/createUseRecorder';
import type { Pickers } from '@/services/pickers';
import { dropTestSubscription, grantTestSubscription, lapseTestSubscription } from '../billing';
import { standInNotifier, tapNotice } from '../notifier';
import { onQuickAction, tapQuickAction } from '../quickAction';
import { useDevStore } from '../store';
import { DateInput } from './DateInput';
import { browserFiles, browserShareSheet } from './files';
import { FramedPage } from './FramedPage';
import { browserPrinter } from './printer';
import { browserRecordings } from './recordings';
import { openSqliteInOneTab, querySqlite } from './sqlite';

const pickContact: Pickers['pickContact'] = async () => {
	const { nextContact } = useDevStore.getState();
	return typeof nextContact === 'string' ? { ok: false, reason: nextContact } : { ok: true, value: nextContact };
};

/** The real services where they work in a browser, and stand-ins for the rest. */
export const createBrowserServices = (): PhoneServices => {
	// For browser flows and the console.
	Object.assign(window, {
		saysoDev: {
			useDevStore,
			grantTestSubscription,
			lapseTestSubscription,
			dropTestSubscription,
			tapNotice,
			tapQuickAction,
			querySqlite,
		},
	});

	return {
		device: {
			...createDevice(async (url) => window.open(url, '_blank', 'noopener')),
			openSettings: async () => alert('In a browser, permissions are behind the icon beside the address.'),
		},
		files: browserFiles,
		notifier: standInNotifier,
		pickers: { pickLogo, pickContact },
		printer: browserPrinter,
		recordings: browserRecordings,
		shareSheet: browserShareSheet,
		useRecorder: createUseRecorder(browserRecordings),
		views: { PagePreview: FramedPage, Calendar: DateInput },
		openSqlite: openSqliteInOneTab,
		onQuickAction,
	};
};
