import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';
import { TEXT_SIZES } from '@/context/tokens';

const twMerge = extendTailwindMerge({
	extend: {
		classGroups: { 'font-size': [{ text: Object.keys(TEXT_SIZES) }], 'max-w': [{ 'max-w': ['column', 'dialog'] }] },
	},
});

export const cn = (...classes: ClassValue[]): string => twMerge(clsx(classes));

/** Keeps content to a readable width on a tablet or in a wide window. */
export const COLUMN = 'w-full max-w-column self-center px-4';
