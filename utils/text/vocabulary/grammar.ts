import { phraseList, wordSet } from './lists';

/** The small words that hold a sentence together, by the role that each plays. See `WordRole` for the roles. */
export const GRAMMAR = {
	stop: '., !, ;, ?, •, |',
	pause: '-, :, (, ), [, ], *, >',
	and: 'and, &, +, n',
	joiner: `
		plus, then, and also, so, but, because, cause, since, if, when, while, unless, until, though, although, where, or,
		as well as, along with, on top of that, on top of all that, after that, other than that, besides that, anyway,
		okay, ok, alright, all right, finally, lastly, next up, last thing, one more thing, what else, for us, otherwise`,
	a: 'a, an, some, another, any',
	the: 'the, my, our, his, her, their, your',
	pronoun: `
		it, that, this, those, these, them, em, ' em, one, ones, which, itself, themselves, everything, something,
		anything, thing, things, what, whatever, mine`,
	preposition: `
		in, on, at, @, for, of, to, with, w /, from, by, under, over, behind, around, along, near, into, onto, through, thru,
		across, above, below, between, beside, next to, past, against, underneath, off of, out of, after, before, during,
		as, than, per, regarding, full of, throughout, within, beneath, beyond, upon, via, alongside, among, due to, because of, toward, towards, in front of, on top of`,
	particle: 'up, ups, out, outs, down, off, offs, away, together, /',
	speaker: "i, we, me, us, myself, i'm, we're, i am, we are, i'd, we'd, i've, we've",
	person: `
		he, she, they, you, him, who, he's, she's, you're, she'd, he'd, they'd, they've, she'll, he'll, they'll, somebody,
		someone, anybody, nobody, everybody, herself, himself, customer, customers, cust, client, clients, owner, owners,
		homeowner, homeowners, tenant, tenants, landlord, realtor, manager, property manager, wife, husband, mom, dad,
		mother, father, son, daughter, kid, kids, baby, brother, sister, neighbor, neighbors, inspector, lady, guy, guys,
		folks, people, family, buyer, buyers, seller, sellers, builder, in laws, in law, mr, mrs, ms, miss, dr, mr ., mrs .,
		ms ., dr ., hoa, company, outfit, contractor, gc, nephew, cousin, uncle, buddy, friend, boss, gentleman, renter,
		renters, insurance, adjuster, grandkids, guests, grandma, dealer, dealership, franchise, parents, aunt, niece, grandson, granddaughter, roommate, agent,
		resident, girlfriend, boyfriend`,
	link: `
		is, 's, are, be, been, being, =, it's, that's, they're, there's, here's, that'll be, it'll be, will be, would be,
		that'd be, going to be, gonna be, should be, comes to, come to, came to, comes out to, came out to, works out to,
		comes in at, come in at, comes in around, come in around, come out to, work out to, adds up to, add up to, totals,
		ended up costing, costing, agreed on, talked me down to, on sale for, on sale at, set her back, set him back,
		set them back, ends up being, ended up being, will run, going to run, gonna run, that'll run, it'll run, run you, run her, run him, run about,
		takes, took, should take, will take, it'll take, that'll take, going to take, gonna take, take me, take about,
		measures, measured, call it, call that, let's say, say, i'd say, i said, i told her, i told him, i told them,
		told her, told him, told them, i promised her, i promised him, i promised them, coupon price, discount price, discount rate, sale price,
		special price, i quoted, we quoted, i'm at, we're at, i'm thinking, i'm guessing, i'd guess, i estimate,
		i'd estimate, i'm estimating, i reckon, i expect, plan on, planning on, allow, has, have, got, having`,
	filler: `
		also, uh, um, er, ah, oh, hmm, well, yeah, yep, yes, hey, like, just, only, about, roughly, approximately, approx, maybe,
		probably, prob, really, pretty, very, too, all, even, still, now, here, there, again, first, first off, next, please,
		thanks, sure, right, kind of, sort of, you know, i think, i guess, let's see, let me see, let me think, of course,
		as well, for sure, this time, today, yet, ish, or so, give or take, at least, a good, ~, ", ', #, ahead, go ahead and,
		on top, on there, on it, in there, on this one, on this job, for this one, for this job, for now, whew, boy, gosh,
		usual, as usual, book price, regular price, usual price, normal price, standard price, book rate, from the book,
		out of the book, will, would, should, might, may, could, can, worth, done, stuff, etc, whole, entire, way,
		always, afterwards, afterward, beforehand, meanwhile, overall, eh, huh, mm, umm, uhh, hm, wow, yup, everywhere, anywhere, somewhere, forever, nonstop, anyways, indeed, perhaps, kinda, sorta, lol, btw, fyi, pls, plz,
		no problem, no big deal, no rush, not bad, while i'm in there, while i'm there, while i'm here, while i'm at it,
		while we're at it, while we're there, might as well, that's it, that's all, that's everything, that covers it, that should do it, that'll do it, that does it,
		that's about it, to be honest, i'll be honest, in the meantime, and whatnot, and such, and so on, by the way, just in case,
		to be safe, while i'm up there, while i was there, while i'm down there, while we're here, can't forget that,
		in the neighborhood of, in the ballpark of, ballpark, somewhere around, and change, ought to, ought to cover it, ought to do it, should cover it, should do it, will cover it, will do it, should be enough,
		should be plenty, must, shall`,
} as const;

/** Fillers that end a phrase, and so stand for a pause in text with no punctuation. */
export const PHRASE_FINAL_FILLERS: ReadonlySet<string> = new Set(
	phraseList(`
		too, as well, yet, again, today, this time, for now, on top, on there, on it, in there, on this one, on this job,
		for this one, for this job, or so, give or take, while i'm in there, while i'm there, while i'm here, while i'm at it,
		while we're at it, while i'm up there, while i was there, while i'm down there, just in case, to be safe, also, um, uh`),
);

/** Joiners that open a subordinate clause. */
export const SUBORDINATORS = wordSet('if where when while because cause since unless until though although');
