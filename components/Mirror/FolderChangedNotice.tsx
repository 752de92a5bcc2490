import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useMirrorActions } from '@/hooks/mirror/useMirrorActions';
import { useMirrorState } from '@/hooks/mirror/useMirrorState';
import { usePrompts } from '@/hooks/ui/usePrompts';

export const FolderChangedNotice = (): ReactNode => {
	const state = useMirrorState();
	const { acceptFolder, setEnabled } = useMirrorActions();
	const { ask } = usePrompts();
	if (state !== 'folder_changed') return null;

	const handleResume = async (): Promise<void> => {
		const confirmed = await ask({
			title: 'Sync with this iCloud account?',
			message: 'Everything on this phone is saved to it, and any Sayso records already in it are added to this phone.',
			yes: 'Sync',
		});
		if (confirmed) await acceptFolder();
	};

	return (
		<Notice
			tone='warning'
			title='iCloud sync is paused'
			message='Your iCloud copy is missing. It was erased, or this is another account. Everything is still on this phone.'
			actions={[
				{ label: 'Resume sync', onPress: handleResume },
				{ label: 'Turn off', onPress: () => setEnabled(false) },
			]}
		/>
	);
};
