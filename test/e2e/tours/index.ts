import { visitConflictScreens } from './conflicts';
import { visitEmptyScreens } from './empty';
import { visitErrorScreens } from './errors';
import { visitEstimateScreens } from './estimate';
import { visitInvoiceScreens } from './invoice';
import { visitListScreens } from './lists';
import { visitRecordingScreens } from './recording';

export const TOURS = {
	empty: visitEmptyScreens,
	lists: visitListScreens,
	estimate: visitEstimateScreens,
	invoice: visitInvoiceScreens,
	recording: visitRecordingScreens,
	conflict: visitConflictScreens,
	error: visitErrorScreens,
};
