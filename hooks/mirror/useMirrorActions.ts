import { useRuntime } from '@/hooks/app/useRuntime';
import { acceptChangedFolder, eraseMirror, setMirrorEnabled, syncMirror } from '@/operations/mirror/sync';

interface MirrorActions {
	syncNow(): Promise<void>;
	setEnabled(enabled: boolean): void;
	acceptFolder(): Promise<void>;
	/** Rejects if iCloud is unavailable or a file cannot be deleted. */
	eraseFiles(): Promise<void>;
}

export const useMirrorActions = (): MirrorActions => {
	const runtime = useRuntime();
	return {
		syncNow: () => syncMirror(runtime),
		setEnabled: (enabled) => setMirrorEnabled(runtime, enabled),
		acceptFolder: () => acceptChangedFolder(runtime),
		eraseFiles: () => eraseMirror(runtime),
	};
};
