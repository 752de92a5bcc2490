import type { ReactNode } from 'react';
import { Button, Text } from '@/components/ui';
import { grantTestSubscription } from '@/dev/app/billing';
import { fillWithSample, type SampleSize } from '@/dev/sample';
import { SAMPLE_PRESETS } from '@/dev/sample/presets';
import { useChange } from '@/hooks/app/useChange';
import { usePrompts } from '@/hooks/ui/usePrompts';

export const SampleDataPanel = (): ReactNode => {
	const addSampleData = useChange(fillWithSample);
	const { toast } = usePrompts();

	const loadSample = async (size: SampleSize): Promise<void> => {
		grantTestSubscription();
		if (await addSampleData(size)) toast('Sample data added');
	};

	return (
		<>
			<Text tone='soft'>Adds made-up records to what is already there, and grants Pro.</Text>
			{Object.values(SAMPLE_PRESETS).map(({ label, size }) => (
				<Button key={label} variant='outline' label={label} onPress={() => loadSample(size)} />
			))}
		</>
	);
};
