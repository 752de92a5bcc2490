import {
	addNotificationResponseReceivedListener,
	AndroidImportance,
	cancelScheduledNotificationAsync,
	clearLastNotificationResponse,
	getAllScheduledNotificationsAsync,
	getLastNotificationResponse,
	getPermissionsAsync,
	type NotificationResponse,
	requestPermissionsAsync,
	SchedulableTriggerInputTypes,
	scheduleNotificationAsync,
	setNotificationChannelAsync,
	setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from '@/services/notifier';
import { onceSuccessful } from './promises';

const CHANNEL_ID = 'due-invoices';

/** A notification's identifier is its invoice's ID, so scheduling again replaces it. */
export const createNotifier = (): Notifier => {
	// With no handler, a notice that falls due while the app is open is dropped.
	setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});

	const ensureChannel = onceSuccessful(async () => {
		if (Platform.OS !== 'android') return;
		await setNotificationChannelAsync(CHANNEL_ID, { name: 'Invoices due', importance: AndroidImportance.DEFAULT });
	});

	let lastTap: string | undefined;

	return {
		permission: async () => {
			// Android reports "denied" before it has ever asked, so the status alone does not tell.
			const { granted, canAskAgain } = await getPermissionsAsync();
			if (granted) return 'granted';
			return canAskAgain ? 'undetermined' : 'denied';
		},

		askPermission: async () => {
			// Android shows its prompt only once a channel exists.
			await ensureChannel();
			const { granted } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
			return granted ? 'granted' : 'denied';
		},

		scheduled: async () =>
			(await getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
				invoiceId: identifier,
				fireAt: Number(content.data?.fireAt),
				title: content.title ?? '',
				body: content.body ?? '',
			})),

		schedule: async ({ invoiceId, fireAt, title, body }) => {
			// iOS rejects a time that has passed.
			if (fireAt <= Date.now()) return cancelScheduledNotificationAsync(invoiceId);
			await ensureChannel();
			await scheduleNotificationAsync({
				identifier: invoiceId,
				// iOS gives a date trigger back as a bare interval, so the time travels in the data too.
				content: { title, body, sound: true, data: { fireAt } },
				trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
			});
		},

		cancel: cancelScheduledNotificationAsync,

		onTap: (listener) => {
			const deliver = (response: NotificationResponse | null) => {
				if (!response) return;
				clearLastNotificationResponse();
				// The tap that launched the app can arrive both ways.
				const { request, date } = response.notification;
				const tap = `${request.identifier} ${date}`;
				if (tap === lastTap) return;
				lastTap = tap;
				listener(request.identifier);
			};
			const subscription = addNotificationResponseReceivedListener(deliver);
			deliver(getLastNotificationResponse());
			return () => subscription.remove();
		},
	};
};
