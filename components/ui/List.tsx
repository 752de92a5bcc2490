import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH } from '@/context/tokens';
import { KEYBOARD_SCROLLING } from './KeyboardFrame';
import { Waiting } from './Spinner';

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached' | 'getItemType'> {
	/** `undefined` while loading. */
	items: readonly Item[] | undefined;
	/** Each row spaces itself with `LIST_ROW`, which saves a wrapper view per row. */
	renderRow(item: Item): ReactElement;
	/** Scrolls with the rows. */
	header: ReactNode;
	empty: ReactNode;
	ref?: Ref<FlashListRef<Item>>;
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

/**
 * Points rendered beyond the viewport. A filter or a search key re-renders every mounted row, so new results mount only
 * the next row, which a screen reader needs, until the user touches or scrolls them. A touch on the header does not count.
 */
const DRAW_DISTANCE = { idle: 8, scrolling: 250 };

/** Cells kept for recycling stay mounted, and are re-rendered with the rest. */
const RECYCLE_POOL_SIZE = 2;

/** FlashList anchors to the previous first row by default, which would hide a row inserted above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

export const List = <Item extends { id: string }>({
	items,
	renderRow,
	header,
	empty,
	...props
}: ListProps<Item>): ReactNode => {
	const [isAtTop, setIsAtTop] = useState(true);
	const [touchedItems, setTouchedItems] = useState<typeof items>();
	const isIdle = isAtTop && touchedItems !== items;

	return (
		<FlashList
			{...KEYBOARD_SCROLLING}
			{...props}
			data={items}
			drawDistance={isIdle ? DRAW_DISTANCE.idle : DRAW_DISTANCE.scrolling}
			maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
			onTouchStart={() => setTouchedItems(items)}
			onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
			keyExtractor={({ id }) => id}
			renderItem={({ item }) => renderRow(item)}
			ListHeaderComponent={
				<View className='gap-2.5 pb-2.5 pt-1' onTouchStart={(event) => event.stopPropagation()}>
					{header}
				</View>
			}
			ListEmptyComponent={<View>{items ? empty : <Waiting />}</View>}
			contentContainerStyle={CONTENT_STYLE}
			maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
		/>
	);
};
