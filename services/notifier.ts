import type { Unsubscribe } from '@/types/basics';
import type { DueNotice } from '@/types/notice';

export type NoticePermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications, one an invoice. */
export interface Notifier {
	permission(): Promise<NoticePermission>;
	askPermission(): Promise<NoticePermission>;
	scheduled(): Promise<DueNotice[]>;
	/** Replaces the invoice's earlier notice. */
	schedule(notice: DueNotice): Promise<void>;
	cancel(invoiceId: string): Promise<void>;
	/** Also reports the tap that launched the app. */
	onTap(listener: (invoiceId: string) => void): Unsubscribe;
}
