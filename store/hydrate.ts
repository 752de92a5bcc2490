import { backupStore } from './backup';
import { captureStore } from './capture';
import { mirrorStore } from './mirror';
import type { PersistedStoreName } from './persisted';
import { settingsStore } from './settings';
import { usageStore } from './usage';

// The stores are listed explicitly because modules load lazily: one that registered itself could miss startup.
const PERSISTED_STORES = {
	backup: backupStore,
	capture: captureStore,
	mirror: mirrorStore,
	settings: settingsStore,
	usage: usageStore,
} satisfies Record<PersistedStoreName, unknown>;

/** Loads every persisted store from async-storage. It must finish before any of them is read or written. */
export const hydrateStores = async (): Promise<void> => {
	await Promise.all(Object.values(PERSISTED_STORES).map((store) => store.persist.rehydrate()));
};
