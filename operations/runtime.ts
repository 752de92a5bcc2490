import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { openDatabase, type Database } from '@/db/database';
import type { OpenFailure } from '@/db/migrate';
import { MIGRATIONS } from '@/db/migrations';
import type { Services } from '@/services';
import { setClock } from '@/store/clock';
import { hydrateStores } from '@/store/hydrate';
import type { Outcome } from '@/types/basics';
import { ENTITLEMENT_KEY, profileQuery, refreshOnChange } from './queries';

/** What every operation works with. */
export interface Runtime {
	db: Database;
	services: Services;
	queries: QueryClient;
}

/** Only the entitlement is persisted, and with no age limit, since its own date ends the grace. */
const persistEntitlement = async (queryClient: QueryClient): Promise<void> => {
	const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'sayso.entitlement', throttleTime: 0 });
	await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
	queryClient.getQueryCache().subscribe((event) => {
		if (event.query.queryKey[0] !== ENTITLEMENT_KEY || event.type !== 'updated' || event.action.type !== 'success')
			return;
		const dehydrateOptions = { shouldDehydrateQuery: (query: unknown) => query === event.query };
		void persistQueryClientSave({ queryClient, persister, dehydrateOptions });
	});
};

export const startRuntime = async (services: Services): Promise<Outcome<Runtime, OpenFailure>> => {
	// The operations check the connection themselves, and most queries never leave the phone.
	const queries = new QueryClient({
		defaultOptions: {
			queries: { networkMode: 'always', retry: false, staleTime: Infinity, refetchOnWindowFocus: false },
			mutations: { networkMode: 'always' },
		},
	});
	// The default scheduler is a timer, which can delay each result by a frame.
	notifyManager.setScheduler(queueMicrotask);
	queries.setQueryDefaults([ENTITLEMENT_KEY], { gcTime: Infinity });

	const connection = await services.openSqlite();
	const [opened] = await Promise.all([
		openDatabase(connection, services.device, MIGRATIONS),
		hydrateStores(),
		persistEntitlement(queries),
	]);
	if (!opened.ok) return opened;
	refreshOnChange(opened.value, queries);
	setClock(services.device.now());
	await queries.fetchQuery({ ...profileQuery(opened.value), gcTime: Infinity });
	return { ok: true, value: { db: opened.value, services, queries } };
};
