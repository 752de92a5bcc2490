import type { ReactNode } from 'react';
import { RestoreBackupRow } from '@/components/Backup/RestoreBackupRow';
import { Card } from '@/components/ui';
import { RestoreProgress } from './RestoreProgress';

/** Either kind of restore sets the `onboarded` setting. */
export const RestoreOffer = (): ReactNode => (
	<>
		<RestoreProgress />
		<Card className='py-1.5'>
			<RestoreBackupRow detail='Used Sayso on another phone?' />
		</Card>
	</>
);
