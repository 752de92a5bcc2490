const words = (list: string): string[] => list.trim().split(/\s+/);
const phrases = (list: string): string[] => list.trim().split(/\s*[,\n]\s*/);

/** How jobs are said. A capitalized word stands for any one entry of the list with that name. */
export const PHRASING: Record<string, string[]> = {
	CLAUSE: phrases(`
		FEE, FEE, a FEE, the FEE is PRICE, FEE PRICE, no FEE, waive the FEE
		TIME, TIME labor, TIME of labor, labor TIME, about TIME, TIME at PRICE an hour, DIGIT guys for TIME
		WORK, WORK, WORK TIME, WORK PRICE, WORK for PRICE, WORK that's PRICE, LEAD WORK, LEAD WORK
		THING PRICE, THING PRICE, the THING is PRICE, PRICE for the THING, a THING, a new THING, new THING PRICE
		COUNT THINGS, COUNT THINGS at PRICE each, COUNT THINGS PRICE each, THINGS PRICE, a couple of THINGS
		COUNT MEASURES of STUFF, NUMBER MEASURES of STUFF at PRICE RATE, NUMBER MEASURES at PRICE RATE, STUFF PRICE
		actually make that PRICE, make that TIME, no wait PRICE, skip the THING, customer has the THING, call it PRICE`),
	LINK: phrases('and, and, plus, then, also, and then, oh and'),
	LEAD: phrases("we need to, need to, i have to, i'll, we'll, i'm going to, she wants me to, he wants us to, let's"),
	WORK: phrases(
		'VERB the THING, VERB THING, VERB the PLACE THING, VERB PLACE THING, VERB COUNT THINGS, VERB the PLACE',
	),
	VERB: phrases(`
		replace, replace, install, install, repair, fix, swap, swap out, put in, remove, clean, deep clean, paint, prime
		stain, patch, seal, caulk, snake, clear, flush, rebuild, reset, hang, mount, wire, add, mow, trim, haul away
		pressure wash, sand, inspect, recharge`),
	PLACE: phrases(`
		kitchen, bathroom, bedroom, living room, dining room, hallway, basement, garage, attic, laundry room, porch, deck
		patio, driveway, front yard, back yard, upstairs, downstairs, outside, house, lawn`),
	FEE: phrases(`
		service call, service call, service call fee, trip charge, call out fee, diagnostic, diagnostic fee, permit
		permit fee, disposal, disposal fee, dump fee, delivery, emergency fee, after hours fee, travel, inspection`),
	THING: phrases('ITEM, ITEM, ITEM, ITEM, ITEM, ITEM PIECE, SIZE ITEM'),
	PIECE: words('part kit cover repair install replacement cleaning'),
	SIZE: phrases('TENS amp, fifteen amp, TENS gallon, half inch, three quarter inch, DIGIT inch, DIGIT foot, DIGIT ton'),
	ITEM: phrases(`
		faucet, toilet, sink, tub, shower, shower head, drain, trap, valve, shutoff valve, fill valve, flapper, wax ring
		cartridge, supply line, water heater, garbage disposal, dishwasher, sump pump, hose bib, pipe, leak
		outlet, switch, dimmer, breaker, panel, circuit, light, light fixture, ceiling fan, smoke detector, doorbell
		furnace, thermostat, filter, capacitor, compressor, condenser, blower motor, coil, duct, heat pump, vent
		door, window, lock, hinge, shelf, cabinet, wall, ceiling, floor, fence, gate, gutter, screen, railing, mirror
		oven, fridge, carpet, tree, hedge, stump, sprinkler head`),
	THINGS: phrases(`
		parts, materials, supplies, fittings, faucets, toilets, valves, supply lines, wax rings, outlets, switches, dimmers
		breakers, lights, recessed lights, fixtures, ceiling fans, smoke detectors, filters, vents, doors, windows, shelves
		cabinets, walls, rooms, boards, posts, gutters, blinds, shrubs, trees, hedges, sprinkler heads`),
	STUFF: words('paint primer copper pipe wire cable conduit refrigerant drywall baseboard trim tile mulch sod gravel'),
	MEASURES: phrases('feet, feet, square feet, linear feet, yards, gallons, pounds, bags, sheets, boxes, rolls, coats'),
	RATE: phrases('a foot, per foot, a square foot, a yard, a gallon, a pound, a bag, each, apiece'),
	TIME: phrases(`
		COUNT hours, DIGIT hours, DIGIT hours, DIGIT and a half hours, one hour, an hour, an hour and a half, half an hour
		TENS minutes, forty five minutes, DIGIT days`),
	PRICE: phrases(`
		NUMBER, NUMBER, NUMBER dollars, NUMBER bucks, DIGIT DOUBLE, DIGIT DOUBLE, DIGIT DOUBLE, DIGIT oh DIGIT, TEEN TENS
		DIGIT grand, a buck DOUBLE, COUNT dollars, COUNT dollars and DOUBLE cents`),
	NUMBER: phrases(`
		DOUBLE, DOUBLE, DOUBLE, DOUBLE, a hundred, a hundred and DOUBLE, DIGIT hundred, DIGIT hundred DOUBLE
		DIGIT hundred and DOUBLE, TEEN hundred, DIGIT thousand, DIGIT thousand DIGIT hundred`),
	COUNT: words('DIGIT DIGIT DIGIT TEEN'),
	DOUBLE: phrases('TEEN, TENS, TENS, TENS five, TENS DIGIT'),
	DIGIT: words('one two three four five six seven eight nine'),
	TEEN: words('ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'),
	TENS: words('twenty thirty forty fifty sixty seventy eighty ninety'),
	JOB: phrases('CLAUSE, CLAUSE MORE, CLAUSE MORE MORE, CLAUSE MORE MORE MORE'),
	MORE: phrases('CLAUSE, CLAUSE, LINK CLAUSE'),
};
