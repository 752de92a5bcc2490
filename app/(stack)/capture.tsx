import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Capture } from '@/components/Capture/Capture';

export default function CaptureRoute(): ReactNode {
	const { into, speak } = useLocalSearchParams<{ into?: string; speak?: string }>();
	return <Capture documentId={into} speakAtOnce={speak === '1'} />;
}
