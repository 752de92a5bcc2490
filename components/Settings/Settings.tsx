import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BackupSettings } from '@/components/Backup/BackupSettings';
import { MirrorSettings } from '@/components/Mirror/MirrorSettings';
import { Card, Choices, MenuRow, Section, TabScreen, Text } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { useSetting } from '@/hooks/app/useSetting';
import { BusinessSection } from './BusinessSection';
import { NotificationSection } from './NotificationSection';
import { PlanSection } from './PlanSection';

const APPEARANCE_OPTIONS = { system: 'System', light: 'Light', dark: 'Dark' };

export const Settings = (): ReactNode => {
	const { device, SettingsExtra } = useServices();
	const [appearance, setAppearance] = useSetting('appearance');

	return (
		<TabScreen title='Settings'>
			<BusinessSection />
			<PlanSection />
			<NotificationSection />
			<MirrorSettings />
			<BackupSettings />
			<Section title='Theme'>
				<Choices label='Theme' options={APPEARANCE_OPTIONS} value={appearance} onChange={setAppearance} />
			</Section>
			<Section title='About'>
				<Card className='py-1'>
					<MenuRow
						leadsOn
						icon='lock-closed-outline'
						label='Privacy'
						detail='What stays on your phone, and what is sent'
						onPress={() => router.navigate('/privacy')}
					/>
					<MenuRow
						leadsOn
						icon='reader-outline'
						label='Terms of Use'
						onPress={() => device.openLink(device.policyLinks.terms)}
					/>
				</Card>
				<Text look='caption' className='text-center'>
					Sayso {device.appVersion}
				</Text>
			</Section>
			{SettingsExtra && <SettingsExtra />}
		</TabScreen>
	);
};
