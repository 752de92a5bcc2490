import { useStore } from 'zustand';
import { useServices } from '@/hooks/app/useServices';
import { mirrorStore, syncStatusStore } from '@/store/mirror';
import type { MirrorState } from '@/types/mirror';

export const useMirrorState = (): MirrorState => {
	const { cloudFolder } = useServices();
	const enabled = useStore(mirrorStore, (preferences) => preferences.enabled);
	const syncState = useStore(syncStatusStore, (status) => status.state);
	if (!cloudFolder) return 'unsupported';
	return enabled ? syncState : 'disabled';
};
