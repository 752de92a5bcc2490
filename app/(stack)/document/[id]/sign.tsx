import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WithDocument } from '@/components/Documents/WithDocument';
import { Signing } from '@/components/Signing/Signing';

export default function SigningRoute(): ReactNode {
	return <WithDocument id={useLocalSearchParams<{ id: string }>().id} action='sign' screen={Signing} />;
}
