import type { ReactNode } from 'react';
import { BLANK_LINE, isCreditLine } from '@/utils/documents/lines';
import { ActionsSheet } from './ActionsSheet';
import { DetailsSheet } from './DetailsSheet';
import { LineSheet } from './LineSheet';
import { NotesSheet } from './NotesSheet';
import { PaymentSheet } from './PaymentSheet';
import { PortionSheet } from './PortionSheet';
import type { EditorSectionProps, EditorSheet } from './sheetTypes';
import { TaxSheet } from './TaxSheet';

interface ActiveSheetProps extends EditorSectionProps {
	sheet: EditorSheet;
	onCloseSheet(sheet: EditorSheet): void;
}

export const ActiveSheet = ({ sheet, document, onOpenSheet, onCloseSheet }: ActiveSheetProps): ReactNode => {
	const onClose = (): void => onCloseSheet(sheet);
	const props = { document, onClose };
	const { id: documentId, currency } = document;
	const lineProps = { documentId, currency, onClose };

	switch (sheet.name) {
		case 'actions':
			return <ActionsSheet {...props} onOpenSheet={onOpenSheet} />;
		case 'details':
			return <DetailsSheet {...props} />;
		case 'notes':
			return <NotesSheet {...props} />;
		case 'tax':
			return <TaxSheet {...props} />;
		case 'discount':
		case 'deposit':
			return <PortionSheet {...props} portion={sheet.name} />;
		case 'payment':
			return <PaymentSheet {...props} mode={sheet.mode} />;
		case 'newLine':
			return (
				<LineSheet {...lineProps} lineId={null} initialLine={{ ...BLANK_LINE, kind: sheet.kind }} isCredit={false} />
			);
		case 'credit':
			return <LineSheet {...lineProps} lineId={null} initialLine={{ ...BLANK_LINE, kind: 'fee' }} isCredit />;
		case 'editLine':
			return (
				<LineSheet {...lineProps} lineId={sheet.line.id} initialLine={sheet.line} isCredit={isCreditLine(sheet.line)} />
			);
	}
};
