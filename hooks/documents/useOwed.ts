import { readOwed } from '@/db/reports';
import { documents } from '@/db/schema';
import { useLive } from '@/hooks/app/useLive';
import { useToday } from '@/hooks/app/useToday';
import { liveQuery } from '@/operations/queries';
import type { Owed } from '@/types/report';

/** By one customer, or by all. */
export const useOwed = (customerId?: string): Owed[] | undefined => {
	const today = useToday();
	return useLive((db) => liveQuery(db, ['owed', customerId, today], [documents], (tx) => readOwed(tx, customerId)));
};
