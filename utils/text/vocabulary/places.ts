/** Where work is done. A place names a line only when nothing else does: "hallway 200". */
export const PLACES = `
	kitchen, bathroom, bedroom, room, living room, dining room, family room, great room, laundry room, powder room,
	utility room, dining, living, den, office, nursery, hall, hallway, foyer, entry, entryway, mudroom, pantry, closet,
	stairwell, landing, loft, attic, basement, cellar, crawl space, crawlspace, garage, carport, shed, barn, shop, porch,
	patio, balcony, sunroom, driveway, walkway, sidewalk, yard, backyard, garden, curb, alley, lot, property, house, home,
	condo, apartment, townhouse, duplex, ranch, cabin, building, site, upstairs, downstairs, front, back, rear, side, sides, top,
	bottom, corner, upper, lower, inner, outer, end, middle, area, spot, hole, master, primary, guest, spare, north, south, east, west, island, suite, studio,
	restaurant, lobby, storefront, store, church, supply house, supplier, home depot, lowes, lowe's, ikea, amazon, costco,
	playroom, workshop, break room, rec room, bonus room, breezeway, lanai, stairway, trailer, warehouse, truck, van, first floor, second floor, main floor
`;
