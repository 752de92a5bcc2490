import type { ReactNode } from 'react';
import { Button, EmptyState } from '@/components/ui';
import { useNewJob } from '@/hooks/capture/useNewJob';
import { useHomeState } from '@/hooks/documents/useHomeState';
import type { DocumentType, InvoiceFilter } from '@/types/document';

const INVITATIONS: Record<DocumentType, string> = {
	estimate: 'Say the job and hand over an itemized estimate before you leave.',
	invoice: 'Convert an accepted estimate, or bill a job straight away.',
};

const FILTERED: Record<Exclude<InvoiceFilter, 'all'>, string> = {
	unpaid: 'Nobody owes you anything.',
	overdue: 'Nothing is past its due date.',
	paid: 'An invoice shows here once you mark it paid.',
};

export const NoDocuments = (): ReactNode => {
	const type = useHomeState('type');
	const filter = useHomeState('filter');
	const search = useHomeState('search');
	const newJob = useNewJob(type);
	const isFiltered = type === 'invoice' && filter !== 'all';
	if (search.trim() && isFiltered) {
		return (
			<EmptyState
				icon='search-outline'
				title={`No matching ${filter} invoices`}
				message='Tap All to search every invoice.'
			/>
		);
	}
	if (search.trim()) {
		return (
			<EmptyState
				icon='search-outline'
				title={`No matching ${type}s`}
				message='Try a customer’s name, a number or a word from a line.'
			/>
		);
	}
	if (isFiltered) {
		return <EmptyState icon='checkmark-done-outline' title={`No ${filter} invoices`} message={FILTERED[filter]} />;
	}
	return (
		<EmptyState icon='document-text-outline' title={`No ${type}s yet`} message={INVITATIONS[type]}>
			<Button icon='mic' label='New by voice' onPress={() => newJob.capture({ speak: true })} />
			<Button variant='outline' label='New manually' onPress={newJob.manually} />
		</EmptyState>
	);
};
