import { documentFor } from '@/db/documents/read';
import { profile } from '@/db/schema';
import { useLive } from '@/hooks/app/useLive';
import { useRuntime } from '@/hooks/app/useRuntime';
import { usePlan } from '@/hooks/plan/usePlan';
import { applyChange } from '@/operations/change';
import { pageOf, sharePdf } from '@/operations/pdf';
import { readsFrom } from '@/operations/queries';
import type { FullDocument } from '@/types/document';

interface Pdf {
	html: string | undefined;
	/** Approves any drafted lines, since the user has the page before them. True once the share sheet has closed. */
	share(): Promise<boolean>;
}

export const usePdf = (document: FullDocument): Pdf => {
	const runtime = useRuntime();
	const { tier } = usePlan();
	const html = useLive(() => ({
		queryKey: ['page', document, tier],
		queryFn: () => pageOf(runtime, document),
		meta: readsFrom([profile]),
	}));

	return {
		html,
		share: async () => {
			const approved = await applyChange(runtime, (tx) => documentFor(tx, document.id, 'export'), ['confirm_review']);
			if (approved.ok) await sharePdf(runtime, approved.value);
			return approved.ok;
		},
	};
};
