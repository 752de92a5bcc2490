import type { ImportKind } from '@/hooks/imports/useImportPreview';

export const IMPORT_LABELS: Record<ImportKind, { title: string; noun: string; instructions: string }> = {
	prices: {
		title: 'Import prices',
		noun: 'price',
		instructions: 'Bring in a list with a name and a price on each row. Kind, unit and aliases are optional.',
	},
	customers: {
		title: 'Import customers',
		noun: 'customer',
		instructions: 'Bring in a list with a name on each row. Phone, email and address are optional.',
	},
};
