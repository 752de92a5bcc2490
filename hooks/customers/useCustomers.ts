import { useLive } from '@/hooks/app/useLive';
import { customersQuery } from '@/operations/queries';
import type { Customer } from '@/types/customer';
import type { Directory } from '@/utils/search';

export const useCustomers = (): Directory<Customer> | undefined => useLive(customersQuery);
