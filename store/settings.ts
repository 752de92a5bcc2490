import { keptStore } from './kept';

export interface DeviceSettings {
	onboarded: boolean;
	appearance: 'system' | 'light' | 'dark';
	dueNotices: boolean;
	dueNoticesOffered: boolean;
	/** The recipients that the user agreed to send text and recordings to. */
	consentedTo: string | null;
}

export const settingsStore = keptStore<DeviceSettings>('settings', {
	onboarded: false,
	appearance: 'system',
	dueNotices: false,
	dueNoticesOffered: false,
	consentedTo: null,
});
