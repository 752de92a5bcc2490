import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { usePress } from '@/hooks/ui/usePress';
import { cn } from './cn';

export interface TapProps extends Omit<PressableProps, 'onPress' | 'children'> {
	onPress(): unknown;
	/** As a function it is told whether the press is still at work. */
	children: ReactNode | ((busy: boolean) => ReactNode);
}

/** The base of everything that can be tapped: large enough for a thumb, and it shows the press. */
export const Tap = ({ onPress, className, children, ...props }: TapProps): ReactNode => {
	const [press, busy] = usePress(onPress);
	return (
		<Pressable
			role='button'
			onPress={press}
			className={cn('min-h-12 min-w-12 active:bg-pressed', className)}
			{...props}>
			{typeof children === 'function' ? children(busy) : children}
		</Pressable>
	);
};
