import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { DocumentProps } from '@/components/Documents/WithDocument';
import { IconButton, Screen } from '@/components/ui';
import { setHomeState } from '@/hooks/documents/useHomeState';
import { ActiveSheet } from './ActiveSheet';
import { EditorBody } from './EditorBody';
import { EditorContext } from './editorContext';
import { EditorFooter } from './EditorFooter';
import type { EditorSheet } from './sheetTypes';

export const Editor = ({ document }: DocumentProps): ReactNode => {
	// A line sheet stays mounted and hidden while it saves, so the next sheet can open before the last one has closed.
	const [sheets, setSheets] = useState<{ key: number; sheet: EditorSheet }[]>([]);
	const nextSheetKey = useRef(0);
	useEffect(() => setHomeState({ type: document.type }), [document.type]);

	const openSheet = (sheet: EditorSheet): void => {
		const key = nextSheetKey.current++;
		setSheets((current) => [...current, { key, sheet }]);
	};

	const closeSheet = (sheet: EditorSheet): void =>
		setSheets((current) => current.filter((entry) => entry.sheet !== sheet));

	return (
		<EditorContext value={{ document, onOpenSheet: openSheet }}>
			<Screen
				fixed
				title={document.number}
				action={
					<IconButton icon='ellipsis-horizontal' label='More actions' onPress={() => openSheet({ name: 'actions' })} />
				}
				footer={<EditorFooter />}>
				<EditorBody />
			</Screen>
			{sheets.map(({ key, sheet }) => (
				<ActiveSheet key={key} sheet={sheet} document={document} onOpenSheet={openSheet} onCloseSheet={closeSheet} />
			))}
		</EditorContext>
	);
};
