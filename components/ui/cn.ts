import { clsx, type ClassValue } from 'clsx';
import { twMerge } from 'tailwind-merge';

export const cn = (...classes: ClassValue[]): string => twMerge(clsx(classes));

/** Keeps content to a readable width on a tablet or in a wide window. */
export const COLUMN = 'w-full max-w-column self-center px-4';
