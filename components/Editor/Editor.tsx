import { useEffect, useState, type ReactNode } from 'react';
import type { DocumentProps } from '@/components/Documents/WithDocument';
import { IconButton, Screen } from '@/components/ui';
import { useHomeType } from '@/hooks/documents/useHomeType';
import { ActiveSheet } from './ActiveSheet';
import { EditorBody } from './EditorBody';
import { EditorFooter } from './EditorFooter';
import type { EditorSheet } from './sheetTypes';

export const Editor = ({ document }: DocumentProps): ReactNode => {
	const [activeSheet, setActiveSheet] = useState<EditorSheet | null>(null);
	const [, setHomeType] = useHomeType();
	useEffect(() => setHomeType(document.type), [setHomeType, document.type]);

	return (
		<Screen
			fixed
			title={document.number}
			action={
				<IconButton
					icon='ellipsis-horizontal'
					label='More actions'
					onPress={() => setActiveSheet({ name: 'actions' })}
				/>
			}
			footer={<EditorFooter document={document} onOpenSheet={setActiveSheet} />}>
			<EditorBody document={document} onOpenSheet={setActiveSheet} />
			{activeSheet && (
				<ActiveSheet
					sheet={activeSheet}
					document={document}
					onOpenSheet={setActiveSheet}
					onClose={() => setActiveSheet(null)}
				/>
			)}
		</Screen>
	);
};
