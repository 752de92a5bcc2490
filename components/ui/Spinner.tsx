import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/hooks/ui/usePalette';
import { Text, type Tone } from './Text';

interface SpinnerProps {
	tone?: Tone;
}

export const Spinner = ({ tone = 'link' }: SpinnerProps): ReactNode => (
	<ActivityIndicator aria-hidden color={usePalette()[tone]} />
);

interface WaitingProps {
	label?: string;
}

export const Waiting = ({ label = 'Loading…' }: WaitingProps): ReactNode => (
	<View role='status' className='items-center gap-3 py-10'>
		<Spinner />
		<Text look='caption'>{label}</Text>
	</View>
);
