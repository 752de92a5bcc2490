import type { ReactNode } from 'react';
import { Text } from 'react-native';

export default function HomeRoute(): ReactNode {
	return <Text className='p-4 text-2xl'>Sayso</Text>;
}
