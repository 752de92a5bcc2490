import { wordSet } from './lists';

/** What is wrong with a thing. Saying so describes the job and does not yet order anything. */
export const FAULTS = `
	bad broken broke busted cracked dead died shot toast fried blown blew burnt burned failed failing leak leaks leaking
	leaky leaked drip drips dripping weeping clogged plugged blocked backed backing stopped slow stuck seized frozen froze
	burst rotted rotten rotting rusted rusty corroded worn loose wobbly wobbles rocks sagging sags peeling chipped faded
	torn ripped bent missing damaged dirty filthy dusty greasy grimy moldy crusty nasty gross overgrown noisy humming
	buzzing flickering tripping tripped swollen swelled bulging bulged pitted sticking sticks dragging gone split warped
	crumbling falling fell ruined destroyed trashed scorched melted weak snapped squealing squeaking squeaky screaming screeching
	rattling rattles banging knocking clicking gurgling whistling sparking arcing smoking overflowing overflowed flooded
	flooding pooling seeping sweating lukewarm overheating overheated jammed kinked crushed collapsed sunken leaning lifting
	bubbling blistering flaking cracking chewed frayed shredded shattered dented scratched scuffed yellowed discolored mildewed
	soggy spongy waterlogged infested shorted shorting trips flickers hums stinks smelly drafty uneven crooked outdated obsolete
	rocking wobbling expired bang bangs squeak squeaks rattle knocks
`;

/** Words for what is there already. */
export const EXISTING = 'old older existing original current ancient previous';

/** Everyday words that name no work and no goods. */
export const SMALL_TALK = `
	was were had does go goes going went come comes coming came see sees saw seen seeing look looks looked looking seem
	seems know knows knew think thinks thought thinking says said saying tell tells told telling talk talked talking ask
	asks asked asking call calls called calling text texted email emailed send sent sending hear heard feel feels hope
	hoping wish guess mean means meant remember remind mention mentioned notice noticed notices found finds show shows
	showed showing try tries tried trying let lets keep keeps kept stay staying left leaving live lives lived sit sits
	sitting sat stand standing walk walked walking drove driving meet met bring bringing brought give gave giving take
	taking taken make makes making made use uses happen happens happened start starts started starting stop stops finished
	close closed closing opened sell selling listing buy moved works worked working ran turn turns turned turning kick
	kicking hold holds holding held touch touched touching love loves loved hate hates likes liked decide decided picked
	agree agreed okays sign signed pay schedule scheduled book booked confirm park parked bear swing hosting belongs
	believe worry worried care mind expect plan plans planning wondering complaining barking smell smells sounds reading
	gives offered estimated advertises knew became brings takes lost losing lose heard spoke wrote caught threw
	reads read checked tested arrived headed heading wrapped learn bet swear afford happy glad nice sweet great good fine
	decent perfect beautiful lovely friendly picky cheap expensive fancy easy simple quick tough tricky tight rough
	terrible awful horrible ugly crazy nuts weird funny sick tired busy ready empty able worse worst better best enough
	much many most lots bunch bit super quite real honestly almost already ever sometimes often once soon
	early late ago far how why whether else other others same different such own rest mess shape condition problem
	problems issue issues trouble deal idea reason story news note notes list punch walkthrough estimate invoice
	appointment job project place situation morning afternoon evening night tonight tomorrow yesterday noon day days
	week weeks month months year years monday tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thur
	thurs fri sun january february march april june july august september october november december jan feb aug sept oct
	nov dec christmas thanksgiving easter holidays party wedding birthday vacation lunch coffee weather raining rained
	windy sunny freezing dog dogs puppy cats raccoon raccoons squirrel squirrels traffic town city county street road
	avenue lane address phone cell lockbox keys code repeat referral referred warranty asap cash venmo zelle net due cool high low
	tall wide away alone anymore anyhow either every last least less plenty fourth fifth sixth seventh eighth ninth
	tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth thirtieth
	understand explain explained suggest suggested prefer prefers promised warned complained complains forgets realize realized
	wonder suppose assume guessing expecting considering discussing discussed visiting traveling travelling retiring retired
	pregnant elderly allergic nervous excited upset angry annoyed embarrassed desperate lucky unlucky obvious dangerous
	ridiculous disgusting gorgeous amazing awesome interesting important urgent possible impossible necessary available
	convenient straightforward disaster nightmare headache surprise shame luck hurry favor chance question answer guarantee
	opinion decision option options choice difference moment minute minutes weekends summer autumn
	anniversary graduation funeral surgery hospital school college neighborhood subdivision highway downtown storms
	hurricane hail lightning voicemail message photos payment receipt paperwork
`;

/** Words that say a thing needs no work: "the panel's fine". */
export const APPROVAL_WORDS = wordSet('fine good great decent perfect');

/** Faults that no repair puts right, so that naming a price book part with one of them requests that part. */
export const TERMINAL_FAULTS = wordSet(
	'bad broken broke busted cracked dead shot toast fried blown burnt burned failed seized snapped torn worn',
);

/** Small talk words that can open the name of goods: "low voltage transformer". */
export const ATTRIBUTIVE_WORDS = wordSet(
	'high low dog city county street town quick phone christmas night weather tall wide walk stop contractor builder baby storm hurricane',
);

/** Small talk words that can end the name of goods: "exit sign". */
export const EVERYDAY_GOODS = wordSet('sign stop cell key code phone warranty plan walk project job');

/** Verbs for a customer's choice of goods: "the fan she picked". */
export const CHOOSING_VERBS = wordSet('likes liked wants want wanted picked chose needs need');

/** Verbs that say what goods are for, and name no work: "to protect the heater". */
export const PURPOSE_VERBS = wordSet('protect match prevent avoid reach support fit feed serve catch satisfy pass');
