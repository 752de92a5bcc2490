import './global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Shell } from '@/components/Shell/Shell';
import type { Services } from '@/services';

const routes = require.context('./app');

void preventAutoHideAsync();

interface AppProps {
	services: Services;
}

export const App = ({ services }: AppProps): ReactNode => (
	<Shell services={services}>
		<ExpoRoot context={routes} />
	</Shell>
);
