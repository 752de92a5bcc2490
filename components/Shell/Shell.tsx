import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RuntimeContext } from '@/context/runtime';
import { useStartup } from '@/hooks/app/useStartup';
import type { Services } from '@/services';
import { CannotOpen } from './CannotOpen';
import { Colors } from './Colors';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

interface ShellProps {
	services: Services;
	children: ReactNode;
}

/** Holds the splash screen until the database is open, then gives every screen what it needs. */
export const Shell = ({ services, children }: ShellProps): ReactNode => {
	const [fontsLoaded, fontFailure] = useFonts(FONTS);
	const [started, retry] = useStartup(services);
	const ready = started !== null && (fontsLoaded || fontFailure !== null);

	useEffect(() => {
		if (ready) hide();
	}, [ready]);

	if (!ready) return null;
	return (
		<GestureHandlerRootView>
			<Colors>
				{started.ok ? (
					<RuntimeContext value={started.value}>
						<QueryClientProvider client={started.value.queries}>{children}</QueryClientProvider>
					</RuntimeContext>
				) : (
					<CannotOpen reason={started.reason} onRetry={retry} />
				)}
			</Colors>
		</GestureHandlerRootView>
	);
};
