import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const loaders: (() => unknown)[] = [];

/** A store that outlasts a restart. */
export const keptStore = <State extends object>(name: string, initial: State): UseBoundStore<StoreApi<State>> => {
	const storage = createJSONStorage<State>(() => AsyncStorage);
	const store = create(persist(() => initial, { name: `sayso.${name}`, storage, skipHydration: true }));
	loaders.push(store.persist.rehydrate);
	return store;
};

/** Reads them all back. Nothing uses one before that. */
export const loadStores = async (): Promise<void> => {
	await Promise.all(loaders.map((load) => load()));
};
