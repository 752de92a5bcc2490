import { subDays } from 'date-fns/subDays';
import { isBackupDue } from '@/utils/backup/reminder';

const NOW = new Date(2027, 5, 1, 12).getTime();

const toTimestamp = (ageInDays) => (ageInDays === null ? null : subDays(NOW, ageInDays).getTime());

it.each([
	{ documentAge: null, backupAge: null, dismissalAge: null, expected: false },
	{ documentAge: 29, backupAge: null, dismissalAge: null, expected: false },
	{ documentAge: 30, backupAge: null, dismissalAge: null, expected: true },
	{ documentAge: 90, backupAge: 29, dismissalAge: null, expected: false },
	{ documentAge: 90, backupAge: 30, dismissalAge: null, expected: true },
	{ documentAge: 90, backupAge: 60, dismissalAge: 29, expected: false },
	{ documentAge: 90, backupAge: 60, dismissalAge: 30, expected: true },
])(
	'is $expected with ages in days of document $documentAge, backup $backupAge and dismissal $dismissalAge',
	({ documentAge, backupAge, dismissalAge, expected }) => {
		const times = {
			firstDocumentAt: toTimestamp(documentAge),
			lastBackupAt: toTimestamp(backupAge),
			reminderDismissedAt: toTimestamp(dismissalAge),
		};

		expect(isBackupDue(times, NOW)).toBe(expected);
	},
);
