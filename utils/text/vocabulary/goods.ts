/** Whole things, which have parts and sizes. "Toilet" alone never means the book's "Toilet seat". */
export const FIXTURES = `
	toilet sink faucet tub shower heater tank boiler furnace ac condenser handler pump softener disposal dishwasher washer
	dryer fridge freezer oven range stove microwave hood grill fireplace chimney fan chandelier panel subpanel generator
	charger thermostat doorbell tv door window skylight wall ceiling floor roof gutter fence gate deck cabinet vanity
	counter countertop shelf mirror mailbox tree shrub lawn pool spa ladder opener drain sewer duct pipe outlet light
	sofa couch bed table desk chair dresser stair railing siding system dumpster dehumidifier humidifier compressor
`;

/** Other goods that are known by name, so that none is taken for a slip of the finger or for small talk. */
export const PARTS = `
	adapter, adhesive, aerator, anchor, anode, arbor, arm, backsplash, bait, ballast, baluster, bar, barrier, base,
	baseboard, basin, basket, battery, beam, bearing, belt, bench, bib, blade, blind, block, blower, board, bolt, boot,
	boulder, bowl, box, bracket, breaker, brick, brush, bulb, burner, cable, camera, cap, capacitor, carpet, cartridge, casing,
	cement, chain, chemical, chlorine, clamp, cleaner, cleanout, clip, closer, coil, collar, column, compost, compound,
	concrete, conduit, connector, contactor, control, controller, cord, coupling, cover, crown, curtain, cylinder, damper,
	deadbolt, debris, detector, dimmer, dirt, diverter, downspout, drawer, drywall, edging, elbow, element, enamel, epoxy,
	equipment, extension, fabric, fascia, fastener, felt, fertilizer, filler, filter, fitting, fixture, flange, flapper,
	flashing, float, flooring, flower, flue, foam, footing, furniture, fuse, gasket, glass, glue, grate, gravel, grille,
	guard, handle, handrail, hanger, hardware, head, header, hinge, hook, hose, igniter, insulation, jack, jamb, joint, joist,
	junk, key, keypad, knob, lamp, latch, lattice, leaf, lever, lid, lift, limb, line, liner, lock, lumber, mantel, mat, material,
	mattress, membrane, mesh, meter, molding, mortar, motor, mud, nail, nipple, nozzle, nut, pad, pan, pane, paper, part,
	paver, pendant, picket, plank, plaster, plastic, plate, plug, plywood, pole, post, primer, putty, rack, rail, ramp, rebar,
	register, regulator, relay, remote, ring, riser, rock, rod, roller, root, rug, sconce, screen, screw, sealant, sealer, seat,
	sensor, sheet, shingle, shutter, sill, slab, sleeve, slider, socket, sod, soffit, soil, spigot, spindle, spout, spring,
	sprinkler, stake, staple, stem, step, stone, strainer, strap, stucco, stud, stump, subfloor, supplies, supply, switch, tarp, tee,
	thinset, threshold, timer, track, transformer, trap, trash, tray, tread, trellis, tubing, underlayment, union, valve, vent,
	wallpaper, wiring, lighting, plumbing, framing, decking, fencing, shelving, parking,
	check valve, pop up, door stop, angle stop, drip edge, drip line, drip pan, hard start, soft start, start kit, grab bar,
	frost free, line set, p trap, o ring, t & p, drop cloth, quarter round, quarter turn, winter cover, appliance,
	water heater stand, leak search, leak detection, leak check, leak test, service call, house call, emergency call, day rate,
	same day, after hours, move out, move in, shut off, clean up, add on, flush mount, turn over, start up, pick up fee,
	mini split, no hub, strike, split rail, slow close, kick plate
`;

/** Nouns that add nothing to the one before: a "dimmer switch" is a dimmer, and "PEX pipe" is PEX. */
export const CATEGORY_NOUNS = `
	fee charge surcharge rate service kit unit system assembly application treatment package visit mix fixture switch valve
	pipe tubing cable refrigerant plant shrub material product model style type size section addon
`;

/** These describe a thing and cannot stand for one. */
export const QUALITIES = `
	small, medium, large, extra large, standard, premium, heavy, deep, full, partial, single, double, triple, dual, long, short,
	interior, exterior, in and out, black, brown, red, white, gray, green, blue, tan, beige, bronze, chrome, nickel, brass,
	stainless, aluminum, steel, metal, vinyl, wood, wooden, cedar, composite, fiberglass, electric, manual, digital,
	programmable, wifi, satin, eggshell, gloss, semi gloss, matte, solid, hollow, round, elongated, minor, major, second, third
`;

/** These make a dearer thing of it, so the book's plain one is not meant. */
export const UPGRADES =
	'tankless smart commercial custom industrial hybrid designer antique motorized oversized retaining';

/** These describe a thing without making it a different one. */
export const NEUTRAL_WORDS = `
	new, brand new, fresh, matching, proper, complete, misc, miscellaneous, assorted, annual, yearly, seasonal, routine, moen, delta, kohler, pfister, toto,
	american standard, rheem, bradford white, ao smith, navien, rinnai, insinkerator, badger, zoeller, fluidmaster, korky,
	watts, lutron, leviton, square d, siemens, eaton, ge, kidde, hunter, broan, panasonic, carrier, trane, lennox, goodman,
	york, bryant, honeywell, aprilaire, sherwin williams, sherwin, benjamin moore, behr, valspar, schlage, kwikset,
	rain bird, rainbird, toro, liftmaster, chamberlain, genie, pentair, hayward, jandy, gaf, whirlpool, maytag, kenmore,
	samsung, frigidaire, bosch, kitchenaid, electrolux, amana, speed queen, grohe, hansgrohe, gerber, sloan, woodford, ruud,
	noritz, daikin, mitsubishi, fujitsu, ecobee, cutler hammer, federal pacific, zinsco, generac, nutone, zinsser, cabot,
	minwax, owens corning, certainteed, velux, andersen, pella, larson, craftsman, yale, baldwin, rachio, polaris
`;
