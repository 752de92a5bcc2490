import type { Outcome } from '@/types/basics';
import type { Contact } from '@/types/customer';

export interface Pickers {
	/** A photo, scaled down in proportion to fit a PDF's header, as a `data:` address. Null when cancelled. */
	pickLogo(): Promise<string | null>;
	pickContact(): Promise<Outcome<Contact, 'cancelled' | 'denied'>>;
}
