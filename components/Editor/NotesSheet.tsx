import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Field, FormSheet } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { LIMITS } from '@/types/limits';
import { textRule } from '@/utils/fieldRules';
import { getChangedFields } from '@/utils/mirror/fields';
import type { EditorSheetProps } from './sheetTypes';

const notesSchema = z.object({
	jobAddress: textRule(LIMITS.addressChars),
	notes: textRule(LIMITS.longTextChars),
	terms: textRule(LIMITS.longTextChars),
});

export const NotesSheet = ({ document, onClose }: EditorSheetProps): ReactNode => {
	const { changeDetails } = useDocumentChanges(document.id);
	const { jobAddress, notes, terms } = document;
	const [defaultValues] = useState({ jobAddress, notes, terms });
	const form = useForm({ resolver: zodResolver(notesSchema), defaultValues });
	const { control } = form;

	return (
		<FormSheet
			form={form}
			title='Notes, terms and job address'
			onSave={(values) => changeDetails(getChangedFields(defaultValues, values))}
			onClose={onClose}>
			<Field
				control={control}
				name='jobAddress'
				label='Job address'
				hint='Only if it is not the customer’s address.'
				autoCapitalize='words'
			/>
			<Field multiline control={control} name='notes' label='Notes for the customer' />
			<Field multiline control={control} name='terms' label='Terms' />
		</FormSheet>
	);
};
