import { onceSuccessful } from '@/platform/promises';
import { openSqlite } from '@/platform/sqlite';
import type { Services } from '@/services';
import type { SqlConnection, SqlValue } from '@/services/sqlite';

/** Longer than a page that is being reloaded keeps its lock. */
const NOTICE_DELAY_MS = 500;

const holdLock = onceSuccessful(async () => {
	const notice = document.createElement('div');
	notice.role = 'alert';
	notice.textContent = 'Sayso is open in another tab. Close that tab to carry on here.';
	notice.style.cssText =
		'position:fixed;inset:0;z-index:1;display:grid;place-items:center;padding:24px;text-align:center;' +
		'font:18px system-ui;color-scheme:light dark;background:Canvas;color:CanvasText';
	const timer = setTimeout(() => document.body.append(notice), NOTICE_DELAY_MS);

	await new Promise<void>((granted) => {
		// The inner promise never settles, so the lock is held until the tab closes.
		navigator.locks.request('sayso.database', () => new Promise(() => granted()));
	});
	clearTimeout(timer);
	notice.remove();
});

let activeConnection: SqlConnection | undefined;

/** Only one tab can have the database's files open, so a second one waits its turn. */
export const openSqliteInOneTab: Services['openSqlite'] = async () => {
	await holdLock();
	// A browser has no shared memory, so SQLite can open a write-ahead log only under an exclusive lock.
	activeConnection = await openSqlite('EXCLUSIVE');
	return activeConnection;
};

/** Runs a statement on the open database, for browser flows and the console. */
export const querySqlite = async (sql: string): Promise<SqlValue[][] | undefined> => activeConnection?.query(sql, []);
