import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Button, cn, COLUMN, Section } from '@/components/ui';
import type { LineItem } from '@/types/document';
import { LINE_KINDS, type LineKind } from '@/types/lineKind';
import { KIND_HEADINGS } from '@/utils/documents/labels';
import { canEdit } from '@/utils/documents/status';
import { EditorNotices } from './EditorNotices';
import { HeaderCard } from './HeaderCard';
import { LineCard } from './LineCard';
import { PaymentList } from './PaymentList';
import { ReminderLog } from './ReminderLog';
import type { EditorSectionProps } from './sheetTypes';
import { TextSections } from './TextSections';
import { TotalsCard } from './TotalsCard';

const INITIAL_ROW_COUNT = 10;
const RENDERED_SCREEN_COUNT = 3;

interface GroupHeading {
	id: LineKind;
}

const isLine = (row: GroupHeading | LineItem): row is LineItem => 'description' in row;

/** Flattens the lines into list rows. An empty group keeps its heading only while lines can be added to it. */
const buildRows = (lines: LineItem[], isEditable: boolean): (GroupHeading | LineItem)[] =>
	LINE_KINDS.flatMap((kind) => {
		const group = lines.filter((line) => line.kind === kind);
		return group.length > 0 || isEditable ? [{ id: kind }, ...group] : [];
	});

export const EditorBody = memo(function EditorBody(props: EditorSectionProps): ReactNode {
	const { document, onOpenSheet } = props;
	const { currency } = document;
	const isEditable = canEdit(document);

	const renderHeading = (kind: LineKind): ReactNode => (
		<Section
			title={KIND_HEADINGS[kind]}
			action={
				isEditable && {
					label: 'Add',
					'aria-label': `Add ${kind}`,
					icon: 'add-circle-outline',
					onPress: () => onOpenSheet({ name: 'newLine', kind }),
				}
			}
		/>
	);

	// FlatList draws the first screenful in one pass. FlashList needs several, which delays opening a short document.
	return (
		<FlatList
			data={buildRows(document.lines, isEditable)}
			initialNumToRender={INITIAL_ROW_COUNT}
			windowSize={RENDERED_SCREEN_COUNT}
			contentContainerClassName={cn(COLUMN, 'pb-6 pt-1')}
			renderItem={({ item }) => (
				<View className='pb-2.5'>
					{isLine(item) ? (
						<LineCard line={item} currency={currency} isEditable={isEditable} onOpenSheet={onOpenSheet} />
					) : (
						renderHeading(item.id)
					)}
				</View>
			)}
			ListHeaderComponent={
				<View className='gap-2.5 pb-2.5'>
					<HeaderCard {...props} />
					<EditorNotices document={document} />
				</View>
			}
			ListFooterComponent={
				<View className='gap-3'>
					<TotalsCard {...props} />
					{isEditable && (
						<Button
							variant='outline'
							icon='mic-outline'
							label='Say more lines'
							onPress={() => router.navigate(`/capture?into=${document.id}`)}
						/>
					)}
					<PaymentList document={document} />
					<ReminderLog reminders={document.reminders} />
					<TextSections {...props} />
				</View>
			}
		/>
	);
});
