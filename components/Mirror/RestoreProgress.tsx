import type { ReactNode } from 'react';
import { Card, Meter, Point } from '@/components/ui';
import { useRestoreProgress } from '@/hooks/mirror/useRestoreProgress';
import { counted } from '@/utils/wording';

const TITLE = 'Getting your records from iCloud';

export const RestoreProgress = (): ReactNode => {
	const progress = useRestoreProgress();
	if (!progress) return null;
	return (
		<Card className='gap-3'>
			<Point icon='cloud-download-outline' title={TITLE}>
				{progress.done} of {counted(progress.of, 'file')}. Keep Sayso open and online.
			</Point>
			<Meter label={TITLE} share={progress.done / progress.of} />
		</Card>
	);
};
