import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useToday } from '@/hooks/app/useToday';
import { createDocumentListQuery } from '@/operations/queries';
import { INVOICE_FILTERS } from '@/types/document';

/** Longer than the gap between keystrokes, so these queries do not delay a search. */
const PREFETCH_DEBOUNCE_MS = 400;

/** Loads the first page of each invoice filter, so that a chip and its rows change in the same frame. */
export const useFilterPrefetch = (search: string): void => {
	const { db, queries } = useRuntime();
	const today = useToday();
	const isFocused = useIsFocused();

	useEffect(() => {
		if (!isFocused) return;
		const timer = setTimeout(() => {
			for (const filter of INVOICE_FILTERS) {
				void queries.prefetchInfiniteQuery(createDocumentListQuery(db, { type: 'invoice', filter, search }, today));
			}
		}, PREFETCH_DEBOUNCE_MS);
		return () => clearTimeout(timer);
	}, [db, queries, today, isFocused, search]);
};
