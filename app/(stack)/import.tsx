import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Import } from '@/components/Import/Import';

export default function ImportRoute(): ReactNode {
	return <Import kind={useLocalSearchParams().kind === 'customers' ? 'customers' : 'prices'} />;
}
