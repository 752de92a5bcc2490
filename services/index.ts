import type { ComponentType } from 'react';
import type { Unsubscribe } from '@/types/basics';
import type { Api } from './api';
import type { Billing } from './billing';
import type { CloudFolder } from './cloudFolder';
import type { Device } from './device';
import type { Files, Printer, ShareSheet } from './files';
import type { Notifier } from './notifier';
import type { Pickers } from './pickers';
import type { Recordings, UseRecorder } from './recorder';
import type { SqlConnection } from './sqlite';
import type { NativeViews } from './views';

/** Everything outside the app's own code. An entry point builds it and hands it to `App`. */
export interface Services {
	api: Api;
	billing: Billing;
	/** Null on a phone that has no iCloud. */
	cloudFolder: CloudFolder | null;
	device: Device;
	files: Files;
	notifier: Notifier;
	pickers: Pickers;
	printer: Printer;
	recordings: Recordings;
	shareSheet: ShareSheet;
	useRecorder: UseRecorder;
	views: NativeViews;
	openSqlite(): Promise<SqlConnection>;
	/** Offers "New job" on the home screen icon, and reports its use, also when it launched the app. */
	onQuickAction(listener: () => void): Unsubscribe;
	/** Shown at the end of Settings. */
	SettingsExtra?: ComponentType;
}
