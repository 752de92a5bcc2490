import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '@/context/tokens';
import { usePrompts } from '@/hooks/ui/usePrompts';
import { Text } from './Text';

const SHOWN_MS = 3000;

interface ToastProps {
	message: { text: string };
}

/** Says that something worked, then goes. */
export const Toast = ({ message }: ToastProps): ReactNode => {
	const { top } = useSafeAreaInsets();
	const { toast } = usePrompts();

	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(message.text);
		const timer = setTimeout(() => toast(null), SHOWN_MS);
		return () => clearTimeout(timer);
	}, [message, toast]);

	return (
		<View role='status' className='pointer-events-none absolute inset-x-4 items-center' style={{ top: top + 56 }}>
			<View style={SHADOWS.floating} className='max-w-full rounded-xl bg-ink px-4 py-3'>
				<Text look='strong' tone='page'>
					{message.text}
				</Text>
			</View>
		</View>
	);
};
