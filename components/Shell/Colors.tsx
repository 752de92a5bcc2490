import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SchemeContext } from '@/context/scheme';
import { PALETTES } from '@/context/tokens';
import { useSetting } from '@/hooks/app/useSetting';

interface ColorsProps {
	children: ReactNode;
}

/** Gives each colour role its light or dark value. */
export const Colors = ({ children }: ColorsProps): ReactNode => {
	const [appearance] = useSetting('appearance');
	const system = useColorScheme() === 'dark' ? 'dark' : 'light';
	const scheme = appearance === 'system' ? system : appearance;
	const palette = PALETTES[scheme];
	const variables = useMemo(() => vars(palette), [palette]);

	useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

	return (
		<SchemeContext value={scheme}>
			<StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
			<View style={variables} className='flex-1 bg-page'>
				{children}
			</View>
		</SchemeContext>
	);
};
