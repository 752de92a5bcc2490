import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { PAGE_SIZE, readDocumentPage } from '@/db/documents/list';
import { documents } from '@/db/schema';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useToday } from '@/hooks/app/useToday';
import { readsFrom } from '@/operations/queries';
import type { DocumentListing, DocumentSummary } from '@/types/document';

const allRows = ({ pages }: InfiniteData<DocumentSummary[]>): DocumentSummary[] => pages.flat();

export const useDocumentList = (
	listing: DocumentListing,
): [rows: DocumentSummary[] | undefined, loadMore: () => void] => {
	const { db } = useRuntime();
	const { data, fetchNextPage } = useInfiniteQuery({
		queryKey: ['documents', listing, useToday()],
		queryFn: ({ pageParam }) => db.read((tx) => readDocumentPage(tx, listing, pageParam)),
		initialPageParam: null as DocumentSummary | null,
		getNextPageParam: (page) => page[PAGE_SIZE - 1],
		select: allRows,
		meta: readsFrom([documents]),
		subscribed: useIsFocused(),
		placeholderData: keepPreviousData,
		throwOnError: true,
	});
	return [data, () => void fetchNextPage({ cancelRefetch: false })];
};
