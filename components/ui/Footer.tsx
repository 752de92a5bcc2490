import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardShown } from '@/hooks/ui/useKeyboardShown';
import { cn, COLUMN } from './cn';

interface FooterProps {
	children: ReactNode;
}

/** Holds the main action: at the bottom, clear of the home bar or the keyboard. */
export const Footer = ({ children }: FooterProps): ReactNode => {
	const { bottom } = useSafeAreaInsets();
	const paddingBottom = useKeyboardShown() ? 8 : Math.max(bottom, 16);
	return (
		<View className={cn(COLUMN, 'gap-2 pt-2.5')} style={{ paddingBottom }}>
			{children}
		</View>
	);
};
