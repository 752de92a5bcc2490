import { useState, type ReactNode } from 'react';
import { DocumentList } from '@/components/Documents/DocumentList';
import { OwedFigures } from '@/components/Documents/OwedFigures';
import { Button, EmptyState, goBack, HeaderButton, Screen, Waiting } from '@/components/ui';
import { useNewJob } from '@/hooks/capture/useNewJob';
import { useCustomerChanges } from '@/hooks/customers/useCustomerChanges';
import { useCustomers } from '@/hooks/customers/useCustomers';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { Contact, Customer } from '@/types/customer';
import { getChangedFields } from '@/utils/mirror/fields';
import { ContactCard } from './ContactCard';
import { ContactSheet } from './ContactSheet';

const DOCUMENTS_STAY = 'Their estimates and invoices are kept, with the details that are on them.';

interface CustomerPageProps {
	id: string;
}

export const CustomerPage = ({ id }: CustomerPageProps): ReactNode => {
	const customers = useCustomers();
	const { change, remove } = useCustomerChanges();
	const { askToDelete } = usePrompts();
	const newJob = useNewJob('estimate');
	const [editedCustomer, setEditedCustomer] = useState<Customer | null>(null);
	const customer = customers?.all.find((each) => each.id === id);

	if (!customer) {
		return (
			<Screen title='Customer'>
				{customers ? (
					<EmptyState icon='person-outline' title='This customer was deleted' message={DOCUMENTS_STAY} />
				) : (
					<Waiting />
				)}
			</Screen>
		);
	}

	const removeAndLeave = async (): Promise<boolean> => {
		const removed = (await askToDelete(customer.name, DOCUMENTS_STAY)) && (await remove(id));
		if (removed) goBack();
		return removed;
	};

	return (
		<Screen
			fixed
			title='Customer'
			action={<HeaderButton label='Edit' onPress={() => setEditedCustomer(customer)} />}
			footer={<Button icon='mic' label='New job' onPress={() => newJob.capture({ customer })} />}>
			<DocumentList
				listing={{ customerId: id }}
				header={
					<>
						<ContactCard contact={customer} />
						<OwedFigures customerId={id} />
					</>
				}
				empty={
					<EmptyState
						icon='document-text-outline'
						title='No documents yet'
						message='Their estimates and invoices will show here.'
					/>
				}
			/>
			{editedCustomer && (
				<ContactSheet
					customer={editedCustomer}
					onSave={(contact) => change(id, { ...customer, ...getChangedFields<Contact>(editedCustomer, contact) })}
					onDelete={removeAndLeave}
					onClose={() => setEditedCustomer(null)}
				/>
			)}
		</Screen>
	);
};
