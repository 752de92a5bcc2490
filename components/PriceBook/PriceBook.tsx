import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmptyState, HeaderButton, SearchableList, TabScreen } from '@/components/ui';
import { usePriceBook } from '@/hooks/priceBook/usePriceBook';
import { useProfile } from '@/hooks/profile/useProfile';
import type { PriceItem } from '@/types/priceItem';
import { EmptyBook } from './EmptyBook';
import { PriceRow } from './PriceRow';
import { PriceSheet } from './PriceSheet';

export const PriceBook = (): ReactNode => {
	const book = usePriceBook();
	const { currency } = useProfile();
	const [editing, setEditing] = useState<{ item: PriceItem | null }>();
	const editItem = (item: PriceItem | null): void => setEditing({ item });

	return (
		<TabScreen
			fixed
			title='Price book'
			action={<HeaderButton label='Import' onPress={() => router.navigate('/import?kind=prices')} />}
			main={{ label: 'Add price', icon: 'add', onPress: () => editItem(null) }}>
			<SearchableList
				directory={book}
				searchLabel='Search prices'
				renderRow={(item) => <PriceRow item={item} currency={currency} onEdit={editItem} />}
				empty={<EmptyBook />}
				noMatches={
					<EmptyState
						icon='search-outline'
						title='No matching prices'
						message='Try another word, or add it as a new price.'
					/>
				}
			/>
			{editing && <PriceSheet item={editing.item} onClose={() => setEditing(undefined)} />}
		</TabScreen>
	);
};
