import { useState, type ReactElement, type ReactNode } from 'react';
import type { Directory } from '@/utils/search';
import { SearchBox } from './fields/SearchBox';
import { List, LIST_SEARCH_BOX } from './List';

interface SearchableListProps<Item> {
	/** `undefined` while loading. */
	directory: Directory<Item> | undefined;
	searchLabel: string;
	renderRow(item: Item): ReactElement;
	/** Shown when `directory` has no items. */
	empty: ReactNode;
	noMatches: ReactNode;
}

export const SearchableList = <Item extends { id: string }>({
	directory,
	searchLabel,
	renderRow,
	empty,
	noMatches,
}: SearchableListProps<Item>): ReactNode => {
	const [search, setSearch] = useState('');
	const isEmpty = directory?.all.length === 0;
	return (
		<>
			{(!isEmpty || search !== '') && (
				<SearchBox label={searchLabel} className={LIST_SEARCH_BOX} onChange={setSearch} />
			)}
			<List items={directory?.find(search)} search={search} renderRow={renderRow} empty={isEmpty ? empty : noMatches} />
		</>
	);
};
