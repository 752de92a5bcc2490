import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AddLines } from '@/components/Capture/AddLines';

export default function CaptureRoute(): ReactNode {
	const { into } = useLocalSearchParams<{ into?: string }>();
	return into ? <AddLines documentId={into} /> : <Redirect href='/document/new' />;
}
