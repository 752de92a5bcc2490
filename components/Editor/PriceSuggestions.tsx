import type { ReactNode } from 'react';
import { Card, MenuRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/ui/useFormat';
import type { LineKind } from '@/types/lineKind';
import type { PriceItem } from '@/types/priceItem';
import type { Directory } from '@/utils/search';

const MAX_SUGGESTIONS = 3;

interface PriceSuggestionsProps {
	book: Directory<PriceItem>;
	query: string;
	/** Filters the suggestions while `query` is empty. */
	kind: LineKind;
	currency: string;
	onSelect(item: PriceItem): void;
}

export const PriceSuggestions = ({ book, query, kind, currency, onSelect }: PriceSuggestionsProps): ReactNode => {
	const format = useFormat();
	const matches = query.trim() ? book.find(query) : book.all.filter((item) => item.kind === kind);
	if (matches.length === 0) return null;

	return (
		<Card role='group' aria-label='From your price book' className='py-1'>
			{matches.slice(0, MAX_SUGGESTIONS).map((item) => (
				<MenuRow
					key={item.id}
					icon='pricetag-outline'
					label={item.name}
					detail={format.rate(item, currency)}
					onPress={() => onSelect(item)}
				/>
			))}
			{matches.length > MAX_SUGGESTIONS && (
				<Text look='caption' className='pb-1.5'>
					Type to search {format.number(matches.length - MAX_SUGGESTIONS)} more.
				</Text>
			)}
		</Card>
	);
};
