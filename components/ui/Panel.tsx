import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface PanelProps extends ViewProps {
	label: string;
}

const inBrowser = Platform.OS === 'web';

/** The box of a sheet or a dialog. Focus moves into it, and back to what opened it. */
export const Panel = ({ label, ...props }: PanelProps): ReactNode => {
	const panel = useRef<View & HTMLElement>(null);
	const [opener] = useState(() => (inBrowser ? (document.activeElement as HTMLElement | null) : null));

	useEffect(() => {
		if (!panel.current) return;
		if (!inBrowser) AccessibilityInfo.sendAccessibilityEvent(panel.current, 'focus');
		else if (!panel.current.contains(document.activeElement)) panel.current.focus({ preventScroll: true });
		return () => opener?.focus({ preventScroll: true });
	}, [opener]);

	return <View ref={panel} role='dialog' aria-modal aria-label={label} tabIndex={-1} {...props} />;
};
