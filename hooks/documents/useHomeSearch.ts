import { useEffect, useRef } from 'react';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useToday } from '@/hooks/app/useToday';
import { createDocumentListQuery } from '@/operations/queries';
import { homeStore } from '@/store/home';

/** Returns a function that sets Home's search once its rows have loaded, so that a keystroke renders the list once. */
export const useHomeSearch = (): ((search: string) => Promise<void>) => {
	const { db, queries } = useRuntime();
	const today = useToday();
	const latestSearch = useRef('');

	// Closing the search box clears the search, and discards one that is still loading.
	useEffect(
		() => () => {
			latestSearch.current = '';
			homeStore.setState({ search: '' });
		},
		[],
	);

	return async (search) => {
		latestSearch.current = search;
		const { type, filter } = homeStore.getState();
		await queries.prefetchInfiniteQuery(createDocumentListQuery(db, { type, filter, search }, today));
		if (latestSearch.current === search) homeStore.setState({ search });
	};
};
