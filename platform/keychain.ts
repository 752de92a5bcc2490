import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Keychain } from './credentials';

/** Readable by an upload that starts as the screen locks, and never carried to another phone by a backup. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
	getItem: (key) => getItemAsync(key, OPTIONS),
	setItem: (key, value) => setItemAsync(key, value, OPTIONS),
	removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
