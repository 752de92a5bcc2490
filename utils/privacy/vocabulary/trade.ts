import { wordSet } from '@/utils/text/vocabulary/lists';

/** Job words beyond the drafter's vocabulary, above all those that are also names. List the plain form. */
export const JOB_WORDS = wordSet(`
	access acid acre acrylic additive aeration afci air alabaster alarm algae align alloy amber amp angle antenna
	appliance apprentice apron arborvitae arc archway arrestor art asbestos ash asphalt auger awning axle azalea backer
	backflow backup baffle bag bale ball bamboo banister bark barrel bath bathtub batt batten bay bead beadboard beech
	bell belly berm berry bibb bid bidet bifold bill bin birch bit bleach bluestone bond bookcase booster border bore
	boxwood braid branch brine bucket bulkhead bundle burr bush bushing bypass can canopy cargo carpentry carton
	casement cast caster cell ceramic chamfer channel charcoal chase cherry chip chipper chute cinder circuit circulator
	cistern clad clapboard clay cleanup clearance cleat clog clover coax combo condensate console cooktop cooler coping
	copper core cork cove crack crane crate crawl cream creeper culvert cupboard cypress daisy decal delivery demolition
	dent deposit diagnostic dial diffuser ding discount dispatch dispenser disposer ditch dock dogwood dolly dome
	doorknob doorway dormer downrod drainage drape drier driver ductwork dump eave edger ejector electrical ell elm
	emergency escutcheon estimate ev evaporator exchanger exhaust expansion feeder fern fescue fiber field fir fire
	firewood fix flagstone flame flare flat flex flint flood floodlight fluorescent foil foundation fountain french
	freon frost fuel gable galvanized garbage gas gauge gazebo gel gfci gfi girder glaze gold gopher grab grader
	graffiti granite grass grease grey grid ground gust hammer hamper hardwood harness hatch hazel hearth heat heather
	hedge helper hemlock hickory hole holly hookup hopper hosta hvac hydrangea hydrant ice icemaker ignitor impeller
	inducer inlet insert inspection installation interlock inverter invoice iris irrigation ivory ivy janitor jasmine
	jumper junction juniper kiln kink labour lacquer laminate landscape lantern latex lath laundry laurel lav lavatory
	lavender layer layout lead leaves led ledge ledger leveler lilac lily lime limestone linen lineset link linoleum
	lint lintel load loam lockset log louver lube lvp magnet magnolia mahogany main maintenance manhole manifold maple
	marble mark marker mason masonry mast mastic mdf media mildew mini misc miter mixer moisture mold mole monitor moss
	motion moulding mower myrtle navy neutral newel nook nylon oak odor oil olive orange osb overflow overhang overtime
	pallet palm parquet pathway pave pea pear pearl peat pebble pedestal perennial pergola permit pest pet pewter pex
	pier pigtail pillar pilot pin pine pink pit pitch planter plenum plow plumb pocket poly polyurethane pond poplar
	porcelain port pot pothole power pressure price propane protector prv pulley purge purple pvc quartz quote radiator
	radon rafter receptacle recess recirc reducer redwood reed reel refrigerator relief remodel removal renew rental
	replacement resin retaining return reuse ridge river rocker romex roofer rooter rope rose rot rough rubber runner
	rust sage salt sander sandy sash saw scaffold scour seam septic serv shade shaft shake sheath sheathing sheen
	sheetrock shellac shelves shim shiplap shock shoe shoring showerhead shutoff silicone sillcock silver skimmer skirt
	slat slate smoke snow soap solar solenoid solve soot spackle span sprayer spruce stack staircase starter stop
	stopper storm straw strike stringer strut sump sundries surface surge surround svc swap sweeper tailpiece tankless
	tap tar taupe tax teak teal terminal termite thatch thermocouple tie tier tiler tiller timber tint topcoat topsoil
	torch touchup towel transition travertine trencher trip trowel truss tube tune tuneup turf unclog upholstery urinal
	usb utility valley vapor varnish vault veneer vine violet volt voltage wafer wainscot waive walnut wand warp
	warranty waste water watt weatherhead weatherstrip welder well wheel wick willow wreath wye yellow yew zinc zone
`);

/** Like a unit, each of these makes the number before it an amount, not part of a phone number or an address. */
export const MEASURE_WORDS = wordSet(`
	apiece bag bags box boxes bundle bundles cu cubic ea each guys inches linear load loads men pack pair pcs per piece
	pieces roll rolls sheet sheets sq
`);

/** Where parts are bought. A web address at one of these is nobody's e-mail. */
export const STORES = wordSet(`
	ace amazon costco depot ebay fastenal ferguson grainger homedepot ikea lowe lowes menards supplyhouse target walmart
	wayfair
`);

/** Makers and products, many of them surnames. A capital letter does not make one a person. */
export const BRANDS = wordSet(`
	amana andersen armstrong azek baldwin bermuda bilco bondo bosch burnham clopay corian craftsman culligan daikin
	daltile decora dewalt drylok durock ecobee elkay emerson fernco formica frigidaire fujitsu generac gerber glidden
	grohe grundfos halo hansgrohe hardie heil hubbell jacuzzi kichler kilz kitchenaid legrand lesco lg liberty lochinvar
	mansfield marvin masonite miele milgard milwaukee minwax mitsubishi mohawk murray nest noritz nutone oatey payne
	pella pergo philips phillips puron quikrete ruud sakrete samsung schluter schrader scotts sharkbite shaw simpson
	sloan sterling taco tesla timberline trex tyvek uponor velux viking wayne weber woodford yale zinsco zinsser zoysia
	zurn
`);

/** Two words, joined here by `_`, that name a thing although one looks like a person or a street. */
export const TRADE_PHRASES = wordSet(`
	allen_key allen_wrench american_standard ao_smith baker_rack baker_scaffold basketball_court belt_drive ben_moore
	benjamin_moore brad_nail brad_nailer brad_nails bradford_pear bradford_white chain_drive cutler_hammer direct_drive
	doug_fir douglas_fir dunn_edwards edison_bulb edison_bulbs eyed_susan federal_pacific franklin_stove james_hardie
	jill_bath jill_bathroom john_deere johnny_bolts johnson_grass kelly_moore lazy_susan mr_clean mr_cool mr_steam
	murphy_bed murphy_oil o_smith owens_corning road_base road_salt screw_drive sherwin_williams st_augustine
	street_elbow street_elbows street_ell street_light street_lights street_side tennis_court thompson_water
	thompson_waterseal weil_mclain
`);
