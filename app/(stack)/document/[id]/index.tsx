import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NewDocument } from '@/components/Capture/NewDocument';
import { WithDocument } from '@/components/Documents/WithDocument';
import { Editor } from '@/components/Editor/Editor';
import { NEW_JOB } from '@/hooks/capture/useCapturedJob';
import { useDiscardIfEmpty } from '@/hooks/documents/useDiscardIfEmpty';

export default function DocumentRoute(): ReactNode {
	const { id, fresh, speak } = useLocalSearchParams<{ id: string; fresh?: string; speak?: string }>();
	// Fixed at mount, since `NewDocument` replaces `id` with the saved document's.
	const [isNewDocument] = useState(id === NEW_JOB);
	useDiscardIfEmpty(id, fresh === '1');

	if (isNewDocument) return <NewDocument speakAtOnce={speak === '1'} />;
	return <WithDocument key={id} id={id} screen={Editor} />;
}
