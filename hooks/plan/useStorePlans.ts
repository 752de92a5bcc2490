import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/hooks/app/useServices';
import type { StorePlan } from '@/types/plan';

/** Asked for anew each time, since a trial can be had only once. */
export const useStorePlans = (): UseQueryResult<StorePlan[]> => {
	const { billing } = useServices();
	return useQuery({ queryKey: ['storePlans'], queryFn: () => billing.getPlans(), gcTime: 0 });
};
