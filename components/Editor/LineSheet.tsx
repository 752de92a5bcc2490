import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { ChoicesField, Field, FormSheet, MoneyField, NumberField, Toggle, ToggleField, Wrap } from '@/components/ui';
import { useDocumentChanges } from '@/hooks/documents/useDocumentChanges';
import { usePriceBookIn } from '@/hooks/priceBook/usePriceBookIn';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { PriceItem } from '@/types/priceItem';
import { KIND_LABELS } from '@/utils/documents/labels';
import { applyPriceItem, editedLine, findBookItem, type NewLine } from '@/utils/documents/lines';
import { lineCents } from '@/utils/money';
import { isSameUnit } from '@/utils/priceBook';
import { dotted } from '@/utils/wording';
import { createAmountSchema, createLineSchema, type LineFormValues } from './lineForm';
import { LineOrder } from './LineOrder';
import { PriceSuggestions } from './PriceSuggestions';
import type { EditorSheetProps } from './sheetTypes';

interface LineSheetProps extends Pick<EditorSheetProps, 'onClose'> {
	documentId: string;
	currency: string;
	/** `null` for a line that is being added. */
	lineId: string | null;
	initialLine: NewLine;
	isCredit: boolean;
}

export const LineSheet = ({
	documentId,
	currency,
	lineId,
	initialLine,
	isCredit,
	onClose,
}: LineSheetProps): ReactNode => {
	const { saveLine, removeLine } = useDocumentChanges(documentId);
	const { taxableKinds } = useProfile();
	const { ask } = usePrompts();
	const format = useFormat();
	const book = usePriceBookIn(currency);
	// Holds the price source, which selecting a price book item replaces.
	const [sourceLine, setSourceLine] = useState(initialLine);
	const [isSaving, setIsSaving] = useState(false);

	const initialCents = initialLine.unitPriceCents;
	const schemas = useMemo(
		() => ({
			line: createLineSchema(format.separator, isCredit),
			amount: createAmountSchema(format.separator, isCredit),
		}),
		[format.separator, isCredit],
	);
	const form = useForm({
		resolver: zodResolver(schemas.line),
		defaultValues: {
			kind: initialLine.kind,
			description: initialLine.description,
			qty: format.typedNumber(initialLine.qty),
			unit: initialLine.unit,
			unitPriceCents: format.typedMoney(initialCents === null ? null : Math.abs(initialCents)),
			taxable: initialLine.taxable === taxableKinds[initialLine.kind] ? null : (initialLine.taxable ?? null),
			updatesBook: false,
		},
	});
	const { control } = form;
	const [kind, description, qty, unit, unitPriceCents, taxable] = useWatch({
		control,
		name: ['kind', 'description', 'qty', 'unit', 'unitPriceCents', 'taxable'],
	});
	const bookItem = useMemo(
		() => findBookItem(book?.all ?? [], sourceLine, { description, unit }),
		[book, sourceLine, description, unit],
	);
	const amount = schemas.amount.safeParse({ qty, unitPriceCents }).data;
	const lineTotal = amount && amount.unitPriceCents !== null && format.money(lineCents(amount), currency);

	const selectPriceItem = (item: PriceItem): void => {
		setSourceLine(applyPriceItem(sourceLine, item));
		const itemValues = {
			kind: item.kind,
			description: item.name,
			qty: unit === '' || isSameUnit(unit, item.unit) ? qty : '1',
			unit: item.unit,
			unitPriceCents: format.typedMoney(item.unitPriceCents),
		};
		form.reset({ ...form.getValues(), ...itemValues, updatesBook: false }, { keepDefaultValues: true });
	};

	// The sheet hides as soon as the line is submitted, and returns with the typed text if the save fails.
	const submitLine = async ({ updatesBook, ...values }: LineFormValues): Promise<boolean> => {
		const line = editedLine(sourceLine, { ...values, taxable: values.taxable ?? taxableKinds[values.kind] });
		const bookUpdate = updatesBook ? { itemId: bookItem?.id ?? null } : undefined;
		Keyboard.dismiss();
		setIsSaving(true);
		const isSaved = await saveLine({ lineId, line, initialLine, book: bookUpdate });
		if (!isSaved) setIsSaving(false);
		return isSaved;
	};

	const confirmAndRemove = async (id: string): Promise<boolean> => {
		const isConfirmed = await ask({
			title: 'Remove this line?',
			message: initialLine.description,
			yes: 'Remove',
			destructive: true,
		});
		return isConfirmed && removeLine(id);
	};

	const showsSuggestions = !isCredit && (description !== sourceLine.description || description === '');

	return (
		<FormSheet
			form={form}
			title={`${lineId ? 'Edit' : 'Add'} ${isCredit ? 'credit' : 'line'}`}
			saveLabel={dotted('Save', lineTotal)}
			isHidden={isSaving}
			onSave={submitLine}
			remove={lineId !== null && { label: 'Remove', run: () => confirmAndRemove(lineId) }}
			onClose={onClose}>
			<ChoicesField control={control} name='kind' label='Kind' options={KIND_LABELS} />
			<Field
				control={control}
				name='description'
				label='Description'
				multiline={initialLine.description.length > 40}
				placeholder={isCredit ? 'What it is for' : 'Type, or search your price book'}
			/>
			{showsSuggestions && book && (
				<PriceSuggestions book={book} query={description} kind={kind} currency={currency} onSelect={selectPriceItem} />
			)}
			<Wrap>
				<NumberField control={control} name='qty' label='Quantity' className='grow basis-[4.5rem]' />
				<Field control={control} name='unit' label='Unit' autoCapitalize='none' className='grow basis-[4.5rem]' />
				<MoneyField
					control={control}
					name='unitPriceCents'
					label={isCredit ? 'Credit amount' : 'Unit price'}
					currency={currency}
					autoFocus={lineId !== null && initialCents === null}
					className='grow-[2] basis-[8rem]'
				/>
			</Wrap>
			<View>
				{!isCredit && book !== null && (
					<ToggleField
						control={control}
						name='updatesBook'
						label={bookItem ? 'Remember this price' : 'Add to price book'}
						hint={bookItem && `Your price book has ${bookItem.name} at ${format.rate(bookItem, currency)}`}
					/>
				)}
				<Toggle
					label='Taxable'
					value={taxable ?? taxableKinds[kind]}
					onChange={(value) => form.setValue('taxable', value, { shouldDirty: true })}
				/>
				{lineId !== null && <LineOrder documentId={documentId} lineId={lineId} kind={initialLine.kind} />}
			</View>
		</FormSheet>
	);
};
