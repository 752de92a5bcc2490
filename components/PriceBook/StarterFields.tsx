import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { MoneyField } from '@/components/ui';
import { useProfile } from '@/hooks/profile/useProfile';
import { useFormat } from '@/hooks/ui/useFormat';
import type { PriceItemFields } from '@/types/priceItem';
import { startersFormSchema, type TypedStarters } from './priceForms';

export type StartersForm = UseFormReturn<TypedStarters, unknown, { items: PriceItemFields[] }>;

export const useStartersForm = (): StartersForm =>
	useForm({
		resolver: zodResolver(startersFormSchema(useFormat().separator)),
		defaultValues: { serviceCall: '', hourlyRate: '' },
	});

interface StarterFieldsProps {
	form: StartersForm;
}

export const StarterFields = ({ form: { control } }: StarterFieldsProps): ReactNode => {
	const { currency } = useProfile();
	return (
		<>
			<MoneyField control={control} name='serviceCall' label='Service call fee' currency={currency} />
			<MoneyField control={control} name='hourlyRate' label='Hourly rate' currency={currency} />
		</>
	);
};
