import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useDueNotices } from '@/hooks/app/useDueNotices';
import { usePrompts } from '@/hooks/ui/usePrompts';

const PERMISSION_DENIED = {
	title: 'Notifications are off for Sayso',
	message: 'Allow them in your phone’s settings, then turn on due-date notifications in Sayso’s Settings.',
};

/** Shown on unpaid invoices until the user has answered it once. */
export const DueNotificationOffer = (): ReactNode => {
	const dueNotices = useDueNotices();
	const { ask } = usePrompts();
	if (dueNotices.offered) return null;

	const enableNotifications = async (): Promise<void> => {
		const isEnabled = await dueNotices.turn(true);
		if (!isEnabled) await ask(PERMISSION_DENIED);
	};

	return (
		<Notice
			icon='notifications-outline'
			title='Know when an invoice is due'
			message='Get a notification at 9:00 AM on the due date.'
			actions={[
				{ label: 'Turn on', onPress: enableNotifications },
				{ label: 'No thanks', onPress: () => dueNotices.turn(false) },
			]}
		/>
	);
};
