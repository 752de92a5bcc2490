import type { ReactNode } from 'react';
import { Button, EmptyState } from '@/components/ui';
import { usePriceBookChanges } from '@/hooks/priceBook/usePriceBookChanges';
import { StarterFields, useStartersForm } from './StarterFields';

export const EmptyBook = (): ReactNode => {
	const form = useStartersForm();
	const { add } = usePriceBookChanges();
	const save = form.handleSubmit(({ items }) =>
		items.length > 0 ? add(items) : form.setError('hourlyRate', { message: 'Enter at least one of the two.' }),
	);

	return (
		<EmptyState
			icon='pricetags-outline'
			title='Start with two prices'
			message='Add your service call fee and your hourly rate. Drafts use only your own prices.'>
			<StarterFields form={form} />
			<Button label='Save prices' className='mt-2' onPress={save} />
		</EmptyState>
	);
};
