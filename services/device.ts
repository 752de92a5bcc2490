import type { Unsubscribe } from '@/types/basics';

export interface Region {
	/** A BCP 47 tag such as `en-US`. */
	locale: string;
	/** An ISO 3166 code such as `US`. */
	country: string | null;
	currency: string | null;
	decimalSeparator: '.' | ',';
}

export interface Device {
	region: Region;
	appVersion: string;
	policyLinks: { privacy: string; terms: string };
	/** In the phone's time zone. */
	now(): Date;
	newId(): string;
	/** False only when the phone knows that it has no connection. */
	isOnline(): Promise<boolean>;
	onForeground(listener: () => void): Unsubscribe;
	openSettings(): Promise<void>;
	/** Web, `tel:`, `sms:` and `mailto:` addresses. False when no app on the phone takes it. */
	openLink(url: string): Promise<boolean>;
}
