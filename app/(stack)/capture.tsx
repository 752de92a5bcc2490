import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Capture } from '@/components/Capture/Capture';

export default function CaptureRoute(): ReactNode {
	const { into } = useLocalSearchParams<{ into?: string }>();
	if (!into) return <Redirect href='/document/new' />;
	return <Capture documentId={into} onSaved={() => router.dismissTo(`/document/${into}`)} />;
}
