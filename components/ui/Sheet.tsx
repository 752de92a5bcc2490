import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { KeyboardFrame } from './KeyboardFrame';
import { Overlay } from './Overlay';
import { Panel } from './Panel';
import { Text } from './Text';

/** How far a sheet rises as it opens, and how far a drag must take it down to close it. */
const TRAVEL = 80;
const SETTLE = { duration: 160 };

export interface SheetProps {
	title: string;
	onClose(): unknown;
	isHidden?: boolean;
	footer?: ReactNode;
	children: ReactNode;
}

const SheetBody = ({ title, onClose, footer, children }: SheetProps): ReactNode => {
	const { top } = useSafeAreaInsets();
	const drop = useSharedValue(TRAVEL);
	const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
	useEffect(() => drop.set(withTiming(0, SETTLE)), [drop]);

	const drag = Gesture.Pan()
		.runOnJS(true)
		.onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
		.onEnd(({ translationY }) => {
			drop.set(withTiming(0, SETTLE));
			if (translationY > TRAVEL) onClose();
		});

	return (
		<KeyboardFrame className='w-full max-w-column justify-end self-center'>
			<Animated.View style={[{ flexShrink: 1, marginTop: top + 16 }, slide]}>
				<Panel label={title} onAccessibilityEscape={onClose} className='shrink rounded-t-2xl bg-page'>
					<View className='flex-row items-center pl-4 pr-1 pt-2'>
						<GestureDetector gesture={drag}>
							<View collapsable={false} className='min-h-12 flex-1 justify-center'>
								<Text role='heading' look='title'>
									{title}
								</Text>
							</View>
						</GestureDetector>
						<IconButton icon='close' label='Close' onPress={onClose} />
					</View>
					<FormScrollView className='grow-0' contentContainerClassName='gap-3 px-4 py-1'>
						{children}
					</FormScrollView>
					<Footer>{footer}</Footer>
				</Panel>
			</Animated.View>
		</KeyboardFrame>
	);
};

/** A bottom sheet, open for as long as it is mounted. */
export const Sheet = (props: SheetProps): ReactNode => (
	<Overlay onClose={props.onClose} isHidden={props.isHidden}>
		<SheetBody {...props} />
	</Overlay>
);
