import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Role } from '@/context/tokens';
import { usePalette } from '@/hooks/ui/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
	name: IconName;
	size?: number;
	tone?: Role;
}

export const Icon = ({ name, size = 20, tone = 'ink' }: IconProps): ReactNode => (
	<Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />
);

export const IconTile = ({ name }: Pick<IconProps, 'name'>): ReactNode => (
	<View className='h-10 w-10 items-center justify-center rounded-md bg-ink'>
		<Icon name={name} tone='page' />
	</View>
);
