import { wordSet } from '@/utils/text/vocabulary/lists';
import { wordGroups } from './groups';

/** Ways to write one word of an address, parted by `/`. The lists below use the first. */
export const ADDRESS_SPELLINGS = wordGroups(`
	street/st/str avenue/ave/av road/rd boulevard/blvd lane/ln drive/dr court/ct place/pl circle/cir terrace/ter/terr
	trail/trl parkway/pkwy highway/hwy route/rt/rte square/sq crescent/cres crossing/xing heights/hts point/pt cove/cv
	turnpike/tpke way/wy mount/mt north/n south/s east/e west/w northeast/ne northwest/nw southeast/se southwest/sw
	apartment/apt suite/ste building/bldg
`);

/** These end a street name and seldom mean anything else on a job. */
export const STREET_TYPES = wordSet('avenue boulevard crescent highway lane parkway road street turnpike');

/** These end a street name too, but so does "gravel drive" or "three way". */
export const LOOSE_STREET_TYPES = wordSet('circle court drive place terrace trail way');

/** These are more often plain words than the end of a street name. */
export const RARE_STREET_TYPES = wordSet(`
	alley bend bluff canyon close commons corners cove creek crest crossing estates forest gardens glen green grove
	harbor haven heights hill hills hollow knoll landing loop manor meadow meadows mews oaks park pass path pike plaza
	point ridge row run shores springs square trace valley view village vista walk woods
`);

/** These come before the name: "Calle Serena". */
export const LEADING_STREET_TYPES = wordSet('avenida calle camino paseo rue via');

/** With a number after it, each is an address. `_` joins two words. */
export const NUMBERED_PLACES = wordSet('county_road highway o_box office_box po_box route state_road');

export const DIRECTIONS = wordSet('east north northeast northwest south southeast southwest west');

export const UNIT_WORDS = wordSet('apartment building lot number suite unit');

/** Plain words that streets are often named with. */
export const STREET_NAME_WORDS = wordSet(`
	apple ash bay beach bear beech birch brick bridge broad brook canal canyon cedar center central cherry chestnut
	church cliff club college copper country county creek cypress deer division dogwood eagle elm farm ferry field
	forest fox front garden gate glen grand granite green grove harbor hemlock hickory high hill holly indian iron
	island ivy juniper king lake laurel lawn liberty lilac locust magnolia main maple market meadow mill mount mountain
	myrtle oak ocean old olive orange orchard palm park peach pearl pine pleasant pond poplar post prairie queen
	railroad ranch redwood ridge river rock rose saint school shady shore slate spring spruce state station stone summer
	sunset union valley view vine wall walnut water well willow wood
`);

/** An address often follows one of these. `_` joins two words. */
export const PLACE_LEADS = wordSet('addr address address_is at location on site_is');

/** After these a number and a name are an address, with no "Street" or "Road". */
export const ADDRESS_LEADS = wordSet(`
	addr address address_is here_at house_at im_at is_at job_at live_at lives_at located_at out_at over_at property_at
	rental_at were_at
`);

/** Those that are also plain words, such as IN and OR, count only before a ZIP code. */
export const STATES = wordSet(`
	al ak az ar ca co ct de dc fl ga hi id il in ia ks ky la me md ma mi mn ms mo mt ne nv nh nj nm ny nc nd oh ok or pa
	ri sc sd tn tx ut vt va wa wv wi wy alabama alaska arizona arkansas california carolina colorado connecticut dakota
	delaware florida georgia hampshire hawaii idaho illinois indiana iowa jersey kansas kentucky louisiana maine
	maryland massachusetts mexico michigan minnesota mississippi missouri montana nebraska nevada ohio oklahoma oregon
	pennsylvania tennessee texas utah vermont virginia washington wisconsin wyoming york
`);

/** In order, from first. */
export const ORDINALS = wordSet(`
	first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth
	sixteenth seventeenth eighteenth nineteenth twentieth
`);

/** After one of these, a word of the customer's address is the street or the town: "over on Maple". */
export const LOCATIVE_PREPOSITIONS = wordSet('at in off on');
