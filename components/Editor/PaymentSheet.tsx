import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ChoicesField, DateField, Field, FormSheet, MoneyField } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { useFormat } from '@/hooks/ui/useFormat';
import { calendarDateSchema, type CalendarDate } from '@/types/basics';
import { PAYMENT_METHODS } from '@/types/document';
import { LIMITS } from '@/types/limits';
import { PAYMENT_METHOD_LABELS } from '@/utils/documents/labels';
import { depositAskedCents } from '@/utils/documents/standing';
import { moneyRule, textRule } from '@/utils/fieldRules';
import type { DecimalSeparator } from '@/utils/money';
import { dotted } from '@/utils/wording';
import type { EditorSheetProps, PaymentMode } from './sheetTypes';

const LABELS: Record<PaymentMode, { title: string; date: string }> = {
	balance: { title: 'Mark Paid', date: 'Paid date' },
	partial: { title: 'Record payment', date: 'Date received' },
	deposit: { title: 'Record deposit', date: 'Date received' },
};

const createPaymentSchema = (separator: DecimalSeparator, today: CalendarDate, mode: PaymentMode) =>
	z.object({
		amountCents: moneyRule(separator)
			.transform((cents) => cents ?? 0)
			.refine((cents) => mode === 'balance' || cents > 0, 'Enter the amount received.'),
		date: calendarDateSchema.refine((date) => date <= today, 'Choose today or an earlier day.'),
		method: z.enum(PAYMENT_METHODS).nullable(),
		note: textRule(LIMITS.nameChars),
	});

interface PaymentSheetProps extends EditorSheetProps {
	mode: PaymentMode;
}

export const PaymentSheet = ({ document, mode, onClose }: PaymentSheetProps): ReactNode => {
	const { markPaid, recordPayment, recordDeposit } = useDocumentChanges(document.id);
	const format = useFormat();
	const today = useToday();
	const form = useForm({
		resolver: zodResolver(createPaymentSchema(format.separator, today, mode)),
		defaultValues: {
			amountCents: format.typedMoney(depositAskedCents(document) || null),
			date: today,
			method: null,
			note: '',
		},
	});
	const { control } = form;
	const saveHandlers = { balance: markPaid, partial: recordPayment, deposit: recordDeposit };
	const balance = format.money(document.balanceCents, document.currency);

	return (
		<FormSheet
			form={form}
			title={LABELS[mode].title}
			saveLabel={mode === 'balance' ? dotted('Mark Paid', balance) : 'Save'}
			onSave={saveHandlers[mode]}
			onClose={onClose}>
			{mode !== 'balance' && (
				<MoneyField
					control={control}
					name='amountCents'
					label='Amount'
					currency={document.currency}
					hint={`The ${mode === 'deposit' ? 'total' : 'balance'} is ${balance}.`}
				/>
			)}
			<DateField control={control} name='date' label={LABELS[mode].date} />
			<ChoicesField control={control} name='method' label='Method' variant='chips' options={PAYMENT_METHOD_LABELS} />
			<Field control={control} name='note' label='Note' placeholder='Optional. Only you see it.' />
		</FormSheet>
	);
};
