import { phraseList, wordSet } from './lists';

/** Work verbs that can stand in for one another: "hang a fan" fits "Fan install", and "repair a fan" does not. */
export const ACTION_FAMILIES = {
	install: 'install, replace, hang, mount, set, connect, wire, run, lay, plant, spread, build, upgrade, pour, apply',
	remove: 'remove, demo, strip, pull, scrape, haul, dig, grind, dispose',
	repair: 'repair, patch, rebuild, redo, mend',
	clean: 'clean, wash, scrub, wipe, dust, shampoo, steam, sweep, vacuum, mop, pressure wash, soft wash, degrease',
	clear: 'clear, snake, jet, flush',
	cut: 'trim, prune, cut, mow',
	paint: 'paint, spray, roll, coat',
} as const;

export const OTHER_ACTIONS = `
	adjust, aerate, assemble, backfill, balance, bleed, blow out, brace, buff, bury, calibrate, caulk, check, convert,
	deliver, deodorize, descale, detail, dethatch, diagnose, disassemble, disconnect, disinfect, drill, edge, excavate,
	extend, fertilize, fill, finish, frame, grade, grout, inspect, insulate, iron, label, level, locate, lubricate, move,
	mulch, organize, overseed, plane, polish, prep, prime, program, rake, realign, reattach, recharge, reconnect, recover,
	refinish, reglaze, regrade, regrout, rehang, reinstall, rekey, relevel, relight, relocate, renail, repipe, repoint,
	reroute, rescreen, reseal, reseat, reseed, reset, resecure, restock, restore, restretch, resurface, retape, rewire,
	rough in, sand, sanitize, seal, secure, seed, service, set up, sharpen, shovel, skim, solder, splice, stain, straighten,
	tape, test, texture, thaw, tie in, tighten, tile, till, touch up, trace, transplant, treat, trench, troubleshoot, tune up,
	waterproof, wax, weed, weld, whitewash, winterize, wrap, fold, mask, cap off, pump out, track down, tuckpoint,
	retrofit, upsize, downsize, fog, fumigate, encapsulate, bolt down, screw down, tie down, scarify, topdress, declutter, unjam,
	unstick, reprogram, reverse, fabricate, braze, evacuate, commission, abandon, terminate, bypass, raise, enclose,
	widen, shorten, shave, shim, spackle, lacquer, varnish, etch, limewash, launder, defrost, unpack, deadhead, thin out
`;

/** Verbs that are also goods. Their place in the sentence says which. */
export const ACTIONS_OR_THINGS = wordSet(`
	paint stain caulk trim patch wire mulch seal grout tile plant mount spray sand seed edge level flush check fill run set
	roll coat tape wax weed wrap finish frame iron steam dust vacuum strip pull jet brace label texture grade drill service
	polish solder cut
`);

/** Said of so much work that alone they point to no price book item. */
export const BROAD_ACTIONS = wordSet('install replace repair remove clean paint service');

/** What a verb is done to when nobody says: "snake the tub" is "Snake drain". */
export const IMPLIED_OBJECTS: Readonly<Record<string, string>> = {
	drain: 'snake clear',
	lawn: 'mow aerate overseed dethatch fertilize',
	sprinkler: 'winterize blowout',
	lock: 'rekey',
	furniture: 'assemble',
	appliance: 'haul',
	debris: 'haul',
	junk: 'haul',
};

/** Names for a worker's time. */
export const LABOR_WORDS = `
	labor, time, my rate, our rate, regular rate, normal rate, usual rate, hourly, work, hours, hrs, hour, hr, journeyman, technician, tech, plumber, electrician, painter, handyman,
	carpenter, mechanic, installer, roofer, crew
`;

/** An hourly rate with one of these in its name is not the ordinary one. */
export const SPECIAL_RATES = wordSet(
	'helper apprentice emergency overtime weekend holiday afterhours night second travel',
);

/** A line with one of these is a fee. */
export const FEE_WORDS = wordSet(`
	fee charge surcharge permit rental rent deliver trip travel mileage parking dump dumpster haul servicecall diagnose
	shipping freight minimum toll
`);

/** Verbs that stand for any work: "her son will handle that". */
export const DOING_VERBS: ReadonlySet<string> = new Set(
	phraseList('do, doing, handle, handling, take care of, taking care of, tackle'),
);

/** The time that one of these takes is not labor. */
export const WAITING_VERBS = wordSet('cure cures curing dry dries soak soaks sit sits lasts lasted');

/** Everyday verbs that request work only when a price book item is their object: "use the green products". */
export const WEAK_REQUEST_VERBS = wordSet(
	'use uses ran bring bringing brought give gave giving sell start take taking book',
);

/** Verbs besides those of installing that use up the goods they name: "recharge two pounds of R-22". */
export const CONSUMING_ACTIONS = wordSet('recharge fill deliver bury wrap treat splice backfill till cut');

/** An hourly item that is named only by one of these is the ordinary rate, unless the book has a plainer one. */
export const TRADES = wordSet(
	'plumbing electrical hvac landscaping gardening gardener carpentry housekeeping maid roofing masonry locksmith maintenance',
);

/** Names for a whole job, which its lines then spell out. */
export const PROJECT_WORDS = wordSet('remodel redo renovation reno makeover refresh rehab addition buildout changeout');

/** Plurals that count how often work is done. */
export const OCCASION_WORDS = wordSet('visits applications treatments sessions cuts cleanings');
