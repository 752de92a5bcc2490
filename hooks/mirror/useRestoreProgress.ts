import { useStore } from 'zustand';
import { syncStatusStore } from '@/store/mirror';
import type { Progress } from '@/types/mirror';

/** Returns the file counts of the first restore from iCloud, or null if it is not in progress. */
export const useRestoreProgress = (): Progress | null => useStore(syncStatusStore, (status) => status.restoreProgress);
