import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH } from '@/context/tokens';
import { KEYBOARD_SCROLLING } from './KeyboardFrame';
import { Waiting } from './Spinner';

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached' | 'getItemType'> {
	/** `undefined` while loading. */
	items: readonly Item[] | undefined;
	/** Each row spaces itself with `LIST_ROW`, which saves a wrapper view per row. */
	row(item: Item): ReactElement;
	/** Scrolls with the rows. */
	header: ReactNode;
	empty: ReactNode;
}

export const LIST_ROW = 'mb-2.5';

const CONTENT_STYLE = {
	width: '100%',
	maxWidth: COLUMN_WIDTH,
	alignSelf: 'center',
	paddingHorizontal: 16,
	// Lets the last row scroll clear of the floating button.
	paddingBottom: 76,
} as const;

/** Points rendered beyond the viewport. Each extra row adds to the cost of a filter or a search key. */
const DRAW_DISTANCE = 150;

/** FlashList anchors to the previous first row by default, which would hide a row inserted above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

export const List = <Item extends { id: string }>({
	items,
	row,
	header,
	empty,
	...props
}: ListProps<Item>): ReactNode => (
	<FlashList
		{...KEYBOARD_SCROLLING}
		{...props}
		data={items}
		drawDistance={DRAW_DISTANCE}
		keyExtractor={({ id }) => id}
		renderItem={({ item }) => row(item)}
		ListHeaderComponent={<View className='gap-2.5 pb-2.5 pt-1'>{header}</View>}
		ListEmptyComponent={<View>{items ? empty : <Waiting />}</View>}
		contentContainerStyle={CONTENT_STYLE}
		maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
	/>
);
