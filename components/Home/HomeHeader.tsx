import type { ReactNode } from 'react';
import { OwedFigures } from '@/components/Documents/OwedFigures';
import { StorageNotices } from '@/components/Mirror/StorageNotices';
import { Choices } from '@/components/ui';
import { setHomeState, useHomeState } from '@/hooks/documents/useHomeState';
import type { DocumentType, InvoiceFilter } from '@/types/document';

const LISTS: Record<DocumentType, string> = { estimate: 'Estimates', invoice: 'Invoices' };
const FILTERS: Record<InvoiceFilter, string> = { all: 'All', unpaid: 'Unpaid', overdue: 'Overdue', paid: 'Paid' };

export const HomeHeader = (): ReactNode => {
	const type = useHomeState('type');
	const filter = useHomeState('filter');
	// Search results need the space above the keyboard.
	const showsSummary = !useHomeState('isSearching');

	return (
		<>
			{showsSummary && <OwedFigures />}
			{showsSummary && <StorageNotices />}
			<Choices
				tabs
				label='Documents'
				options={LISTS}
				value={type}
				onChange={(value) => setHomeState({ type: value })}
			/>
			{type === 'invoice' && (
				<Choices
					variant='chips'
					label='Show'
					options={FILTERS}
					value={filter}
					onChange={(value) => setHomeState({ filter: value })}
				/>
			)}
		</>
	);
};
