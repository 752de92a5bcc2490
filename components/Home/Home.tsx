import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DocumentList } from '@/components/Documents/DocumentList';
import { cn, COLUMN, IconButton, SearchBox, TabScreen } from '@/components/ui';
import { useNewJob } from '@/hooks/capture/useNewJob';
import { useHomeType } from '@/hooks/documents/useHomeType';
import { useProfile } from '@/hooks/profile/useProfile';
import type { InvoiceFilter } from '@/types/document';
import { HomeHeader } from './HomeHeader';
import { NoDocuments } from './NoDocuments';

export const Home = (): ReactNode => {
	const [type, setType] = useHomeType();
	const [filter, setFilter] = useState<InvoiceFilter>('all');
	const [search, setSearch] = useState<string | null>(null);
	const newJob = useNewJob(type);
	const listing = { type, filter, search: search ?? '' };
	const searching = search !== null;

	return (
		<TabScreen
			fixed
			title={useProfile().name || 'Sayso'}
			action={
				<IconButton
					icon={searching ? 'close' : 'search-outline'}
					label={searching ? 'Close search' : 'Search'}
					onPress={() => setSearch(searching ? null : '')}
				/>
			}
			main={{ label: 'New', icon: 'mic', onPress: () => newJob.capture() }}>
			{searching && (
				<View className={cn(COLUMN, 'pb-1.5 pt-1')}>
					<SearchBox autoFocus label='Customer, number or line' value={search} onChange={setSearch} />
				</View>
			)}
			<DocumentList
				listing={listing}
				header={<HomeHeader {...{ type, filter, searching }} onType={setType} onFilter={setFilter} />}
				empty={<NoDocuments {...listing} />}
			/>
		</TabScreen>
	);
};
