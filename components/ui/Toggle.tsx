import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { cn } from './cn';
import { Tap } from './Tap';
import { Text } from './Text';

const KNOB_TRAVEL = 20;

interface ToggleProps {
	label: string;
	hint?: string;
	value: boolean;
	onChange(value: boolean): unknown;
}

export const Toggle = ({ label, hint, value, onChange }: ToggleProps): ReactNode => {
	const knob = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(value ? KNOB_TRAVEL : 0, { duration: 140 }) }],
	}));
	return (
		<Tap
			role='switch'
			aria-checked={value}
			className='flex-row items-center gap-3 rounded-md py-1'
			onPress={() => onChange(!value)}>
			<View className='flex-1'>
				<Text look='strong'>{label}</Text>
				{!!hint && <Text look='caption'>{hint}</Text>}
			</View>
			<View className={cn('h-8 w-13 rounded-full p-0.5', value ? 'bg-success' : 'bg-outline')}>
				<Animated.View style={[{ alignSelf: 'flex-start' }, knob]}>
					<View className='h-7 w-7 rounded-full bg-knob' />
				</Animated.View>
			</View>
		</Tap>
	);
};
