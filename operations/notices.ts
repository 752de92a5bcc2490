import { readFallingDue } from '@/db/documents/list';
import { settingsStore } from '@/store/settings';
import type { DueNotice } from '@/types/notice';
import { dueNotice, firstNoticeDay, MAX_NOTICES } from '@/utils/documents/notices';
import type { Runtime } from './runtime';

const wantedNotices = async ({ db, services: { notifier, device } }: Runtime): Promise<DueNotice[]> => {
	if (!settingsStore.getState().dueNotices || (await notifier.permission()) !== 'granted') return [];
	const now = device.now();
	const invoices = await db.read((tx) => readFallingDue(tx, firstNoticeDay(now), MAX_NOTICES));
	return invoices.map((invoice) => dueNotice(invoice, now, device.region.locale));
};

const isSame = (a: DueNotice, b: DueNotice): boolean =>
	a.invoiceId === b.invoiceId && a.fireAt === b.fireAt && a.title === b.title && a.body === b.body;

/** Makes the phone's schedule match the unpaid invoices. Nothing else schedules or cancels a notification. */
export const reconcileNotices = async (runtime: Runtime): Promise<void> => {
	const { notifier } = runtime.services;
	const wanted = await wantedNotices(runtime);
	const scheduled = await notifier.scheduled();
	for (const { invoiceId } of scheduled) {
		if (!wanted.some((notice) => notice.invoiceId === invoiceId)) await notifier.cancel(invoiceId);
	}
	for (const notice of wanted) {
		if (!scheduled.some((other) => isSame(notice, other))) await notifier.schedule(notice);
	}
};
