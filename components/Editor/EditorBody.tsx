import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { cn, COLUMN, LIST_ROW, SectionHeading } from '@/components/ui';
import { useRequiredContext } from '@/hooks/ui/useRequiredContext';
import type { FullDocument } from '@/types/document';
import { LINE_KINDS, type LineKind } from '@/types/lineKind';
import { KIND_HEADINGS } from '@/utils/documents/labels';
import { canEdit } from '@/utils/documents/status';
import { EditorContext } from './editorContext';
import { EditorNotices } from './EditorNotices';
import { EditorSummary } from './EditorSummary';
import { HeaderCard } from './HeaderCard';
import { LineCard } from './LineCard';
import type { EditorSectionProps } from './sheetTypes';

const INITIAL_ROW_COUNT = 10;
const RENDERED_SCREEN_COUNT = 3;

/** Returns each group's kind, followed by the IDs of its lines. An empty group is kept only while it can be added to. */
const buildRowKeys = (document: FullDocument): string[] =>
	LINE_KINDS.flatMap((kind) => {
		const lineIds = document.lines.filter((line) => line.kind === kind).map(({ id }) => id);
		return lineIds.length > 0 || canEdit(document) ? [kind, ...lineIds] : [];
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

const EditorRow = ({ rowKey }: { rowKey: string }): ReactNode => {
	const { document, onOpenSheet } = useRequiredContext(EditorContext);
	const isEditable = canEdit(document);
	const kind = LINE_KINDS.find((each) => each === rowKey);
	if (kind) return <GroupHeading kind={kind} isEditable={isEditable} onOpenSheet={onOpenSheet} />;

	const line = document.lines.find(({ id }) => id === rowKey);
	return (
		line && <LineCard line={line} currency={document.currency} isEditable={isEditable} onOpenSheet={onOpenSheet} />
	);
};

const ListHeader = (): ReactNode => {
	const { document, onOpenSheet } = useRequiredContext(EditorContext);
	return (
		<View className='gap-2.5 pb-2.5'>
			<HeaderCard document={document} onOpenSheet={onOpenSheet} />
			<EditorNotices document={document} onOpenSheet={onOpenSheet} />
		</View>
	);
};

const ListFooter = (): ReactNode => <EditorSummary {...useRequiredContext(EditorContext)} />;

// FlatList draws the first screenful in one pass. FlashList needs several, which delays opening a short document.
const RowList = memo(
	function RowList({ rowKeys }: { rowKeys: string[] }): ReactNode {
		return (
			<FlatList
				data={rowKeys}
				keyExtractor={(rowKey) => rowKey}
				initialNumToRender={INITIAL_ROW_COUNT}
				windowSize={RENDERED_SCREEN_COUNT}
				contentContainerClassName={cn(COLUMN, 'pb-6 pt-1')}
				renderItem={({ item }) => <EditorRow rowKey={item} />}
				ListHeaderComponent={ListHeader}
				ListFooterComponent={ListFooter}
			/>
		);
	},
	(previous, next) => previous.rowKeys.join() === next.rowKeys.join(),
);

export const EditorBody = (): ReactNode => {
	const { document } = useRequiredContext(EditorContext);
	return <RowList rowKeys={buildRowKeys(document)} />;
};
