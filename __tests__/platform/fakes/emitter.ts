import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';

export const createEmitter = () => {
	const events = new EventEmitter();
	return {
		emit: (name, payload) => void events.emit(name, payload),
		count: (name) => events.listenerCount(name),
		reset: () => events.removeAllListeners(),
		addListener: (name, listener) => {
			events.on(name, listener);
			return { remove: () => events.off(name, listener) };
		},
	};
};

/** Gives a function that moves the app to a state. */
export const fakeAppState = () => {
	const events = createEmitter();
	jest.spyOn(AppState, 'addEventListener').mockImplementation(events.addListener);
	return (state) => events.emit('change', state);
};
