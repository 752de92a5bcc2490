import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { CustomerSection } from '@/components/Customers/CustomerSection';
import { DateField, FormSheet } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { calendarDateSchema, idSchema } from '@/types/basics';
import { contactSchema } from '@/types/customer';
import type { EditorSheetProps } from './sheetTypes';

const detailsSchema = z.object({
	customer: contactSchema.extend({ id: idSchema.nullable() }).nullable(),
	issueDate: calendarDateSchema,
	dueDate: calendarDateSchema.nullable(),
	validUntil: calendarDateSchema.nullable(),
});

export const DetailsSheet = ({ document, onClose }: EditorSheetProps): ReactNode => {
	const { changeDetails } = useDocumentChanges(document.id);
	const { customerId, customerSnapshot, issueDate, dueDate, validUntil } = document;
	const form = useForm({
		resolver: zodResolver(detailsSchema),
		defaultValues: {
			customer: customerSnapshot && { ...customerSnapshot, id: customerId },
			issueDate,
			dueDate,
			validUntil,
		},
	});
	const { control } = form;

	return (
		<FormSheet form={form} title='Customer and dates' onSave={changeDetails} onClose={onClose}>
			<Controller
				control={control}
				name='customer'
				render={({ field }) => (
					<CustomerSection value={field.value} onChange={field.onChange} correctableId={customerId} />
				)}
			/>
			<DateField control={control} name='issueDate' label='Issue date' />
			{document.type === 'invoice' ? (
				<DateField control={control} name='dueDate' label='Due date' />
			) : (
				<DateField optional control={control} name='validUntil' label='Valid until' />
			)}
		</FormSheet>
	);
};
