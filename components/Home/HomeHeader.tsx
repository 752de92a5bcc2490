import { memo, type ReactNode } from 'react';
import { OwedFigures } from '@/components/Documents/OwedFigures';
import { StorageNotices } from '@/components/Mirror/StorageNotices';
import { Choices } from '@/components/ui';
import type { DocumentType, InvoiceFilter } from '@/types/document';

const LISTS: Record<DocumentType, string> = { estimate: 'Estimates', invoice: 'Invoices' };
const FILTERS: Record<InvoiceFilter, string> = { all: 'All', unpaid: 'Unpaid', overdue: 'Overdue', paid: 'Paid' };

interface HomeHeaderProps {
	type: DocumentType;
	filter: InvoiceFilter;
	/** The results need the room above the keyboard. */
	searching: boolean;
	onType(type: DocumentType): void;
	onFilter(filter: InvoiceFilter): void;
}

export const HomeHeader = memo(function HomeHeader({
	type,
	filter,
	searching,
	onType,
	onFilter,
}: HomeHeaderProps): ReactNode {
	return (
		<>
			{!searching && <OwedFigures />}
			{!searching && <StorageNotices />}
			<Choices tabs label='Documents' options={LISTS} value={type} onChange={onType} />
			{type === 'invoice' && (
				<Choices variant='chips' label='Show' options={FILTERS} value={filter} onChange={onFilter} />
			)}
		</>
	);
});
