import type { Notifier } from '@/services/notifier';
import { createSignal } from './signal';
import { useDevStore } from './store';

const tapped = createSignal<string>();

const noticesWithout = (invoiceId: string) =>
	useDevStore.getState().notices.filter((notice) => notice.invoiceId !== invoiceId);

/** Keeps the schedule in the dev store. Nothing fires by itself. */
export const standInNotifier: Notifier = {
	permission: async () => useDevStore.getState().noticePermission,
	askPermission: async () => {
		const noticePermission = useDevStore.getState().noticePermission === 'denied' ? 'denied' : 'granted';
		useDevStore.setState({ noticePermission });
		return noticePermission;
	},
	scheduled: async () => useDevStore.getState().notices,
	schedule: async (notice) => void useDevStore.setState({ notices: [...noticesWithout(notice.invoiceId), notice] }),
	cancel: async (invoiceId) => void useDevStore.setState({ notices: noticesWithout(invoiceId) }),
	onTap: tapped.listen,
};

/** Acts as a tap on the invoice's notification. */
export const tapNotice: (invoiceId: string) => void = tapped.fire;
