import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSetting } from '@/hooks/app/useSetting';
import { TabBar, TABS } from './TabBar';

export const MainTabs = (): ReactNode => {
	const [onboarded] = useSetting('onboarded');
	if (!onboarded) return <Redirect href='/onboarding' />;
	return (
		<Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			{TABS.map(({ name }) => (
				<Tabs.Screen key={name} name={name} />
			))}
		</Tabs>
	);
};
