import { memo, type ReactNode } from 'react';
import { View, VirtualizedList } from 'react-native';
import { cn, COLUMN, LIST_ROW, SectionHeading } from '@/components/ui';
import type { LineItem } from '@/types/document';
import { LINE_KINDS, type LineKind } from '@/types/lineKind';
import { KIND_HEADINGS } from '@/utils/documents/labels';
import { canEdit } from '@/utils/documents/status';
import { EditorNotices } from './EditorNotices';
import { EditorSummary } from './EditorSummary';
import { HeaderCard } from './HeaderCard';
import { LineCard } from './LineCard';
import type { EditorSectionProps } from './sheetTypes';

const INITIAL_ROW_COUNT = 10;
const RENDERED_SCREEN_COUNT = 3;

/** A group's heading or a line. */
type Row = LineKind | LineItem;

/** Flattens the lines into list rows. An empty group keeps its heading only while lines can be added to it. */
const buildRows = (lines: LineItem[], isEditable: boolean): Row[] =>
	LINE_KINDS.flatMap((kind) => {
		const group = lines.filter((line) => line.kind === kind);
		return group.length > 0 || isEditable ? [kind, ...group] : [];
	});

interface GroupHeadingProps extends Pick<EditorSectionProps, 'onOpenSheet'> {
	kind: LineKind;
	isEditable: boolean;
}

const GroupHeading = ({ kind, isEditable, onOpenSheet }: GroupHeadingProps): ReactNode => (
	<SectionHeading
		title={KIND_HEADINGS[kind]}
		className={LIST_ROW}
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

export const EditorBody = memo(function EditorBody({ document, onOpenSheet }: EditorSectionProps): ReactNode {
	const { currency } = document;
	const isEditable = canEdit(document);

	// FlashList needs several passes to draw the first screenful, and FlatList re-renders every cell when one changes.
	return (
		<VirtualizedList<Row>
			data={buildRows(document.lines, isEditable)}
			getItemCount={(rows) => rows.length}
			getItem={(rows, index) => rows[index]}
			keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
			initialNumToRender={INITIAL_ROW_COUNT}
			windowSize={RENDERED_SCREEN_COUNT}
			contentContainerClassName={cn(COLUMN, 'pb-6 pt-1')}
			renderItem={({ item }) =>
				typeof item === 'string' ? (
					<GroupHeading kind={item} isEditable={isEditable} onOpenSheet={onOpenSheet} />
				) : (
					<LineCard line={item} currency={currency} isEditable={isEditable} onOpenSheet={onOpenSheet} />
				)
			}
			ListHeaderComponent={
				<View className='gap-2.5 pb-2.5'>
					<HeaderCard document={document} onOpenSheet={onOpenSheet} />
					<EditorNotices document={document} />
				</View>
			}
			ListFooterComponent={<EditorSummary document={document} onOpenSheet={onOpenSheet} />}
		/>
	);
});
