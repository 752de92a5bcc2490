import { phraseList, wordSet } from './lists';

/** People whose prices are not the speaker's. */
export const THIRD_PARTIES = wordSet(`
	adjuster insurance company outfit contractor builder dealer dealership franchise neighbor neighbors brother cousin
	nephew uncle buddy friend somebody someone realtor inspector
`);

/** Those who charge a fee that is passed on to the customer. */
export const FEE_COLLECTORS = wordSet(
	'city county town township village state utility dump landfill station building hoa yard',
);

/** Verbs that report a price which their subject gave. */
export const QUOTING_VERBS: ReadonlySet<string> = new Set(
	phraseList('told her, told him, told them, gave, offered, estimated, came in at, advertises'),
);
