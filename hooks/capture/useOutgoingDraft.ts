import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import { readDraftInput } from '@/operations/capture';
import { prepareDraft } from '@/operations/preparedDraft';
import type { DraftRequest } from '@/types/api';

/** The very request that "Draft with AI" would send now. */
export const useOutgoingDraft = (key: string): DraftRequest | undefined => {
	const runtime = useRuntime();
	return useQuery({
		queryKey: ['outgoing', key],
		queryFn: async () => (await prepareDraft(runtime, await readDraftInput(runtime, key))).request,
		gcTime: 0,
		throwOnError: true,
	}).data;
};
