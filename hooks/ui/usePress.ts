import { useRef, useState } from 'react';
import { prompt } from '@/store/prompts';

const FAILED = { title: 'Something went wrong', message: 'Your work is safe. Please try again.' };

/** Work that ends sooner shows no spinner, which would only flicker. */
const BUSY_DELAY_MS = 200;

/** Ignores presses while the previous one is running, and shows a dialog if `onPress` fails. */
export const usePress = (onPress: () => unknown): [press: () => void, isBusy: boolean] => {
	const isRunning = useRef(false);
	const [isBusy, setIsBusy] = useState(false);

	const handlePress = async (): Promise<void> => {
		if (isRunning.current) return;
		isRunning.current = true;
		const busyTimer = setTimeout(() => setIsBusy(true), BUSY_DELAY_MS);
		try {
			const result = onPress();
			if (result instanceof Promise) await result;
		} catch {
			void prompt('question', FAILED);
		}
		clearTimeout(busyTimer);
		isRunning.current = false;
		setIsBusy(false);
	};

	return [() => void handlePress(), isBusy];
};
