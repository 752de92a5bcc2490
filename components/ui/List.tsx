import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn, COLUMN } from './cn';
import { KEYBOARD_SCROLLING } from './KeyboardFrame';
import { Waiting } from './Spinner';

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached' | 'getItemType'> {
	/** `undefined` while loading. */
	items: readonly Item[] | undefined;
	row(item: Item): ReactNode;
	/** Scrolls with the rows. */
	header: ReactNode;
	empty: ReactNode;
}

/** Lets the last row scroll clear of the floating button. */
const CONTENT_STYLE = { paddingBottom: 76 };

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
		renderItem={({ item }) => <View className={cn(COLUMN, 'pb-2.5')}>{row(item)}</View>}
		ListHeaderComponent={<View className={cn(COLUMN, 'gap-2.5 pb-2.5 pt-1')}>{header}</View>}
		ListEmptyComponent={<View className={COLUMN}>{items ? empty : <Waiting />}</View>}
		contentContainerStyle={CONTENT_STYLE}
		maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
	/>
);
