/** Phrases that say what to do with the words around them. See `WordRole` for the roles. */
export const CUES = {
	want: `
		need, needs, needed, want, wants, add, adds, adding, added, add on, add in, gets, get, getting, do, doing, did, i'll,
		we'll, i will, we will, let's, going to, gonna, got to, gotta, have to, has to, had to, ended up, figure, figuring, charge her,
		charge him, charge them, charge for, charging, bill, billing, include, includes, including, put, putting, put down,
		put me down for, throw in, throw on, toss in, tack on, start with, starting with, go with, going with, went with,
		let's go, looking at, looking for, quote for, quoting, estimate for, invoice for, order, grab a, pick up, used, using,
		requires, recommend, recommending, calls for, would like, she'd like, he'd like, they'd like, asked for, asked me to,
		asked us to, asked if, don't forget, can't forget, almost forgot, forgot, write up, write it up, sold, approved, spent,
		take care of, taking care of, handling, tackle, want to go to, wants to go to, want to go with, wants to go with,
		talked her into, talked him into, talked them into, signed up for, signing up for, sign her up for, sign him up for,
		sign them up for, opted for, decided on, settled on, agreed to, okayed, said yes to, signed off on, went for, chose,
		requested, could use, due for, overdue for, time for, ready for, put her down for, put him down for, put them down for,
		set her up with, set him up with, set them up with`,
	correction: `
		actually, wait, sorry, hang on, hold on, oops, my bad, my mistake, correction, on second thought, you know what,
		i take that back, that's wrong, nope, nah, tell you what`,
	replacement: `
		make that, make it, make those, make them, better make it, make the, i mean, i meant, change that to, change it to,
		switch that to, bump that, bump it, bump the, instead, rather, round it to, drop it to, knock it down to,
		knock that down to, up that to, better say, better call it, let's make it, let's make that, bump it to, bump that to,
		bump it up to, bump that up to, round it up to, round it down to, round that to, cut that to, bring it down to, more like`,
	not: `
		no, not, don't, doesn't, didn't, won't, isn't, aren't, wasn't, can't, cannot, wouldn't, shouldn't, haven't, hasn't,
		never, nothing, none, neither, nor, without, w / o, except, minus, instead of, rather than, no need for, no need to`,
	drop: `
		skip, skipping, skipped, scratch, strike that, cancel, nix, forget, never mind, nevermind, delete, drop the, drop that,
		waive, waived, waiving, wave the, waving the, comp, comped, no charge, n / c, no cost, free, for free, freebie,
		on the house, on me, leave off, leave out, leave that, leave it, leave those, leave them, leave the, leaving the,
		take that off, take it off, take off the, hold off, holding off, can wait, next time, next year, next visit,
		next spring, next season, another day, another time, down the road, down the line, eventually, at some point, in the future, someday, another visit, separate job, separate quote, maybe later, declined, passed on, pass on, said no,
		turned down, was going to, was gonna, were going to, decided against, not needed, not necessary, not required, not included, not this time, not today,
		not now, not yet, included, under warranty, covered, reuse, reusing, keep the, keeping the, stays, can stay,
		by owner, by the owner, by homeowner, by customer, by others, by gc, is on her, is on him, is on them, are on her,
		are on him, are on them, i'll throw in, we'll throw in, throwing in, threw in, thrown in, 's on her, 's on him, 's on them, i'll eat,
		don't bother, don't worry about, not bothering, take those off, take them off, leave those off,
		gratis, complimentary, at no charge, omit, exclude, excluded, excluding, scrap`,
	supplied: `
		bought, buying, purchased, ordered, supplied, supplying, provided, providing, provides, furnished, picked up,
		already has, already have, already got, already own, already owns, her own, his own, their own, she has, he has, they have, customer has,
		cust has, owner has, client has, customer supplies, cust supplies, owner supplies, she supplies, he supplies,
		they supply, will supply, to supply, on hand, ( customer 's ), ( owner 's ), ( theirs ), ( hers ), ( his )`,
	hearsay: `
		quoted, quoted at, a quote, bid, wanted, paid, pays, paying, charged, was asking, was charging, were charging, budget, deposit, down payment, owes,
		owe, discount, coupon, rebate, knock off, water bill, electric bill, gas bill, power bill, utility bill, is worth, 's worth, tipped,
		deductible, allowance, tax credit, financing, other guy, other guys, another guy, last guy, other company,
		another company, other outfit, another outfit, other plumber, another plumber, competitor, somebody else, someone else,
		last time, last year, last month, last visit, last spring, last summer, last fall, last winter, previously, keep it under, stay under, spend`,
	usually:
		'usually, normally, ordinarily, typically, regularly, book says, list is, lists for, retails for, my cost, cost me',
	unpriced: `
		tbd, tba, tbc, ? ?, $ ?, look up, look it up, look that up, look those up, look them up, look that one up, look this one up, look into, check the price, check pricing, fill it in, fill that in,
		fill in later, price it, price that, price those, price them, price out, price later, to be determined, to be priced,
		get back to, call around, leave the price, leave the price open, leave the price blank, leave it blank, leave that blank, leave it open, leave that open,
		leave blank, what to charge, price to follow, price to come, to be confirmed, half price, half off, at cost, at a discount, discounted, will quote, to be quoted, will price, will advise, might need, may need, sub out, sub it out, sub that out, possibly`,
	unsure:
		'no idea, no clue, not sure, unsure, unknown, find out, waiting, pending, check on, check with, figure out, later',
	cost: 'price, prices, priced, pricing, cost, costs, charges, runs, go for, goes for, going for, how much, quote, a number',
	each: 'each, ea, apiece, a piece, a pop, per each, per unit',
	lump: `
		flat, flat rate, flat fee, flat price, total, in total, lump, lump sum, all in, all told, for all, for the lot,
		for the pair, for the set, for the job, for the day, out the door, for the whole set, for the whole lot, for the bunch,
		parts and labor, parts & labor, labor and parts, labor and material, material and labor, materials and labor,
		labor & material, labor + material, labor & parts, labor + parts, parts + labor, materials & labor, material & labor,
		l & m, p & l, turnkey, all inclusive, for the lot of them`,
	together: `
		for both, for the two, for everything, for all that, for all of that, for all of it, for the whole thing,
		the whole thing, whole thing, the whole job, whole job, altogether, all together, combined, as a package`,
	more: 'more, extra, additional',
} as const;
