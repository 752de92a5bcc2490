import { router } from 'expo-router';
import { useEffect } from 'react';
import { startUpkeep } from '@/operations/upkeep';
import { useRuntime } from './useRuntime';

/** What runs behind every screen. */
export const useUpkeep = (): void => {
	const runtime = useRuntime();
	const { services } = runtime;

	useEffect(() => startUpkeep(runtime), [runtime]);
	useEffect(() => services.notifier.onTap((invoiceId) => router.push(`/document/${invoiceId}`)), [services]);
	useEffect(() => services.onQuickAction(() => router.navigate('/document/new')), [services]);
};
