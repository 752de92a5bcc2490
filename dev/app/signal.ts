import type { Unsubscribe } from '@/types/basics';

interface Signal<Value> {
	listen(listener: (value: Value) => void): Unsubscribe;
	fire(value: Value): void;
}

/** An event that the system would send, for a stand-in to send by hand. */
export const createSignal = <Value = void>(): Signal<Value> => {
	const listeners = new Set<(value: Value) => void>();
	return {
		listen: (listener) => {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		fire: (value) => listeners.forEach((listener) => listener(value)),
	};
};
