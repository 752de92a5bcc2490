import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useDocument } from '@/hooks/documents/useDocument';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import type { LineKind } from '@/types/lineKind';
import { KIND_HEADINGS } from '@/utils/documents/labels';

interface LineOrderProps {
	documentId: string;
	lineId: string;
	kind: LineKind;
}

/** Reorders a line within its group. Each move is saved immediately. */
export const LineOrder = ({ documentId, lineId, kind }: LineOrderProps): ReactNode => {
	const { moveLine } = useDocumentChanges(documentId);
	const group = useDocument(documentId)?.lines.filter((line) => line.kind === kind) ?? [];
	const index = group.findIndex((line) => line.id === lineId);
	if (group.length < 2 || index < 0) return null;

	return (
		<View className='flex-row items-center'>
			<View className='flex-1'>
				<Text look='strong'>Order</Text>
				<Text role='status' look='caption'>
					{index + 1} of {group.length} in {KIND_HEADINGS[kind]}
				</Text>
			</View>
			<IconButton icon='arrow-up' label='Move up' disabled={index === 0} onPress={() => moveLine(lineId, -1)} />
			<IconButton
				icon='arrow-down'
				label='Move down'
				disabled={index === group.length - 1}
				onPress={() => moveLine(lineId, 1)}
			/>
		</View>
	);
};
