import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowCard } from '@/components/ui';
import type { Customer } from '@/types/customer';
import { ContactContext, ContactSummary } from './ContactSummary';

interface CustomerRowProps {
	customer: Customer;
}

export const CustomerRow = ({ customer }: CustomerRowProps): ReactNode => (
	<RowCard
		item={customer}
		context={ContactContext}
		className='flex-row items-center gap-3'
		onPress={({ id }) => router.navigate(`/customer/${id}`)}>
		<ContactSummary />
	</RowCard>
);
