import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '@/context/tokens';
import { useKeyboardShown } from '@/hooks/ui/useKeyboardShown';
import { Button, type ButtonProps } from './Button';
import { cn, COLUMN } from './cn';
import { KEYBOARD_SCROLLING, KeyboardFrame } from './KeyboardFrame';
import { Layer } from './Layer';
import { Text } from './Text';

interface TabScreenProps {
	title: string;
	/** At the right of the title. */
	action?: ReactNode;
	/** The floating button. */
	main?: ButtonProps | false;
	/** The content fills the screen and does its own scrolling. */
	fixed?: boolean;
	children: ReactNode;
}

export const TabScreen = ({ title, action, main, fixed, children }: TabScreenProps): ReactNode => {
	const isKeyboardShown = useKeyboardShown();
	return (
		<Layer covered={!useIsFocused()} className='flex-1 bg-page' style={{ paddingTop: useSafeAreaInsets().top + 8 }}>
			<KeyboardFrame>
				<View className={cn(COLUMN, 'min-h-13 flex-row flex-wrap content-center items-center justify-end pr-2')}>
					<Text role='heading' look='display' numberOfLines={2} className='shrink grow basis-40'>
						{title}
					</Text>
					{action}
				</View>
				{fixed ? (
					children
				) : (
					<ScrollView {...KEYBOARD_SCROLLING} contentContainerClassName={cn(COLUMN, 'gap-4 pb-6 pt-1')}>
						{children}
					</ScrollView>
				)}
				{main && !isKeyboardShown && (
					<View className={COLUMN}>
						<Button
							{...main}
							style={SHADOWS.floating}
							className='absolute bottom-3 right-4 min-h-14 rounded-full px-5'
						/>
					</View>
				)}
			</KeyboardFrame>
		</Layer>
	);
};
