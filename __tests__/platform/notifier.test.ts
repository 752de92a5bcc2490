import * as Notifications from 'expo-notifications';
import { createNotifier } from '@/platform/notifier';
import { createEmitter } from './fakes/emitter';
import { androidTest } from './fakes/os';

const mockSystem = { requests: new Map(), taps: createEmitter(), lastTap: null };

jest.mock('expo-notifications', () => ({
	AndroidImportance: { DEFAULT: 5 },
	SchedulableTriggerInputTypes: { DATE: 'date' },
	setNotificationHandler: jest.fn(),
	setNotificationChannelAsync: jest.fn(),
	getPermissionsAsync: jest.fn(),
	requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
	scheduleNotificationAsync: async (request) => mockSystem.requests.set(request.identifier, request),
	cancelScheduledNotificationAsync: async (identifier) => void mockSystem.requests.delete(identifier),
	getAllScheduledNotificationsAsync: async () =>
		[...mockSystem.requests.values()].map(({ identifier, content }) => ({ identifier, content })),
	addNotificationResponseReceivedListener: (listener) => mockSystem.taps.addListener('tap', listener),
	getLastNotificationResponse: () => mockSystem.lastTap,
	clearLastNotificationResponse: () => (mockSystem.lastTap = null),
}));

const noticeIn = (hours, invoiceId = 'a') => ({
	invoiceId,
	fireAt: Date.now() + hours * 3_600_000,
	title: 'INV-0001 is due today',
	body: '$388.80',
});
const tapOn = (identifier, date = 1) => ({ notification: { date, request: { identifier } } });

let notifier;
beforeEach(() => {
	jest.clearAllMocks();
	mockSystem.requests.clear();
	mockSystem.taps.reset();
	notifier = createNotifier();
});

test('notices read back as scheduled, one an invoice', async () => {
	const [moved, other] = [noticeIn(48), noticeIn(1, 'b')];
	for (const notice of [noticeIn(24), moved, other]) await notifier.schedule(notice);
	expect(await notifier.scheduled()).toEqual([moved, other]);
	expect(mockSystem.requests.get('a').trigger).toMatchObject({ type: 'date', date: moved.fireAt });
	await notifier.cancel('a');
	expect(await notifier.scheduled()).toEqual([other]);
});

test('a time that has passed only removes the earlier notice', async () => {
	await notifier.schedule(noticeIn(24));
	await notifier.schedule(noticeIn(-1));
	expect(await notifier.scheduled()).toEqual([]);
});

test.each([
	[{ granted: true, canAskAgain: true }, 'granted'],
	[{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
	[{ granted: false, canAskAgain: false }, 'denied'],
])('permission %j is %s', async (answer, expected) => {
	Notifications.getPermissionsAsync.mockResolvedValue(answer);
	expect(await notifier.permission()).toBe(expected);
});

test("asking gives the user's answer", async () => {
	expect(await notifier.askPermission()).toBe('granted');
	Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
	expect(await notifier.askPermission()).toBe('denied');
});

androidTest('the channel exists before the prompt, and notices use it', async () => {
	await notifier.askPermission();
	await notifier.schedule(noticeIn(1));
	const channel = Notifications.setNotificationChannelAsync.mock;
	expect(channel.invocationCallOrder[0]).toBeLessThan(
		Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
	);
	expect(mockSystem.requests.get('a').trigger.channelId).toBe(channel.calls[0][0]);
});

test('a notice shows while the app is open', async () => {
	const [handler] = Notifications.setNotificationHandler.mock.lastCall;
	expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('the tap that launched the app is reported once, and later taps as they come', () => {
	const listener = jest.fn();
	mockSystem.lastTap = tapOn('a');
	notifier.onTap(listener)();
	const leave = notifier.onTap(listener);
	for (const tap of [tapOn('a'), tapOn('b'), tapOn('b', 2)]) mockSystem.taps.emit('tap', tap);
	leave();
	mockSystem.taps.emit('tap', tapOn('c'));
	expect(listener.mock.calls.flat()).toEqual(['a', 'b', 'b']);
});
