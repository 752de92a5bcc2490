import { useState, type ReactNode } from 'react';
import { Card, MenuRow, Section, Sheet } from '@/components/ui';
import { BackendPanel } from './BackendPanel';
import { NotificationsPanel } from './NotificationsPanel';
import { PlansPanel } from './PlansPanel';
import { RequestsPanel } from './RequestsPanel';
import { SampleDataPanel } from './SampleDataPanel';

const PANELS = {
	backend: { icon: 'server-outline', label: 'Backend', Content: BackendPanel },
	requests: { icon: 'cloud-upload-outline', label: 'Requests sent', Content: RequestsPanel },
	notifications: { icon: 'notifications-outline', label: 'Notifications scheduled', Content: NotificationsPanel },
	plans: { icon: 'card-outline', label: 'Test plans and drafts used', Content: PlansPanel },
	sampleData: { icon: 'albums-outline', label: 'Sample data', Content: SampleDataPanel },
} as const;

/** Controls for the stand-ins. The dev entry point passes it to Settings. */
export const DeveloperSection = (): ReactNode => {
	const [openPanel, setOpenPanel] = useState<(typeof PANELS)[keyof typeof PANELS] | null>(null);
	return (
		<Section title='Developer'>
			<Card className='py-1'>
				{Object.values(PANELS).map((panel) => (
					<MenuRow
						key={panel.label}
						leadsOn
						icon={panel.icon}
						label={panel.label}
						onPress={() => setOpenPanel(panel)}
					/>
				))}
			</Card>
			{openPanel && (
				<Sheet title={openPanel.label} onClose={() => setOpenPanel(null)}>
					<openPanel.Content />
				</Sheet>
			)}
		</Section>
	);
};
