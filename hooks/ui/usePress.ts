import { useRef, useState } from 'react';
import { prompt } from '@/store/prompts';

const FAILED = { title: 'Something went wrong', message: 'Your work is safe. Please try again.' };

/** Runs a press one at a time, however fast the taps come, and says so if it fails. */
export const usePress = (onPress: () => unknown): [press: () => void, busy: boolean] => {
	const running = useRef(false);
	const [busy, setBusy] = useState(false);

	const press = async (): Promise<void> => {
		if (running.current) return;
		running.current = true;
		try {
			const work = onPress();
			if (work instanceof Promise) {
				setBusy(true);
				await work;
			}
		} catch {
			void prompt('question', FAILED);
		}
		running.current = false;
		setBusy(false);
	};

	return [() => void press(), busy];
};
