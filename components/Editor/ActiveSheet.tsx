import type { ReactNode } from 'react';
import { BLANK_LINE, isCreditLine } from '@/utils/documents/lines';
import { ActionsSheet } from './ActionsSheet';
import { DetailsSheet } from './DetailsSheet';
import { LineSheet } from './LineSheet';
import { NotesSheet } from './NotesSheet';
import { PaymentSheet } from './PaymentSheet';
import { PortionSheet } from './PortionSheet';
import type { EditorSectionProps, EditorSheet, EditorSheetProps } from './sheetTypes';
import { TaxSheet } from './TaxSheet';

interface ActiveSheetProps extends EditorSectionProps, EditorSheetProps {
	sheet: EditorSheet;
}

export const ActiveSheet = ({ sheet, onOpenSheet, ...props }: ActiveSheetProps): ReactNode => {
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
			return <LineSheet {...props} lineId={null} initialLine={{ ...BLANK_LINE, kind: sheet.kind }} isCredit={false} />;
		case 'credit':
			return <LineSheet {...props} lineId={null} initialLine={{ ...BLANK_LINE, kind: 'fee' }} isCredit />;
		case 'editLine':
			return (
				<LineSheet {...props} lineId={sheet.line.id} initialLine={sheet.line} isCredit={isCreditLine(sheet.line)} />
			);
	}
};
