import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import {
	PixelRatio,
	Platform,
	Text as NativeText,
	type TextProps as NativeTextProps,
	type TextStyle,
} from 'react-native';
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

const ANDROID_14 = 34;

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

/** Before Android 14, text scales linearly, and `maxFontSizeMultiplier` limits its size but not its line height. */
const getLineHeightLimit = (lineHeight: number, maxScale: number): TextStyle | undefined => {
	if (Platform.OS !== 'android' || Platform.Version >= ANDROID_14) return undefined;
	const fontScale = PixelRatio.getFontScale();
	return fontScale > maxScale ? { lineHeight: (lineHeight * maxScale) / fontScale } : undefined;
};

interface TextProps extends Omit<NativeTextProps, 'style'> {
	look?: keyof typeof LOOKS;
	tone?: Tone;
}

/** A caption is soft unless it is given a tone. */
export const Text = ({ look = 'body', tone, className, ...props }: TextProps): ReactNode => {
	const defaultTone = look === 'caption' ? 'soft' : 'ink';
	const { size, lineHeight, maxSize } = TEXT_SIZES[LOOKS[look].size];
	return (
		<NativeText
			maxFontSizeMultiplier={maxSize / size}
			style={getLineHeightLimit(lineHeight, maxSize / size)}
			className={cn(text({ ...LOOKS[look], tone: tone ?? defaultTone }), className)}
			{...props}
		/>
	);
};
