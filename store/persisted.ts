import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type PersistedStoreName = 'backup' | 'capture' | 'mirror' | 'settings' | 'usage';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

/** Creates a store backed by async-storage. It holds `initialState` until `hydrateStores` has run. */
export const createPersistedStore = <State extends object>(
	name: PersistedStoreName,
	initialState: State,
): PersistedStore<State> => {
	const storage = createJSONStorage<State>(() => AsyncStorage);
	return create(persist(() => initialState, { name: `sayso.${name}`, storage, skipHydration: true }));
};
