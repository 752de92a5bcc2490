import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, EmptyState, List, SearchBox, TabScreen } from '@/components/ui';
import { useCustomerChanges } from '@/hooks/customers/useCustomerChanges';
import { useCustomers } from '@/hooks/customers/useCustomers';
import { NO_CONTACT } from '@/types/customer';
import { ContactSheet } from './ContactSheet';
import { CustomerRow } from './CustomerRow';

export const Customers = (): ReactNode => {
	const customers = useCustomers();
	const { add } = useCustomerChanges();
	const [search, setSearch] = useState('');
	const [adding, setAdding] = useState(false);
	const none = customers?.all.length === 0;

	return (
		<TabScreen
			fixed
			title='Customers'
			action={<Button variant='link' label='Import' onPress={() => router.navigate('/import?kind=customers')} />}
			main={{ label: 'Add customer', icon: 'add', onPress: () => setAdding(true) }}>
			<List
				items={useMemo(() => customers?.find(search), [customers, search])}
				header={!none && <SearchBox label='Search customers' value={search} onChange={setSearch} />}
				row={(customer) => <CustomerRow customer={customer} />}
				empty={
					none ? (
						<EmptyState
							icon='people-outline'
							title='No customers yet'
							message='Everyone you quote is saved here. You can also add one now, or import your list.'
						/>
					) : (
						<EmptyState
							icon='search-outline'
							title='No matching customers'
							message='Try part of a name, phone number or address.'
						/>
					)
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
