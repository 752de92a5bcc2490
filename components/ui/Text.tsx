import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_SIZES } from '@/context/tokens';
import { cn } from './cn';

const text = cva('', {
	variants: {
		font: { body: 'font-body', strong: 'font-strong', heavy: 'font-heavy' },
		size: {
			xs: 'text-xs',
			sm: 'text-sm',
			base: 'text-base',
			lg: 'text-lg',
			xl: 'text-xl',
			'2xl': 'text-2xl',
			bar: 'text-bar',
			'bar-title': 'text-bar-title',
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

const LOOKS = {
	display: { font: 'heavy', size: '2xl' },
	figure: { font: 'heavy', size: 'xl' },
	title: { font: 'heavy', size: 'lg' },
	strong: { font: 'strong', size: 'base' },
	body: { font: 'body', size: 'base' },
	label: { font: 'strong', size: 'sm' },
	caption: { font: 'body', size: 'sm' },
	badge: { font: 'strong', size: 'xs' },
	bar: { font: 'body', size: 'bar' },
	'bar-action': { font: 'strong', size: 'bar' },
	'bar-title': { font: 'heavy', size: 'bar-title' },
} as const;

interface TextProps extends NativeTextProps {
	look?: keyof typeof LOOKS;
	tone?: Tone;
}

/** A caption is soft unless it is given a tone. */
export const Text = ({ look = 'body', tone, className, ...props }: TextProps): ReactNode => {
	const defaultTone = look === 'caption' ? 'soft' : 'ink';
	const { size, maxSize } = TEXT_SIZES[LOOKS[look].size];
	return (
		<NativeText
			maxFontSizeMultiplier={maxSize / size}
			className={cn(text({ ...LOOKS[look], tone: tone ?? defaultTone }), className)}
			{...props}
		/>
	);
};
