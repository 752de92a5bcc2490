import { create } from 'zustand';
import type { DocumentType, InvoiceFilter } from '@/types/document';

export interface HomeState {
	/** Follows the document that was open last, so that going back finds it. */
	type: DocumentType;
	filter: InvoiceFilter;
	isSearching: boolean;
	search: string;
}

/** Each part of Home subscribes to its own fields, so a keystroke or a filter does not re-render the whole screen. */
export const homeStore = create<HomeState>(() => ({ type: 'estimate', filter: 'all', isSearching: false, search: '' }));
