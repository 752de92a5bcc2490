import { useNavigation } from 'expo-router';
import { Activity, startTransition, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { WithDocument } from '@/components/Documents/WithDocument';
import { Editor } from '@/components/Editor/Editor';
import { useToday } from '@/hooks/app/useToday';
import { NEW_JOB, useCapturedJob } from '@/hooks/capture/useCapturedJob';
import { useProfile } from '@/hooks/profile/useProfile';
import { createPlaceholderDocument } from '@/utils/documents/defaults';
import { Capture } from './Capture';

interface DocumentNavigation {
	setParams(params: { id: string; fresh: '1' }): void;
}

interface NewDocumentProps {
	speakAtOnce: boolean;
}

/** Shows Capture, then the saved document's editor. The editor is pre-rendered, so that a draft only has to add its lines. */
export const NewDocument = ({ speakAtOnce }: NewDocumentProps): ReactNode => {
	const navigation = useNavigation<DocumentNavigation>();
	const { job } = useCapturedJob(NEW_JOB);
	const placeholder = createPlaceholderDocument(job.type, useProfile(), useToday());
	const [savedId, setSavedId] = useState<string | null>(null);

	// NativeWind never releases the subscriptions of a tree that stays hidden, so the editor waits for the first draft.
	const [hasStartedDraft, setHasStartedDraft] = useState(false);
	const prerenderEditor = (): void => startTransition(() => setHasStartedDraft(true));

	const showEditor = (documentId: string): void => {
		AccessibilityInfo.announceForAccessibility('Saved. Editing the new document.');
		setSavedId(documentId);
	};

	// This re-renders the navigator, so it follows the editor's first frame.
	useEffect(() => {
		if (savedId) navigation.setParams({ id: savedId, fresh: '1' });
	}, [navigation, savedId]);

	return (
		<>
			{!savedId && <Capture speakAtOnce={speakAtOnce} onDraftStart={prerenderEditor} onSaved={showEditor} />}
			{(hasStartedDraft || savedId) && (
				<Activity mode={savedId ? 'visible' : 'hidden'}>
					<WithDocument id={savedId ?? NEW_JOB} placeholder={savedId ? undefined : placeholder} screen={Editor} />
				</Activity>
			)}
		</>
	);
};
