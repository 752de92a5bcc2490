import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const REMINDER_INTERVAL_DAYS = 30;

interface BackupTimes {
	firstDocumentAt: number | null;
	lastBackupAt: number | null;
	reminderDismissedAt: number | null;
}

/** True if a document exists and the latest of the given times is at least `REMINDER_INTERVAL_DAYS` before `now`. */
export const isBackupDue = (
	{ firstDocumentAt, lastBackupAt, reminderDismissedAt }: BackupTimes,
	now: number,
): boolean => {
	if (firstDocumentAt === null) return false;
	const intervalStart = Math.max(firstDocumentAt, lastBackupAt ?? 0, reminderDismissedAt ?? 0);
	return differenceInCalendarDays(now, intervalStart) >= REMINDER_INTERVAL_DAYS;
};
