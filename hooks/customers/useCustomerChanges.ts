import { addCustomers, changeCustomer, removeCustomer } from '@/db/customers';
import { useChange, type Saving } from '@/hooks/app/useChange';

interface CustomerChanges {
	add: Saving<typeof addCustomers>;
	change: Saving<typeof changeCustomer>;
	remove: Saving<typeof removeCustomer>;
}

export const useCustomerChanges = (): CustomerChanges => ({
	add: useChange(addCustomers),
	change: useChange(changeCustomer),
	remove: useChange(removeCustomer),
});
