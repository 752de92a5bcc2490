import type { ReactNode } from 'react';
import { DocumentList } from '@/components/Documents/DocumentList';
import { IconButton, LIST_SEARCH_BOX, SearchBox, TabScreen } from '@/components/ui';
import { useNewJob } from '@/hooks/capture/useNewJob';
import { useFilterPrefetch } from '@/hooks/documents/useFilterPrefetch';
import { useHomeSearch } from '@/hooks/documents/useHomeSearch';
import { setHomeState, useHomeState } from '@/hooks/documents/useHomeState';
import { useProfile } from '@/hooks/profile/useProfile';
import { HomeHeader } from './HomeHeader';
import { NoDocuments } from './NoDocuments';

const HomeSearch = (): ReactNode => {
	const setSearch = useHomeSearch();
	return <SearchBox autoFocus label='Customer, number or line' className={LIST_SEARCH_BOX} onChange={setSearch} />;
};

const HomeList = (): ReactNode => {
	const listing = { type: useHomeState('type'), filter: useHomeState('filter'), search: useHomeState('search') };
	useFilterPrefetch(listing.search);
	// Matches are spread over many months, so a heading for each would fill the space above the keyboard.
	const showsMonths = !useHomeState('isSearching');
	return <DocumentList listing={listing} showsMonths={showsMonths} header={<HomeHeader />} empty={<NoDocuments />} />;
};

export const Home = (): ReactNode => {
	const isSearching = useHomeState('isSearching');
	const newJob = useNewJob(useHomeState('type'));

	return (
		<TabScreen
			fixed
			title={useProfile().name || 'Sayso'}
			action={
				<IconButton
					icon={isSearching ? 'close' : 'search-outline'}
					label={isSearching ? 'Close search' : 'Search'}
					onPress={() => setHomeState({ isSearching: !isSearching })}
				/>
			}
			main={{ label: 'New', icon: 'mic', onPress: () => newJob.capture() }}>
			{isSearching && <HomeSearch />}
			<HomeList />
		</TabScreen>
	);
};
