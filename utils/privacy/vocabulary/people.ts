import { wordSet } from '@/utils/text/vocabulary/lists';

/** Whatever follows one of these is a name. */
export const TITLES = wordSet('misses missus mister miz mr mrs ms mx');

/** These are titles only when a name follows, and are then removed with it. */
export const AMBIGUOUS_TITLES = wordSet('doctor dr miss');

/** A name often follows one of these: "Dr. Stone", "her husband Mark". */
export const ROLES = wordSet(`
	attn aunt boyfriend brother captain client coach cousin cust customer dad daughter doc doctor dr father friend
	girlfriend grandma grandpa homeowner husband judge landlady landlord manager miss mom mother neighbor officer owner
	partner pastor prof professor rabbi realtor renter rev reverend senor senora sister son tenant uncle wife
`);

/** A person follows each of these. `_` joins two words. */
export const INTRODUCTIONS = wordSet(`
	ask ask_for asked bid_for bill_to call called cc check_with contact dear email estimate_for hello hi invoice
	invoice_for is_for job_for meet met met_with name name_is named quote quote_for quoted referred_by remind spoke_to
	spoke_with talk_to talked_to talked_with tell text texted thank thanks told
`);

/** Only people do these. */
export const PERSON_VERBS = wordSet(`
	agreed approved asked asks bought called complained confirmed decided emailed hates insists knows likes loves
	mentioned okayed owes paid pays picked prefers requested said says signed texted texts thinks told want wanted wants
`);

/** These come before people a little more often than before things. */
export const WEAK_LEADS = wordSet('at by for from per with');

/** These come after people a little more often than after things. */
export const WEAK_VERBS = wordSet('had has need needs will would');

/** A family name precedes these: "the Stone residence". */
export const HOUSEHOLD_WORDS = wordSet('account family household residence');

/** A family name or an adjective precedes these: "the Brown house". */
export const PREMISES_WORDS = wordSet('condo estimate home house invoice job place project property quote rental');

/** A speech recognizer may write these as separate words: "mc allister". */
export const SURNAME_PREFIXES = wordSet('mac mc o');

/** Parts of a saved name that point to nobody by themselves. */
export const NAME_FILLERS = wordSet(`
	and co corp da de del della den der di du el ii iii inc jr la le llc ltd mac mc of sr st the von
`);

/** Generic words in the saved name of a business or household. They are removed only as a part of that name. */
export const BUSINESS_WORDS = wordSet(`
	apartments association auto bakery bar builders building cafe center clinic club company condo condos construction
	dental diner estate family farm farms grill group hoa homes hotel inn management market motel office pizza
	properties property realty rentals restaurant salon school service services shop storage store studio
`);
