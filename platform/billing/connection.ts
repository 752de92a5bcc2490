import { initConnection } from 'expo-iap';
import { onceSuccessful } from '../promises';

interface StoreConnection {
	open(): Promise<void>;
	/** Opens the connection if necessary, then runs `operation`. */
	run<Value>(operation: () => Promise<Value>): Promise<Value>;
}

const openConnection = async (): Promise<void> => {
	if (!(await initConnection())) throw new Error('initConnection returned false: store billing is unavailable.');
};

export const createStoreConnection = (): StoreConnection => {
	let openOnce = onceSuccessful(openConnection);

	return {
		open: () => openOnce(),
		run: async (operation) => {
			await openOnce();
			try {
				return await operation();
			} catch (error) {
				// After Google Play's billing service disconnects, every call fails until initConnection runs again.
				openOnce = onceSuccessful(openConnection);
				throw error;
			}
		},
	};
};
