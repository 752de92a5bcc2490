import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CustomerPage } from '@/components/Customers/CustomerPage';

export default function CustomerRoute(): ReactNode {
	return <CustomerPage id={useLocalSearchParams<{ id: string }>().id} />;
}
