import type { Config } from 'tailwindcss';
import { COLUMN_WIDTH, PALETTES, TEXT_SIZES } from './context/tokens';

const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 16, 17, 20, 24, 28, 32, 40, 44];

const isNative = process.env.NATIVEWIND_OS !== undefined && process.env.NATIVEWIND_OS !== 'web';

// Only text is in rem, so a browser's text size scales it alone, as a phone's does. A phone takes the limit from the
// `maxFontSizeMultiplier` prop, which a browser ignores.
const formatTextLength = (points: number, maxScale: number): string =>
	isNative ? `${points / 16}rem` : `min(${points / 16}rem, ${points * maxScale}px)`;

const fontSize = Object.fromEntries(
	Object.entries(TEXT_SIZES).map(([name, { size, lineHeight, maxSize }]): [string, [string, string]] => [
		name,
		[formatTextLength(size, maxSize / size), formatTextLength(lineHeight, maxSize / size)],
	]),
);

export default {
	content: { relative: true, files: ['./App.tsx', './{app,components,context}/**/*.tsx', './dev/app/**/*.tsx'] },
	darkMode: 'class',
	// By default, every element declares some fifty unused variables.
	experimental: { optimizeUniversalDefaults: true },
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no module typings.
	presets: [require('nativewind/preset')],
	theme: {
		colors: {
			transparent: 'transparent',
			...Object.fromEntries(Object.keys(PALETTES.light).map((role) => [role, `var(--${role})`])),
		},
		spacing: { px: '1px', ...Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])) },
		borderRadius: { sm: '4px', md: '10px', lg: '12px', xl: '14px', '2xl': '22px', full: '9999px' },
		fontFamily: { body: 'Inter_400Regular', strong: 'Inter_600SemiBold', heavy: 'Inter_700Bold' },
		fontSize,
		extend: { maxWidth: { column: `${COLUMN_WIDTH}px`, dialog: '400px' } },
	},
} satisfies Config;
