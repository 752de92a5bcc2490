import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet, NumberField } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { useFormat } from '@/hooks/ui/useFormat';
import { percentRule } from '@/utils/fieldRules';
import type { EditorSheetProps } from './sheetTypes';

export const TaxSheet = ({ document, onClose }: EditorSheetProps): ReactNode => {
	const { changeDetails } = useDocumentChanges(document.id);
	const { separator, typedNumber } = useFormat();
	const form = useForm({
		resolver: zodResolver(z.object({ taxRatePct: percentRule(separator) })),
		defaultValues: { taxRatePct: typedNumber(document.taxRatePct) },
	});

	return (
		<FormSheet form={form} title='Tax' onSave={changeDetails} onClose={onClose}>
			<NumberField
				control={form.control}
				name='taxRatePct'
				label='Tax rate'
				unit='%'
				hint={`For the taxable lines of this ${document.type}. Your default rate is in Settings.`}
			/>
		</FormSheet>
	);
};
