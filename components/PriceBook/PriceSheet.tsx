import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ChoicesField, Field, FormSheet, MoneyField, Wrap } from '@/components/ui';
import { usePriceBook } from '@/hooks/priceBook/usePriceBook';
import { usePriceBookChanges } from '@/hooks/priceBook/usePriceBookChanges';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { PriceItem, PriceItemFields } from '@/types/priceItem';
import { KIND_LABELS } from '@/utils/documents/labels';
import { getChangedFields } from '@/utils/mirror/fields';
import { findItemByName } from '@/utils/priceBook';
import { priceFormSchema } from './priceForms';

interface PriceSheetProps {
	/** Null for a new one. */
	item: PriceItem | null;
	onClose(): void;
}

export const PriceSheet = ({ item, onClose }: PriceSheetProps): ReactNode => {
	const { add, change, remove } = usePriceBookChanges();
	const { askToDelete } = usePrompts();
	const { separator, typedMoney, rate } = useFormat();
	const { currency } = useProfile();
	const form = useForm({
		resolver: zodResolver(priceFormSchema(separator)),
		defaultValues: {
			name: item?.name ?? '',
			kind: item?.kind ?? 'labor',
			unit: item?.unit ?? '',
			unitPriceCents: typedMoney(item?.unitPriceCents ?? null),
			aliases: item?.aliases.join(', ') ?? '',
		},
	});
	const { control } = form;
	const [name, unit] = useWatch({ control, name: ['name', 'unit'] });
	const otherItems = usePriceBook()?.all.filter(({ id }) => id !== item?.id) ?? [];
	const duplicate = findItemByName(otherItems, name, unit);

	return (
		<FormSheet
			form={form}
			title={item ? 'Edit price' : 'New price'}
			onSave={(fields) => (item ? change(item.id, getChangedFields<PriceItemFields>(item, fields)) : add([fields]))}
			remove={
				item && {
					label: 'Delete',
					run: async () =>
						(await askToDelete(item.name, 'Estimates and invoices that use it keep their prices.')) && remove(item.id),
				}
			}
			onClose={onClose}>
			<ChoicesField control={control} name='kind' label='Kind' options={KIND_LABELS} />
			<Field
				control={control}
				name='name'
				label='Name'
				hint={
					duplicate &&
					`You already have ${duplicate.name} at ${rate(duplicate, currency)}. A draft cannot tell them apart.`
				}
			/>
			<Wrap>
				<MoneyField
					control={control}
					name='unitPriceCents'
					label='Unit price'
					currency={currency}
					className='grow-[2] basis-[9rem]'
				/>
				<Field
					control={control}
					name='unit'
					label='Unit'
					placeholder='hr, ft, each'
					autoCapitalize='none'
					className='grow basis-[7.5rem]'
				/>
			</Wrap>
			<Field
				control={control}
				name='aliases'
				label='Aliases'
				hint='Other ways that you say it, with commas between.'
				autoCapitalize='none'
			/>
		</FormSheet>
	);
};
