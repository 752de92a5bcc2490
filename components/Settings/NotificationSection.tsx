import type { ReactNode } from 'react';
import { Card, Notice, Section, Toggle } from '@/components/ui';
import { useDueNotices } from '@/hooks/app/useDueNotices';
import { useServices } from '@/hooks/app/useServices';

export const NotificationSection = (): ReactNode => {
	const { device } = useServices();
	const dueNotices = useDueNotices();

	return (
		<Section title='Notifications'>
			<Card className='py-1.5'>
				<Toggle
					label='Due-date notification'
					hint='On the due day, at 9:00 AM'
					value={dueNotices.on}
					onChange={dueNotices.turn}
				/>
			</Card>
			{dueNotices.denied && (
				<Notice
					tone='warning'
					title='Notifications are off for Sayso'
					message='Allow them in your phone’s settings to turn this on.'
					actions={[{ label: 'Open Settings', onPress: () => device.openSettings() }]}
				/>
			)}
		</Section>
	);
};
