import type { ReactNode } from 'react';
import { List, LIST_ROW, SectionHeading } from '@/components/ui';
import { useDocumentList } from '@/hooks/documents/useDocumentList';
import type { DocumentListing, DocumentSummary } from '@/types/document';
import { monthTitle } from '@/utils/dates';
import { groupedBy } from '@/utils/lists';
import { DocumentRow } from './DocumentRow';

/** A month's heading has the month's first day as its ID. */
type Row = DocumentSummary | { id: string };

const insertMonthHeadings = (documents: DocumentSummary[]): Row[] =>
	[...groupedBy(documents, ({ issueDate }) => `${issueDate.slice(0, 7)}-01`)].flatMap(([id, rows]) => [
		{ id },
		...rows,
	]);

const isDocument = (row: Row): row is DocumentSummary => 'number' in row;

interface DocumentListProps {
	listing: DocumentListing;
	showsMonths?: boolean;
	header: ReactNode;
	empty: ReactNode;
}

export const DocumentList = ({ listing, showsMonths = true, header, empty }: DocumentListProps): ReactNode => {
	const [documents, loadMore] = useDocumentList(listing);
	const search = 'search' in listing ? listing.search.trim() : '';

	return (
		<List
			search={search}
			header={header}
			empty={empty}
			items={documents && showsMonths ? insertMonthHeadings(documents) : documents}
			getRowType={(row) => (isDocument(row) ? 'document' : 'month')}
			renderRow={(row) =>
				isDocument(row) ? (
					<DocumentRow document={row} />
				) : (
					<SectionHeading title={monthTitle(row.id)} className={LIST_ROW} />
				)
			}
			onEndReached={loadMore}
		/>
	);
};
