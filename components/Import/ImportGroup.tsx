import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/ui/useFormat';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 50;

export interface RowDescription {
	title: string;
	detail: string;
}

interface ImportGroupProps<Item> {
	title: string;
	items: Item[];
	describeItem(item: Item): RowDescription;
}

export const ImportGroup = <Item,>({ title, items, describeItem }: ImportGroupProps<Item>): ReactNode => {
	const format = useFormat();
	const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
	if (items.length === 0) return null;

	return (
		<Section title={`${title} (${format.number(items.length)})`}>
			<Card className='gap-2.5'>
				{items
					.slice(0, visibleCount)
					.map(describeItem)
					.map((row, index) => (
						<View key={index}>
							<Text look='strong'>{row.title}</Text>
							{row.detail !== '' && <Text look='caption'>{row.detail}</Text>}
						</View>
					))}
				{items.length > visibleCount && (
					<Button
						variant='link'
						label='Show more'
						className='-my-2'
						onPress={() => setVisibleCount(visibleCount + ROWS_PER_PAGE)}
					/>
				)}
			</Card>
		</Section>
	);
};
