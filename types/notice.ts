export interface DueNotice {
	invoiceId: string;
	/** Milliseconds since 1970. */
	fireAt: number;
	title: string;
	body: string;
}
