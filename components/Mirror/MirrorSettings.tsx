import type { ReactNode } from 'react';
import { Card, MenuRow, Point, Section, Toggle } from '@/components/ui';
import { useMirrorActions } from '@/hooks/mirror/useMirrorActions';
import { useMirrorState } from '@/hooks/mirror/useMirrorState';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { MirrorState } from '@/types/mirror';
import { FolderChangedNotice } from './FolderChangedNotice';
import { SyncDetails } from './SyncDetails';

const STATUS_TEXT: Record<MirrorState, string> = {
	unsupported: 'Your records are only on this phone. Back them up to a file.',
	disabled: 'Off. New work stays only on this phone.',
	starting: 'Checking iCloud…',
	connected: 'On. Your phone uploads what is saved when it is online and iCloud has room.',
	signed_out: 'Not syncing. In your phone’s Settings, sign in to iCloud and turn on iCloud Drive for Sayso.',
	folder_changed: 'Paused. New work stays only on this phone.',
	failed: 'The last sync did not finish. Sayso will keep trying.',
};

export const MirrorSettings = (): ReactNode => {
	const state = useMirrorState();
	const { syncNow, setEnabled, eraseFiles } = useMirrorActions();
	const { ask, toast } = usePrompts();

	const handleErase = async (): Promise<void> => {
		const confirmed = await ask({
			title: 'Erase your iCloud copy?',
			message:
				'Sync turns off, and a new phone will find nothing in iCloud. The records on this phone and your other devices stay.',
			yes: 'Erase',
			destructive: true,
		});
		if (!confirmed) return;
		try {
			await eraseFiles();
			toast('iCloud copy erased');
		} catch {
			await ask({
				title: 'Erasing did not finish',
				message: 'Sync is off, but records may still be in iCloud. Check that you are signed in, then erase again.',
			});
		}
	};

	if (state === 'unsupported') {
		return (
			<Section title='iCloud'>
				<Card>
					<Point icon='cloud-offline-outline' title='Not available on this phone'>
						{STATUS_TEXT.unsupported}
					</Point>
				</Card>
			</Section>
		);
	}

	return (
		<Section title='iCloud'>
			<FolderChangedNotice />
			<Card className='gap-1'>
				<Toggle label='iCloud sync' hint={STATUS_TEXT[state]} value={state !== 'disabled'} onChange={setEnabled} />
				{state !== 'disabled' && (
					<>
						<SyncDetails />
						<MenuRow icon='sync-outline' label='Sync now' onPress={syncNow} />
					</>
				)}
				{state !== 'signed_out' && (
					<MenuRow destructive icon='trash-outline' label='Erase iCloud copy' onPress={handleErase} />
				)}
			</Card>
		</Section>
	);
};
