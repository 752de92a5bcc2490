import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import { usePlan } from '@/hooks/plan/usePlan';
import { writeReminder, type WrittenReminder } from '@/operations/reminders';
import type { FullDocument } from '@/types/document';

export type { WrittenReminder };

/** Written once a visit, and again when the plan or a fact that it states changes. */
export const useWrittenReminder = (invoice: FullDocument, usesAi: boolean): WrittenReminder | undefined => {
	const runtime = useRuntime();
	return useQuery({
		queryKey: ['reminder', invoice.id, invoice.number, invoice.balanceCents, invoice.dueDate, usePlan().tier, usesAi],
		queryFn: () => writeReminder(runtime, invoice, usesAi),
		gcTime: 0,
		throwOnError: true,
	}).data;
};
