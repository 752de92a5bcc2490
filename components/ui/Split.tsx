import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from './cn';

/** Places children at the two ends of a line, or one under the other when large text leaves no room. */
export const SPLIT = 'flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0.5';

export const Split = ({ className, ...props }: ViewProps): ReactNode => (
	<View className={cn(SPLIT, className)} {...props} />
);

/** Its children side by side, on as many lines as they need. */
export const Wrap = ({ className, ...props }: ViewProps): ReactNode => (
	<View className={cn('flex-row flex-wrap gap-2', className)} {...props} />
);

/** For the text in a `Split` that gives way to an amount, down to a few words' width. */
export const YIELDS = 'shrink grow basis-[6rem]';
