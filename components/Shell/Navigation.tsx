import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { OverlayHost } from '@/components/ui';
import { useUpkeep } from '@/hooks/app/useUpkeep';
import { usePalette } from '@/hooks/ui/usePalette';
import { OpenPrompts } from './OpenPrompts';

export const Navigation = (): ReactNode => {
	useUpkeep();
	return (
		<>
			<OverlayHost>
				<Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().page } }} />
			</OverlayHost>
			<OpenPrompts />
		</>
	);
};
