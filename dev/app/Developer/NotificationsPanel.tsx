import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Choices, MenuRow, Text } from '@/components/ui';
import { standInNotifier, tapNotice } from '@/dev/app/notifier';
import { useDevStore } from '@/dev/app/store';
import { useServices } from '@/hooks/app/useServices';
import type { NoticePermission } from '@/services/notifier';
import { setClock } from '@/store/clock';

const PERMISSION_OPTIONS: Record<NoticePermission, string> = {
	undetermined: 'Not asked',
	granted: 'Granted',
	denied: 'Denied',
};

export const NotificationsPanel = (): ReactNode => {
	const { notifier, device } = useServices();
	const permission = useDevStore((state) => state.noticePermission);
	const { data: notices = [] } = useQuery({
		queryKey: ['scheduledNotices'],
		queryFn: () => notifier.scheduled(),
		gcTime: 0,
	});

	const setPermission = (noticePermission: NoticePermission): void => {
		useDevStore.setState({ noticePermission });
		// The app reads the permission again when the clock store updates.
		setClock(device.now());
	};

	return (
		<>
			{notifier === standInNotifier && (
				<Choices label='Permission' options={PERMISSION_OPTIONS} value={permission} onChange={setPermission} />
			)}
			{notices.length === 0 && <Text tone='soft'>No notifications are scheduled.</Text>}
			{notices.map(({ invoiceId, title, fireAt }) => (
				<MenuRow
					key={invoiceId}
					icon='notifications-outline'
					label={title}
					detail={new Date(fireAt).toLocaleString()}
					onPress={() => tapNotice(invoiceId)}
				/>
			))}
		</>
	);
};
