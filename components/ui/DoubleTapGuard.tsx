import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Blocks touches on its parent for a moment after it mounts or its `key` changes, so that the second tap of a double
 * tap cannot press a control that has just appeared under the finger. It must be the last child.
 */
export const DoubleTapGuard = (): ReactNode => {
	const [isBlocking, setIsBlocking] = useState(true);

	useEffect(() => {
		const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
		return () => clearTimeout(timer);
	}, []);

	return isBlocking && <View collapsable={false} className='absolute inset-0' />;
};
