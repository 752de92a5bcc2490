import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EmptyState, HeaderButton, SearchableList, TabScreen } from '@/components/ui';
import { useCustomerChanges } from '@/hooks/customers/useCustomerChanges';
import { useCustomers } from '@/hooks/customers/useCustomers';
import { NO_CONTACT } from '@/types/customer';
import { ContactSheet } from './ContactSheet';
import { CustomerRow } from './CustomerRow';

export const Customers = (): ReactNode => {
	const customers = useCustomers();
	const { add } = useCustomerChanges();
	const [adding, setAdding] = useState(false);

	return (
		<TabScreen
			fixed
			title='Customers'
			action={<HeaderButton label='Import' onPress={() => router.navigate('/import?kind=customers')} />}
			main={{ label: 'Add customer', icon: 'add', onPress: () => setAdding(true) }}>
			<SearchableList
				directory={customers}
				searchLabel='Search customers'
				renderRow={(customer) => <CustomerRow customer={customer} />}
				empty={
					<EmptyState
						icon='people-outline'
						title='No customers yet'
						message='Everyone you quote is saved here. You can also add one now, or import your list.'
					/>
				}
				noMatches={
					<EmptyState
						icon='search-outline'
						title='No matching customers'
						message='Try part of a name, phone number or address.'
					/>
				}
			/>
			{adding && (
				<ContactSheet
					customer={{ ...NO_CONTACT, id: null }}
					onSave={(contact) => add([contact])}
					onClose={() => setAdding(false)}
				/>
			)}
		</TabScreen>
	);
};
