import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { cn, COLUMN, Icon, Tap, Text } from '@/components/ui';
import { SHADOWS } from '@/context/tokens';

export const TABS = [
	{ name: 'index', label: 'Home', icon: 'home' },
	{ name: 'price-book', label: 'Price book', icon: 'pricetags' },
	{ name: 'customers', label: 'Customers', icon: 'people' },
	{ name: 'income', label: 'Income', icon: 'bar-chart' },
	{ name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

const SPRING = { damping: 12, stiffness: 220, mass: 1 };

interface TabProps {
	tab: (typeof TABS)[number];
	selected: boolean;
	onPress(): void;
}

const Tab = ({ tab: { label, icon }, selected, onPress }: TabProps): ReactNode => {
	const lift = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(selected ? 1.15 : 1, SPRING) }] }));
	const underline = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(selected ? 1 : 0) }] }));
	const tone = selected ? 'ink' : 'idle';

	// Five labels have to share one line, so like the system's tab bar they keep their size.
	return (
		<Tap
			role='tab'
			aria-selected={selected}
			className='grow items-center gap-0.5 rounded-xl pb-1.5 pt-2'
			onPress={onPress}>
			<Animated.View style={lift}>
				<Icon name={selected ? icon : `${icon}-outline`} size={23} tone={tone} />
			</Animated.View>
			<View>
				<Text
					look={selected ? 'label' : 'caption'}
					tone={tone}
					allowFontScaling={false}
					className='text-[11px] leading-[15px]'>
					{label}
				</Text>
				<Animated.View style={underline}>
					<View className='h-0.5 rounded-full bg-ink' />
				</Animated.View>
			</View>
		</Tap>
	);
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactNode => (
	<View className={cn(COLUMN, 'px-2.5')} style={{ paddingBottom: Math.max(insets.bottom, 12) }}>
		<View role='tablist' aria-label='Sayso' style={SHADOWS.floating} className='flex-row rounded-2xl bg-card p-1'>
			{TABS.map((tab) => (
				<Tab
					key={tab.name}
					tab={tab}
					selected={state.routes[state.index]?.name === tab.name}
					onPress={() => navigation.navigate(tab.name)}
				/>
			))}
		</View>
	</View>
);
