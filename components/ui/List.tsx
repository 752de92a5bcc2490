import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH } from '@/context/tokens';
import { cn, COLUMN } from './cn';
import { KEYBOARD_SCROLLING } from './KeyboardFrame';
import { Waiting } from './Spinner';

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached'> {
	/** `undefined` while loading. */
	items: readonly Item[] | undefined;
	/** Each row spaces itself with `LIST_ROW`, which saves a wrapper view per row. */
	renderRow(item: Item): ReactElement;
	/** A row is reused only for another of the same type. */
	getRowType?(item: Item): string;
	/** Scrolls with the rows. */
	header?: ReactNode;
	empty: ReactNode;
	/** The list returns to its top when this changes. */
	search?: string;
}

export const LIST_ROW = 'mb-2.5';

/** For a search box above the list, which stays in view while the rows scroll. */
export const LIST_SEARCH_BOX = cn(COLUMN, 'pb-1.5 pt-1');

const CONTENT_STYLE = {
	width: '100%',
	maxWidth: COLUMN_WIDTH,
	alignSelf: 'center',
	paddingHorizontal: 16,
	paddingTop: 4,
	// Lets the last row scroll clear of the floating button.
	paddingBottom: 76,
} as const;

/**
 * Points rendered beyond the viewport. A filter or a keystroke re-renders every mounted row, so new results mount only
 * the next row, which a screen reader needs, until the user touches or scrolls them. A touch on the header does not count.
 */
const DRAW_DISTANCE = { idle: 8, scrolling: 250 };

/** Cells kept for recycling stay mounted, and are re-rendered with the rest. */
const RECYCLE_POOL_SIZE = 2;

/** FlashList anchors to the previous first row by default, which would hide a row inserted above it. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** The header is an item, since FlashList renders a whole screen of rows below a `ListHeaderComponent` of any height. */
const HEADER = 'header';

export const List = <Item extends { id: string }>({
	items,
	renderRow,
	getRowType,
	header,
	empty,
	search,
	onEndReached,
}: ListProps<Item>): ReactNode => {
	const [isAtTop, setIsAtTop] = useState(true);
	const [touchedItems, setTouchedItems] = useState<typeof items>();
	const isIdle = isAtTop && touchedItems !== items;

	const list = useRef<FlashListRef<Item | typeof HEADER>>(null);
	const scrollToTop = useEffectEvent(() => {
		if (!isAtTop) list.current?.scrollToTop({ animated: false });
	});
	useEffect(() => scrollToTop(), [search]);

	const rows = items ?? [];
	const headerRow = (
		<View className='gap-2.5 pb-2.5' onTouchStart={(event) => event.stopPropagation()}>
			{header}
		</View>
	);

	return (
		<FlashList
			{...KEYBOARD_SCROLLING}
			ref={list}
			data={header ? [HEADER, ...rows] : rows}
			drawDistance={isIdle ? DRAW_DISTANCE.idle : DRAW_DISTANCE.scrolling}
			maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
			onTouchStart={() => setTouchedItems(items)}
			onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
			onEndReached={onEndReached}
			keyExtractor={(item) => (item === HEADER ? HEADER : item.id)}
			getItemType={(item) => (item === HEADER ? HEADER : getRowType?.(item))}
			renderItem={({ item }) => (item === HEADER ? headerRow : renderRow(item))}
			ListFooterComponent={rows.length === 0 ? <View>{items ? empty : <Waiting />}</View> : null}
			contentContainerStyle={CONTENT_STYLE}
			maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
		/>
	);
};
