import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { clockStore } from '@/store/clock';
import { settingsStore } from '@/store/settings';
import { useServices } from './useServices';

interface DueNotices {
	on: boolean;
	/** The phone's settings forbid notifications. */
	denied: boolean;
	offered: boolean;
	/** Gives whether they are now on. */
	turn(on: boolean): Promise<boolean>;
}

export const useDueNotices = (): DueNotices => {
	const { notifier } = useServices();
	const { dueNotices, dueNoticesOffered } = useStore(settingsStore);
	// The clock moves on return to the app, which is when the permission may have changed.
	const { now } = useStore(clockStore);
	const permission = useQuery({ queryKey: ['noticePermission', now], queryFn: () => notifier.permission() });
	const denied = permission.data === 'denied';

	return {
		on: dueNotices && !denied,
		denied,
		offered: dueNoticesOffered,
		turn: async (wanted) => {
			const on = wanted && (await notifier.askPermission()) === 'granted';
			await permission.refetch();
			settingsStore.setState({ dueNotices: on, dueNoticesOffered: true });
			return on;
		},
	};
};
