import { setItems } from 'expo-quick-actions';
import { createQuickAction } from '@/platform/quickAction';
import { createEmitter } from './fakes/emitter';

const mockLauncher = { events: createEmitter(), launchedBy: undefined };

jest.mock('expo-quick-actions', () => ({
	get initial() {
		return mockLauncher.launchedBy;
	},
	setItems: jest.fn(async () => {}),
	addListener: (listener) => mockLauncher.events.addListener('use', listener),
}));

test('"New job" is offered, and its use is reported until the listener leaves', () => {
	const listener = jest.fn();
	const leave = createQuickAction()(listener);
	const [[item]] = setItems.mock.lastCall;
	expect(item.title).toBe('New job');
	expect(listener).not.toHaveBeenCalled();

	mockLauncher.events.emit('use', item);
	leave();
	mockLauncher.events.emit('use', item);
	expect(listener).toHaveBeenCalledTimes(1);
});

test('a launch by it is reported once', () => {
	mockLauncher.launchedBy = { id: 'new-job' };
	const onQuickAction = createQuickAction();
	const listener = jest.fn();
	onQuickAction(listener)();
	onQuickAction(listener)();
	expect(listener).toHaveBeenCalledTimes(1);
});
