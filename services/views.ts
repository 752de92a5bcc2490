import type { ComponentType } from 'react';
import type { CalendarDate } from '@/types/basics';

export interface PagePreviewProps {
	/** A whole page, whose viewport tag gives its width. */
	html: string;
	label: string;
}

export interface CalendarProps {
	label: string;
	value: CalendarDate;
	scheme: 'light' | 'dark';
	accent: string;
	/** `date` is null when the picker is dismissed. The inline iOS calendar calls this on every change. */
	onPick(date: CalendarDate | null): void;
}

/** Views that the system draws. */
export interface NativeViews {
	/** Fills its parent, fits the page to its width, runs no script and follows no link. */
	PagePreview: ComponentType<PagePreviewProps>;
	/** Open for as long as it is mounted: in place on iOS, as a dialog on Android. */
	Calendar: ComponentType<CalendarProps>;
}
