/** Specific nouns by the general noun that a price book uses for work on them: "take down the birch" is "Tree removal". */
export const HYPERNYMS: Readonly<Record<string, string>> = {
	tree: `
		oak, maple, pine, birch, ash, elm, spruce, fir, willow, poplar, walnut, cherry, pear, dogwood, magnolia, sycamore,
		hemlock, crabapple, crape myrtle, locust, beech, cottonwood, redbud, hickory, aspen, alder, cypress, palm, mulberry,
		sweetgum, hackberry, pecan, chestnut, linden, eucalyptus, redwood, mesquite`,
	shrub: 'boxwood, yew, juniper, azalea, holly, hydrangea, lilac, rhododendron, forsythia, privet, viburnum, spirea',
	furniture: 'bookcase, bookshelf, dresser, desk, wardrobe, crib, nightstand, table, chair, sofa, bed, futon, hutch',
	room: 'bedroom, living room, dining room, family room, den, nursery, office',
	appliance: 'dishwasher, washer, dryer, fridge, freezer, stove, range, microwave',
	light: 'sconce, pendant',
	lock: 'deadbolt, lockset',
};
