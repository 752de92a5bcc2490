import './global.css';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext } from '@/context/services';
import type { Services } from '@/services';

const routes = require.context('./app');

interface AppProps {
	services: Services;
}

export const App = ({ services }: AppProps): ReactNode => (
	<ServicesContext value={services}>
		<ExpoRoot context={routes} />
	</ServicesContext>
);
