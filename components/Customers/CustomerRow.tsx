import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { cn, LIST_ROW, TapCard } from '@/components/ui';
import type { Customer } from '@/types/customer';
import { ContactSummary } from './ContactSummary';

interface CustomerRowProps {
	customer: Customer;
}

export const CustomerRow = ({ customer }: CustomerRowProps): ReactNode => (
	<TapCard
		className={cn(LIST_ROW, 'flex-row items-center gap-3')}
		onPress={() => router.navigate(`/customer/${customer.id}`)}>
		<ContactSummary contact={customer} />
	</TapCard>
);
