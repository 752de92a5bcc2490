import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from './cn';

const text = cva('', {
	variants: {
		look: {
			display: 'font-heavy text-2xl',
			figure: 'font-heavy text-xl',
			title: 'font-heavy text-lg',
			strong: 'font-strong text-base',
			body: 'font-body text-base',
			label: 'font-strong text-sm',
			caption: 'font-body text-sm',
			badge: 'font-strong text-xs',
		},
		tone: {
			ink: 'text-ink',
			soft: 'text-soft',
			link: 'text-link',
			danger: 'text-danger',
			success: 'text-success',
			warning: 'text-warning',
			idle: 'text-idle',
			page: 'text-page',
			'on-fill': 'text-on-fill',
			'on-flag': 'text-on-flag',
		},
	},
});

export type Tone = NonNullable<VariantProps<typeof text>['tone']>;

interface TextProps extends NativeTextProps, VariantProps<typeof text> {}

/** A caption is soft unless it is given a tone. */
export const Text = ({ look = 'body', tone, className, ...props }: TextProps): ReactNode => {
	const defaultTone = look === 'caption' ? 'soft' : 'ink';
	return (
		<NativeText
			maxFontSizeMultiplier={2}
			className={cn(text({ look, tone: tone ?? defaultTone }), className)}
			{...props}
		/>
	);
};
