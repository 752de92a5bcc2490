import { addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';
import type { Services } from '@/services';

/** Android's icon is the launcher's own. */
const NEW_JOB = { id: 'new-job', title: 'New job', icon: Platform.OS === 'ios' ? 'symbol:mic.fill' : 'ic_launcher' };

export const createQuickAction = (): Services['onQuickAction'] => {
	let launchUnreported = initial?.id === NEW_JOB.id;

	return (listener) => {
		// Some Android launchers have no shortcuts.
		setItems([NEW_JOB]).catch(() => {});
		const subscription = addListener(({ id }) => id === NEW_JOB.id && listener());
		if (launchUnreported) {
			launchUnreported = false;
			listener();
		}
		return () => subscription.remove();
	};
};
