import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader announce `message` when it changes. iOS does not support `aria-live`. */
export const useAnnouncement = (message: string | undefined): void => {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibility(message);
	}, [message]);
};
