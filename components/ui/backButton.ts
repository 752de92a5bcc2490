import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` on Android's back button, or on Escape in a browser. Returns the unsubscribe function. */
export const addBackListener = (onBack: () => unknown): (() => void) => {
	if (Platform.OS !== 'web') {
		const listener = BackHandler.addEventListener('hardwareBackPress', () => {
			onBack();
			return true;
		});
		return () => listener.remove();
	}
	const onKey = ({ key }: KeyboardEvent): unknown => key === 'Escape' && onBack();
	document.addEventListener('keyup', onKey);
	return () => document.removeEventListener('keyup', onKey);
};
