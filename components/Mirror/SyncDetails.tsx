import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DetailRow } from '@/components/Backup/DetailRow';
import { Text } from '@/components/ui';
import { useToday } from '@/hooks/app/useToday';
import { useSyncDetails } from '@/hooks/mirror/useSyncDetails';
import type { CalendarDate } from '@/types/basics';
import { calendarDateOf, shortDate } from '@/utils/dates';
import { counted } from '@/utils/wording';

const formatSyncTime = (timestamp: number | null, today: CalendarDate): string => {
	if (timestamp === null) return 'Not yet';
	const date = calendarDateOf(timestamp);
	return `${date === today ? 'Today' : shortDate(date, today)}, ${format(timestamp, 'h:mm a')}`;
};

export const SyncDetails = (): ReactNode => {
	const { lastSavedAt, lastReadAt, pendingCount, skippedFiles } = useSyncDetails();
	const today = useToday();
	return (
		<View className='gap-1.5 py-1'>
			<DetailRow label='Last saved' value={formatSyncTime(lastSavedAt, today)} />
			<DetailRow label='Last read' value={formatSyncTime(lastReadAt, today)} />
			{pendingCount !== undefined && (
				<DetailRow label='Waiting to save' value={pendingCount === 0 ? 'Nothing' : counted(pendingCount, 'change')} />
			)}
			{skippedFiles.downloading > 0 && (
				<DetailRow label='Waiting to download' value={counted(skippedFiles.downloading, 'file')} />
			)}
			{skippedFiles.damaged > 0 && (
				<Text look='caption' tone='warning'>
					{counted(skippedFiles.damaged, 'file')} could not be read. Sayso will keep trying.
				</Text>
			)}
			{skippedFiles.newer_version > 0 && (
				<Text look='caption' tone='warning'>
					Update Sayso to read {counted(skippedFiles.newer_version, 'file')} from a newer version.
				</Text>
			)}
		</View>
	);
};
