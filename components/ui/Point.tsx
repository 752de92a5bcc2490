import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface PointProps {
	icon: IconName;
	title: string;
	children: ReactNode;
}

/** One point of an explanation. */
export const Point = ({ icon, title, children }: PointProps): ReactNode => (
	<View className='flex-row gap-3'>
		<IconTile name={icon} />
		<View className='flex-1'>
			<Text look='strong'>{title}</Text>
			<Text look='caption'>{children}</Text>
		</View>
	</View>
);
