import { wordSet } from '@/utils/text/vocabulary/lists';

/** Whatever follows one of these is a name. */
export const TITLES = wordSet('misses missus mister miz mr mrs ms mx');

/** A name often follows one of these: "Dr. Stone", "her husband Mark". */
export const ROLES = wordSet(`
	attn aunt boyfriend brother captain client coach cousin cust customer dad daughter doc doctor dr father friend
	girlfriend grandma grandpa homeowner husband judge landlady landlord manager miss mom mother neighbor officer owner
	partner pastor prof professor rabbi realtor renter rev reverend senor senora sister son tenant uncle wife
`);

/** A person follows each of these. `_` joins two words. */
export const INTRODUCTIONS = wordSet(`
	ask ask_for asked bid_for call called check_with client_is contact customer_is email estimate_for invoice_for is_for
	job_for meet met met_with name name_is named owner_is quote_for referred_by remind spoke_to spoke_with talk_to
	talked_to talked_with tell tenant_is text texted thank thanks told
`);

/** Only people do these. */
export const PERSON_VERBS = wordSet(`
	agreed approved asked asks called decided emailed likes mentioned okayed owes paid pays picked prefers requested
	said says texted thinks told want wanted wants
`);

/** These come before people a little more often than before things. */
export const WEAK_LEADS = wordSet('at by for from per with');

/** These come after people a little more often than after things. */
export const WEAK_VERBS = wordSet('had has need needs will would');

/** A family name comes before these: "the Stone residence". */
export const HOUSEHOLD_WORDS = wordSet('account family household job place property residence');

/** Parts of a saved name that point to nobody by themselves. */
export const NAME_FILLERS = wordSet(`
	and co corp da de del della den der di du el ii iii inc jr la le llc ltd mac mc of sr st the von
`);
