import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { usePrompts } from './usePrompts';

/** Asks before any way back, be it the button, a swipe or Android's key, would lose what was entered. */
export const useLeaveGuard = (unsaved: boolean, message?: string): void => {
	const navigation = useNavigation();
	const { askToDiscard } = usePrompts();
	usePreventRemove(unsaved, async ({ data }) => {
		if (await askToDiscard(message)) navigation.dispatch(data.action);
	});
};
