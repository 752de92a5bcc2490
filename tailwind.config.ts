import type { Config } from 'tailwindcss';
import { COLUMN_WIDTH, PALETTES } from './context/tokens';

const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 16, 17, 20, 24, 28, 32, 40, 44];

// Only text is in rem, so a browser's text size scales it alone, as a phone's does.
const text = (size: number, line: number): [string, string] => [`${size / 16}rem`, `${line / 16}rem`];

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
		fontSize: {
			'2xs': text(11, 14),
			xs: text(12, 16),
			sm: text(13.5, 19),
			base: text(16, 22),
			lg: text(18, 24),
			xl: text(22, 28),
			'2xl': text(26, 32),
		},
		extend: { maxWidth: { column: `${COLUMN_WIDTH}px`, dialog: '400px' } },
	},
} satisfies Config;
