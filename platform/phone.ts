import type { Services } from '@/services';
import { createDevice } from './device';
import { files } from './files';
import { createNotifier } from './notifier';
import { pickContact } from './pickContact';
import { pickLogo } from './pickLogo';
import { printer } from './printer';
import { createQuickAction } from './quickAction';
import { createUseRecorder } from './recorder/createUseRecorder';
import { recordings } from './recordings';
import { shareSheet } from './shareSheet';
import { openSqlite } from './sqlite';
import { Calendar } from './views/Calendar';
import { PagePreview } from './views/PagePreview';

/** What the phone gives by itself, with no backend, store or iCloud. */
export type PhoneServices = Omit<Services, 'api' | 'billing' | 'cloudFolder' | 'SettingsExtra'>;

export const createPhoneServices = (): PhoneServices => ({
	device: createDevice(),
	files,
	notifier: createNotifier(),
	pickers: { pickLogo, pickContact },
	printer,
	recordings,
	shareSheet,
	useRecorder: createUseRecorder(recordings),
	views: { PagePreview, Calendar },
	openSqlite,
	onQuickAction: createQuickAction(),
});
