import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { CustomerSection } from '@/components/Customers/CustomerSection';
import { DateField, FormSheet } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { calendarDateSchema, idSchema, type CalendarDate } from '@/types/basics';
import { contactSchema } from '@/types/customer';
import { daysBetween, plusDays } from '@/utils/dates';
import { getChangedFields } from '@/utils/mirror/fields';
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
	const customer = customerSnapshot && { ...customerSnapshot, id: customerId };
	const [defaultValues] = useState({ customer, issueDate, dueDate, validUntil });
	const form = useForm({ resolver: zodResolver(detailsSchema), defaultValues });
	const { control } = form;
	const isInvoice = document.type === 'invoice';
	const endDateField = isInvoice ? 'dueDate' : 'validUntil';
	const [chosenIssueDate, setChosenIssueDate] = useState(issueDate);

	// The end date follows the issue date, which keeps the number of days between them.
	const handleIssueDateChange = (newIssueDate: CalendarDate, oldIssueDate: CalendarDate): void => {
		setChosenIssueDate(newIssueDate);
		const endDate = form.getValues(endDateField);
		if (endDate) form.setValue(endDateField, plusDays(endDate, daysBetween(oldIssueDate, newIssueDate)));
	};

	// An earlier end date moves the issue date back only for as long as it stays selected.
	const clampIssueDate = (endDate: CalendarDate | null): void =>
		form.setValue('issueDate', endDate && endDate < chosenIssueDate ? endDate : chosenIssueDate);

	return (
		<FormSheet
			form={form}
			title='Customer and dates'
			onSave={(values) => changeDetails(getChangedFields(defaultValues, values))}
			onClose={onClose}>
			<Controller
				control={control}
				name='customer'
				render={({ field }) => (
					<CustomerSection value={field.value} onChange={field.onChange} correctableId={customerId} />
				)}
			/>
			<DateField control={control} name='issueDate' label='Issue date' onDateChange={handleIssueDateChange} />
			<DateField
				control={control}
				name={endDateField}
				label={isInvoice ? 'Due date' : 'Valid until'}
				optional={!isInvoice}
				onClear={() => clampIssueDate(null)}
				onDateChange={clampIssueDate}
			/>
		</FormSheet>
	);
};
