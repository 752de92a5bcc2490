import { wordSet } from '@/utils/text/vocabulary/lists';

/** Before a word these make it a thing, and after it a verb: "the wood", "bill the call". */
export const DETERMINERS = wordSet(`
	a an another any each every her him his it its me my no our some that the their them these this those us your
`);

/** Words that hold a sentence together, and are in no street name. */
export const GRAMMAR_WORDS = wordSet(`
	about above across after along also am and are around as at be because been before behind below between both but by
	can could did do does down for from get go had has have he here i if in inside into is just like may might must near
	need needs not of off on onto or out outside over per plus she should so than then there they through to too under
	until up was we were what when where which while who will with without would you
`);

/** What follows one of these is a verb or a stuff: "I'll bill", "a ton of stone". No apostrophes. */
export const VERB_LEADS = wordSet('can dont gonna he i id ill lets of she they theyll we wed well will you youll');

/** They take a capital letter without being names. */
export const CALENDAR_WORDS = wordSet(`
	monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thurs fri sat sun january february
	march april may june july august september october november december jan feb mar apr jun jul aug sep sept oct nov
	dec christmas easter halloween thanksgiving
`);

/** Common talk that the Dale-Chall list, which is of children's words, lacks. */
export const EVERYDAY_WORDS = wordSet(`
	account actually additional agent already alright anymore anyone anywhere apartment app appointment approve approx
	approximately area asap assume available average basic basically biweekly budget cancel cash certified client closer
	code commercial complete completely condo confirm contact contract contractor cord corroded couple credit current
	cust custom damage definitely depend detail disconnect dispose due email entire equipment especially etc eventually
	exactly existing extra final finally flaky free gonna gotta guy half hmm hoa homeowner honestly hourly however
	include including info initial inspector insurance issue item kinda landlady landlord later likely local location
	lockbox manager max maximum medium mention message minimum minor minus mobile model monthly multiple nah necessary
	nope normal normally ok okay online option optional original otherwise overall owner payment per percent plus pm
	possibly prefer previous probably problem project property purchase qty quantity realtor reason receipt recent
	recommend regular relocate request require residence residential rest schedule section separate serial seriously
	similar site situation slightly sorta special specific std supplier supposed system tbd tech technician temporary
	tenant text total totally typical uh um unless update upper usual usually various venmo versus via wanna weekday
	weekend weekly whatever whenever whoever yeah yep zelle
`);
