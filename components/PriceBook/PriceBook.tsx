import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, EmptyState, List, SearchBox, Split, TabScreen, TapCard, Text, YIELDS } from '@/components/ui';
import { usePriceBook } from '@/hooks/priceBook/usePriceBook';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFormat } from '@/hooks/ui/useFormat';
import type { PriceItem } from '@/types/priceItem';
import { KIND_LABELS } from '@/utils/documents/labels';
import { dotted } from '@/utils/wording';
import { EmptyBook } from './EmptyBook';
import { PriceSheet } from './PriceSheet';

export const PriceBook = (): ReactNode => {
	const book = usePriceBook();
	const { currency } = useProfile();
	const { rate } = useFormat();
	const [search, setSearch] = useState('');
	const [editing, setEditing] = useState<{ item: PriceItem | null }>();
	const none = book?.all.length === 0;

	return (
		<TabScreen
			fixed
			title='Price book'
			action={<Button variant='link' label='Import' onPress={() => router.navigate('/import?kind=prices')} />}
			main={{ label: 'Add price', icon: 'add', onPress: () => setEditing({ item: null }) }}>
			<List
				items={useMemo(() => book?.find(search), [book, search])}
				header={!none && <SearchBox label='Search prices' value={search} onChange={setSearch} />}
				row={(item) => (
					<TapCard className='gap-0.5' onPress={() => setEditing({ item })}>
						<Split>
							<Text look='strong' className={YIELDS}>
								{item.name}
							</Text>
							<Text look='strong'>{rate(item, currency)}</Text>
						</Split>
						<Text look='caption'>{dotted(KIND_LABELS[item.kind], item.aliases.join(', '))}</Text>
					</TapCard>
				)}
				empty={
					none ? (
						<EmptyBook />
					) : (
						<EmptyState
							icon='search-outline'
							title='No matching prices'
							message='Try another word, or add it as a new price.'
						/>
					)
				}
			/>
			{editing && <PriceSheet item={editing.item} onClose={() => setEditing(undefined)} />}
		</TabScreen>
	);
};
