import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { WithDocument } from '@/components/Documents/WithDocument';
import { Editor } from '@/components/Editor/Editor';
import { useDiscardIfEmpty } from '@/hooks/documents/useDiscardIfEmpty';

export default function EditorRoute(): ReactNode {
	const { id, fresh } = useLocalSearchParams<{ id: string; fresh?: string }>();
	useDiscardIfEmpty(id, fresh === '1');
	return <WithDocument id={id} screen={Editor} />;
}
