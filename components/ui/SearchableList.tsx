import { useState, type ReactElement, type ReactNode } from 'react';
import type { Directory } from '@/utils/search';
import { SearchBox } from './fields/SearchBox';
import { List } from './List';

interface SearchableListProps<Item> {
	/** `undefined` while loading. */
	directory: Directory<Item> | undefined;
	searchLabel: string;
	renderRow(item: Item): ReactElement;
	/** Shown, without the search box, when `directory` has no items. */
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
		<List
			items={directory?.find(search)}
			header={!isEmpty && <SearchBox label={searchLabel} value={search} onChange={setSearch} />}
			renderRow={renderRow}
			empty={isEmpty ? empty : noMatches}
		/>
	);
};
