import type { ReactNode } from 'react';
import type { StartFailure } from '@/hooks/app/useStartup';
import { Trouble } from './Trouble';

const KEEP_THE_APP = 'Do not delete the app, since your records are in it.';

const WORDING: Record<StartFailure, { title: string; message: string }> = {
	newer_version: {
		title: 'Update Sayso to go on',
		message: `A newer version saved your records, and this one has left them as they are. ${KEEP_THE_APP}`,
	},
	migration_failed: {
		title: 'The update could not finish',
		message: `Your records are just as they were. Free some space on your phone, then try again. ${KEEP_THE_APP}`,
	},
	unreadable: {
		title: 'Your records could not be opened',
		message: `Nothing was changed. Restart your phone, then try again. ${KEEP_THE_APP}`,
	},
};

interface CannotOpenProps {
	reason: StartFailure;
	onRetry(): void;
}

export const CannotOpen = ({ reason, onRetry }: CannotOpenProps): ReactNode => (
	<Trouble {...WORDING[reason]} onRetry={onRetry} />
);
