import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Capture } from './Capture';

interface AddLinesProps {
	documentId: string;
}

/** Shows Capture for an existing document, and returns to its editor once the lines are saved. */
export const AddLines = ({ documentId }: AddLinesProps): ReactNode => {
	const [isSaved, setIsSaved] = useState(false);
	// `dismissTo` matches by route name, so it would overwrite a document that a notification opened above this screen.
	const isFocused = useIsFocused();
	useEffect(() => {
		if (isSaved && isFocused) router.dismissTo(`/document/${documentId}`);
	}, [isSaved, isFocused, documentId]);

	return <Capture documentId={documentId} onSaved={() => setIsSaved(true)} />;
};
