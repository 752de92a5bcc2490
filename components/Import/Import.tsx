import { useState, type ReactNode } from 'react';
import { Button, Input, Screen, Text } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { useImportPreview, type ImportKind, type ImportPreview } from '@/hooks/imports/useImportPreview';
import { usePrompts } from '@/hooks/ui/usePrompts';
import { LIMITS } from '@/types/limits';
import { ImportReview } from './ImportReview';
import { IMPORT_LABELS } from './labels';

interface ImportProps {
	kind: ImportKind;
}

export const Import = ({ kind }: ImportProps): ReactNode => {
	const createPreview = useImportPreview(kind);
	const { files } = useServices();
	const { ask } = usePrompts();
	const [pastedText, setPastedText] = useState('');
	const [preview, setPreview] = useState<ImportPreview | null>(null);
	const labels = IMPORT_LABELS[kind];

	if (preview) return <ImportReview kind={kind} preview={preview} onBack={() => setPreview(null)} />;

	const previewFile = async (): Promise<void> => {
		const file = await files.pickText(LIMITS.importBytes);
		if (file.ok) setPreview(await createPreview(file.value));
		else if (file.reason === 'too_large')
			await ask({ title: 'The file is too large', message: 'The limit is 5 MB. Split the list and import each part.' });
	};

	return (
		<Screen
			title={labels.title}
			footer={
				pastedText.trim() !== '' && (
					<Button label='Preview' onPress={async () => setPreview(await createPreview(pastedText))} />
				)
			}>
			<Text tone='soft'>{labels.instructions} You see a preview before anything is saved.</Text>
			<Button variant='outline' icon='document-outline' label='Choose a CSV file' onPress={previewFile} />
			<Input
				multiline
				tall
				label='Or paste cells from a spreadsheet'
				autoCapitalize='none'
				autoCorrect={false}
				value={pastedText}
				onChangeText={setPastedText}
			/>
		</Screen>
	);
};
