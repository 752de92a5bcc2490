import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SearchBox, Text } from '@/components/ui';
import type { Customer } from '@/types/customer';
import type { Directory } from '@/utils/search';
import { CustomerMatches } from './CustomerMatches';

const SHOWN = 30;

interface CustomerChooserProps {
	customers: Directory<Customer>;
	onPick(customer: Customer): void;
}

export const CustomerChooser = ({ customers, onPick }: CustomerChooserProps): ReactNode => {
	const [search, setSearch] = useState('');
	const found = customers.find(search);
	return (
		<>
			<SearchBox label='Search customers' onChange={setSearch} />
			<View className='min-h-44'>
				<CustomerMatches customers={found.slice(0, SHOWN)} onPick={onPick} />
				{found.length === 0 && <Text look='caption'>No customer matches. Close this and type the new name.</Text>}
			</View>
			{found.length > SHOWN && <Text look='caption'>Search to find the other {found.length - SHOWN}.</Text>}
		</>
	);
};
