import type { FullDocument, LineItem } from '@/types/document';
import type { LineKind } from '@/types/lineKind';

export type PaymentMode = 'balance' | 'partial' | 'deposit';

export type PortionName = 'discount' | 'deposit';

/** Identifies the bottom sheet that is open in the editor, with its parameters. */
export type EditorSheet =
	| { name: 'actions' | 'details' | 'notes' | 'tax' | 'credit' | PortionName }
	| { name: 'newLine'; kind: LineKind }
	| { name: 'editLine'; line: LineItem }
	| { name: 'payment'; mode: PaymentMode };

export interface EditorSectionProps {
	document: FullDocument;
	onOpenSheet(sheet: EditorSheet): void;
}

export interface EditorSheetProps {
	document: FullDocument;
	onClose(): void;
}
