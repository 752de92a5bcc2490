import { useMemo, useState, type ReactNode } from 'react';
import { Button, Card, Meter, Point, Sheet, Text } from '@/components/ui';
import { useBackupImport } from '@/hooks/backup/useBackupImport';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePrompts } from '@/hooks/ui/usePrompts';
import type { Backup } from '@/types/backup';
import { contentsOf } from '@/utils/backup/file';
import { calendarDateOf, longDate } from '@/utils/dates';
import { DetailRow } from './DetailRow';

interface RestoreSheetProps {
	backup: Backup;
	onClose(): void;
}

export const RestoreSheet = ({ backup, onClose }: RestoreSheetProps): ReactNode => {
	const { applyBackup } = useBackupImport();
	const { toast } = usePrompts();
	const format = useFormat();
	const contents = useMemo(() => contentsOf(backup), [backup]);
	const [progress, setProgress] = useState<number | null>(null);
	const isRestoring = progress !== null;

	const handleRestore = async (): Promise<void> => {
		setProgress(0);
		const committed = await applyBackup(backup, setProgress);
		setProgress(null);
		if (!committed) return;
		toast('Backup restored');
		onClose();
	};

	const handleClose = (): void => {
		if (!isRestoring) onClose();
	};

	return (
		<Sheet
			title='Restore this backup?'
			onClose={handleClose}
			footer={<Button label={isRestoring ? 'Restoring…' : 'Restore'} onPress={handleRestore} />}>
			<Point icon='archive-outline' title={contents.business || 'Sayso backup'}>
				Made {longDate(calendarDateOf(backup.madeAt))}
			</Point>
			<Card className='gap-1.5'>
				<DetailRow label='Estimates' value={format.number(contents.estimates)} />
				<DetailRow label='Invoices' value={format.number(contents.invoices)} />
				<DetailRow label='Payments' value={format.number(contents.payments)} />
				<DetailRow label='Customers' value={format.number(contents.customers)} />
				<DetailRow label='Prices' value={format.number(contents.prices)} />
				{contents.hasLogo && <DetailRow label='Logo' value='Included' />}
			</Card>
			<Text look='caption'>
				Restoring adds what is missing and brings back deleted documents, customers and prices. Your newer work stays as
				it is.
			</Text>
			{isRestoring && <Meter label='Restoring' share={progress} />}
		</Sheet>
	);
};
