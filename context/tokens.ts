const light = {
	page: '#F3EDE2',
	card: '#EDE4D4',
	field: '#EADDC7',
	ink: '#663C1A',
	soft: '#855836',
	link: '#0B57A9',
	fill: '#0B57A9',
	'on-fill': '#F3EDE2',
	danger: '#C8020C',
	success: '#02723E',
	warning: '#7C5E01',
	outline: '#927A64',
	idle: '#4F4A3E',
	flag: '#E9C46A',
	'on-flag': '#663C1A',
	rule: '#DCCDB4',
	pressed: '#E2D3B9',
	knob: '#FFFFFF',
	scrim: '#00000080',
};

export type Role = keyof typeof light;
export type Palette = Record<Role, string>;

const dark: Palette = {
	page: '#0D3B66',
	card: '#2F5176',
	field: '#2F5176',
	ink: '#F3EDE2',
	soft: '#B7C2C7',
	link: '#5FCCFF',
	fill: '#43B3E5',
	'on-fill': '#0D3B66',
	danger: '#FFAB9F',
	success: '#66D690',
	warning: '#E9C46A',
	outline: '#8D9EB6',
	idle: '#B7C2C7',
	flag: '#E9C46A',
	'on-flag': '#0D3B66',
	rule: '#48678A',
	pressed: '#20466E',
	knob: '#FFFFFF',
	scrim: '#00000080',
};

/** Every colour in the app. Each role is also a class: `bg-page`, `text-ink`, `border-outline`. */
export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/**
 * Type sizes in points. The phone's text size setting scales each up to its `maxSize`: body text doubles, while
 * headings and header bars grow less, as the system's own do.
 */
export const TEXT_SIZES = {
	xs: { size: 12, lineHeight: 16, maxSize: 24 },
	sm: { size: 13.5, lineHeight: 19, maxSize: 27 },
	base: { size: 16, lineHeight: 22, maxSize: 32 },
	lg: { size: 18, lineHeight: 24, maxSize: 33 },
	xl: { size: 22, lineHeight: 28, maxSize: 33 },
	'2xl': { size: 26, lineHeight: 32, maxSize: 33 },
	bar: { size: 16, lineHeight: 22, maxSize: 22 },
	'bar-title': { size: 18, lineHeight: 24, maxSize: 25 },
};

/** The maximum content width in points, which keeps text readable on a tablet. */
export const COLUMN_WIDTH = 640;

export const SHADOWS = {
	card: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.14)' },
	floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.24)' },
	bar: { boxShadow: '0 -2px 6px rgba(0, 0, 0, 0.08)' },
};
