import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WithDocument } from '@/components/Documents/WithDocument';
import { Preview } from '@/components/Preview/Preview';

export default function PreviewRoute(): ReactNode {
	return <WithDocument id={useLocalSearchParams<{ id: string }>().id} action='export' screen={Preview} />;
}
