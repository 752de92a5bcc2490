import { createPersistedStore } from './persisted';

export interface DeviceSettings {
	onboarded: boolean;
	appearance: 'system' | 'light' | 'dark';
	dueNotices: boolean;
	dueNoticesOffered: boolean;
	/** The recipients that the user agreed to send text and recordings to. */
	consentedTo: string | null;
}

export const settingsStore = createPersistedStore<DeviceSettings>('settings', {
	onboarded: false,
	appearance: 'system',
	dueNotices: false,
	dueNoticesOffered: false,
	consentedTo: null,
});
