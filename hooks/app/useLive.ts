import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Database } from '@/db/database';
import type { LiveQuery } from '@/operations/queries';
import { useRuntime } from './useRuntime';

/**
 * A read of the database that follows its changes, and is undefined until it first arrives. A screen that is out of
 * sight catches up when it comes back, so an edit never waits for the lists beneath it.
 */
export const useLive = <Value>(query: (db: Database) => LiveQuery<Value>): Value | undefined =>
	useQuery({
		...query(useRuntime().db),
		subscribed: useIsFocused(),
		placeholderData: keepPreviousData,
		throwOnError: true,
	}).data;
