import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { cn } from '../cn';
import { Text } from '../Text';

export const fieldBox = cva('min-h-12 flex-row items-center gap-1.5 rounded-md border bg-field px-3', {
	variants: { state: { idle: 'border-outline', focused: 'border-link', wrong: 'border-danger' } },
	defaultVariants: { state: 'idle' },
});

export interface LabelledProps {
	label: string;
	/** A heading or a placeholder already shows what the field is for. */
	hideLabel?: boolean;
	hint?: string;
	error?: string;
	className?: string;
}

/** A field with its label above, and its error or hint below. */
export const Labelled = ({
	label,
	hideLabel,
	hint,
	error,
	className,
	children,
}: LabelledProps & { children: ReactNode }): ReactNode => {
	useAnnouncement(error && `${label}: ${error}`);
	return (
		<View className={cn('max-w-full gap-1', className)}>
			{!hideLabel && (
				<Text aria-hidden look='caption'>
					{label}
				</Text>
			)}
			{children}
			{error ? (
				<Text role='alert' look='label' tone='danger'>
					{error}
				</Text>
			) : (
				!!hint && <Text look='caption'>{hint}</Text>
			)}
		</View>
	);
};
