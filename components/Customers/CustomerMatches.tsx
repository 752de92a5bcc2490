import type { ReactNode } from 'react';
import { MenuRow } from '@/components/ui';
import type { Customer } from '@/types/customer';
import { contactLine } from './ContactSummary';

interface CustomerMatchesProps {
	customers: Customer[];
	onPick(customer: Customer): void;
}

export const CustomerMatches = ({ customers, onPick }: CustomerMatchesProps): ReactNode =>
	customers.map((customer) => (
		<MenuRow
			key={customer.id}
			icon='person-outline'
			label={customer.name}
			detail={contactLine(customer)}
			onPress={() => onPick(customer)}
		/>
	));
