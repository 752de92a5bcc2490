import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useToday } from '@/hooks/app/useToday';
import { createDocumentListQuery } from '@/operations/queries';
import type { DocumentListing, DocumentSummary } from '@/types/document';

const allRows = ({ pages }: InfiniteData<DocumentSummary[]>): DocumentSummary[] => pages.flat();

export const useDocumentList = (
	listing: DocumentListing,
): [rows: DocumentSummary[] | undefined, loadMore: () => void] => {
	const { db } = useRuntime();
	const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
		...createDocumentListQuery(db, listing, useToday()),
		select: allRows,
		subscribed: useIsFocused(),
		placeholderData: keepPreviousData,
		throwOnError: true,
	});
	const loadMore = (): void => {
		if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
	};
	return [data, loadMore];
};
