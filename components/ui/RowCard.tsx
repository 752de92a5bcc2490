import { useLayoutEffect, useRef, type Context, type ReactElement, type ReactNode } from 'react';
import { TapCard } from './Card';
import { cn } from './cn';
import { LIST_ROW } from './List';

interface RowCardProps<Item> {
	item: Item;
	/** Provides `item` to `children`. */
	context: Context<Item | null>;
	className: string;
	onPress(item: Item): unknown;
	/** One element, since JSX puts several in a new array on every render. */
	children: ReactElement;
}

/**
 * A row of a `List`, which reuses it for another item on every scroll, filter and keystroke. While the other props
 * stay the same, a new `item` re-renders only the components that read `context`.
 */
export const RowCard = <Item,>({
	item,
	context: ItemContext,
	className,
	onPress,
	children,
}: RowCardProps<Item>): ReactNode => {
	const shownItem = useRef(item);
	useLayoutEffect(() => {
		shownItem.current = item;
	}, [item]);

	return (
		<ItemContext value={item}>
			<TapCard className={cn(LIST_ROW, className)} onPress={() => onPress(shownItem.current)}>
				{children}
			</TapCard>
		</ItemContext>
	);
};
