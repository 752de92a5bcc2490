import { endOfDay } from 'date-fns/endOfDay';
import { setClock } from '@/store/clock';
import { settingsStore } from '@/store/settings';
import type { Unsubscribe } from '@/types/basics';
import { checkEntitlement } from './entitlement';
import { startMirror } from './mirror/scheduler';
import { reconcileNotices } from './notices';
import type { Runtime } from './runtime';

/** Keeps the day, the plan, the notifications and the mirror current for as long as the app runs. */
export const startUpkeep = (runtime: Runtime): Unsubscribe => {
	const { device, billing } = runtime.services;
	let midnight: ReturnType<typeof setTimeout> | undefined;
	let reconciled = Promise.resolve();

	// One at a time. What a failed run leaves undone, the next one does.
	const reconcile = (): void => {
		reconciled = reconciled.then(() => reconcileNotices(runtime)).catch(() => undefined);
	};

	const catchUp = (): void => {
		const now = device.now();
		setClock(now);
		clearTimeout(midnight);
		midnight = setTimeout(catchUp, endOfDay(now).getTime() + 1 - now.getTime());
		reconcile();
		void checkEntitlement(runtime);
	};

	catchUp();
	const stops = [
		() => clearTimeout(midnight),
		device.onForeground(catchUp),
		startMirror(runtime),
		billing.onReceipt(() => void checkEntitlement(runtime)),
		runtime.db.onChange((tables) => tables.has('documents') && reconcile()),
		settingsStore.subscribe((now, before) => now.dueNotices !== before.dueNotices && reconcile()),
	];
	return () => stops.forEach((stop) => stop());
};
