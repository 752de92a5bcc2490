import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS } from '@/context/tokens';
import { addBackListener } from './backButton';
import { cn, COLUMN } from './cn';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { Icon } from './Icon';
import { KeyboardFrame } from './KeyboardFrame';
import { Tap } from './Tap';
import { Text } from './Text';

export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

interface ScreenProps {
	title: string;
	/** Null where there is nothing to go back to. */
	onBack?: (() => void) | null;
	/** At the right of the header. */
	action?: ReactNode;
	footer?: ReactNode;
	/** The content fills the screen and does its own scrolling. */
	fixed?: boolean;
	scrollRef?: Ref<ScrollView>;
	children: ReactNode;
}

/** A screen above the tabs: a centred header, its content, and its main action at the bottom. */
export const Screen = ({
	title,
	onBack = goBack,
	action,
	footer,
	fixed,
	scrollRef,
	children,
}: ScreenProps): ReactNode => {
	// `SafeAreaView` has no insets in its first frame on iOS.
	const insets = useSafeAreaInsets();
	// The navigator handles the default. A custom `onBack` returns to an earlier step within this route.
	const handlesBackButton = useIsFocused() && onBack !== null && onBack !== goBack;
	const handleBackButton = useEffectEvent(() => onBack?.());
	useEffect(() => {
		if (handlesBackButton) return addBackListener(() => handleBackButton());
	}, [handlesBackButton]);

	return (
		<KeyboardFrame className='bg-page'>
			<View style={{ paddingTop: insets.top }}>
				<View className={cn(COLUMN, 'min-h-14 flex-row items-center gap-1 px-2')}>
					<View className='min-w-20 grow items-start'>
						{onBack && (
							<Tap className='flex-row items-center gap-0.5 rounded-lg pl-1 pr-2' onPress={onBack}>
								<Icon name='chevron-back' size={22} />
								<Text look='bar'>Back</Text>
							</Tap>
						)}
					</View>
					<Text role='heading' look='bar-title' className='shrink text-center'>
						{title}
					</Text>
					<View className='min-w-20 grow items-end'>{action}</View>
				</View>
			</View>
			{fixed ? (
				<View className='flex-1'>{children}</View>
			) : (
				<FormScrollView ref={scrollRef} contentContainerClassName={cn(COLUMN, 'gap-3 pb-6 pt-1')}>
					{children}
				</FormScrollView>
			)}
			{footer ? (
				<View style={SHADOWS.bar} className='max-h-[60%] bg-page'>
					<ScrollView keyboardShouldPersistTaps='handled' alwaysBounceVertical={false} className='grow-0'>
						<Footer>{footer}</Footer>
					</ScrollView>
					<DoubleTapGuard />
				</View>
			) : (
				<View style={{ height: insets.bottom }} />
			)}
		</KeyboardFrame>
	);
};
