import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useKeyboardShown } from '@/hooks/ui/useKeyboardShown';
import { Button } from './Button';

/** A tap reaches a button with the keyboard open. In a browser, closing it on a drag would blur a field at any scroll. */
export const KEYBOARD_SCROLLING = {
	keyboardShouldPersistTaps: 'handled',
	keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} satisfies ScrollViewProps;

/** In a browser, a scroll view without focusable content must itself take focus to be scrolled by keyboard. */
export const FOCUSABLE_SCROLL_VIEW: ScrollViewProps = Platform.OS === 'web' ? { tabIndex: 0 } : {};

interface KeyboardFrameProps {
	className?: string;
	children: ReactNode;
}

/** Keeps its content above the keyboard. iOS's number pad has no key that closes it, so it gets a Done button. */
export const KeyboardFrame = ({ className, children }: KeyboardFrameProps): ReactNode => {
	const keyboardShown = useKeyboardShown();
	return (
		<KeyboardAvoidingView behavior='padding' style={styles.through}>
			<View style={styles.through} className={className}>
				{children}
			</View>
			{keyboardShown && Platform.OS === 'ios' && (
				<View className='items-end bg-card px-2'>
					<Button variant='link' label='Done' onPress={Keyboard.dismiss} />
				</View>
			)}
		</KeyboardAvoidingView>
	);
};

// A tap beside a sheet has to reach the scrim beneath this frame.
const styles = StyleSheet.create({ through: { flex: 1, pointerEvents: 'box-none' } });
