import { wordSet } from '@/utils/text/vocabulary/lists';

/** Job words beyond the drafter's vocabulary, above all those that are also names. List the plain form. */
export const JOB_WORDS = wordSet(`
	access acid acre acrylic additive aeration afci air alabaster alarm algae amber amp angle antenna appliance
	apprentice apron arborvitae arc arrestor art asbestos ash asphalt auger awning azalea backer backflow backup baffle
	bag ball bamboo banister bark barrel bath bathtub batt batten bay bead beadboard beech bell belly berm berry bibb
	bid bidet bifold bill bin birch bit bleach bluestone bond bookcase booster border bore boxwood braid branch bucket
	bulkhead bundle bush bushing bypass can canopy carpentry casement cast cell ceramic chamfer channel charcoal chase
	cherry chip chipper circuit circulator cistern clapboard clay cleanup cleat clog clover coax combo condensate
	cooktop cooler coping copper core cork cove crack crane crawl cream culvert cupboard cypress daisy decal delivery
	demolition dent deposit diagnostic diffuser ding discount dispatch dispenser disposer ditch dock dogwood dolly
	doorknob dormer downrod drainage drape driver ductwork dump eave edger ejector electrical ell elm emergency
	escutcheon estimate ev evaporator exchanger exhaust expansion feeder fern fescue field fir fire firewood fix
	flagstone flame flat flex flint flood floodlight fluorescent foundation fountain french freon frost fuel gable
	galvanized garbage gas gauge gazebo gfci gfi glaze gold grab granite grass grease grey ground hammer hardwood
	harness hatch hazel hearth heat heather hedge helper hemlock hickory hole holly hookup hopper hosta hvac hydrangea
	hydrant ice icemaker ignitor impeller inducer inlet insert inspection installation interlock inverter invoice iris
	irrigation ivory ivy jasmine junction juniper labour lacquer laminate landscape lantern latex lath laundry laurel
	lav lavatory lavender layer lead leaves led ledger leveler lilac lily lime limestone linen lineset linoleum lint
	lintel load loam lockset log louver lube lvp magnolia mahogany main maintenance manifold maple marble mark mason
	masonry mast mastic mdf mildew mini misc miter mixer moisture mold monitor moss motion moulding mower myrtle navy
	neutral newel oak oil olive orange osb overflow overhang overtime pallet palm parquet pave pea pear pearl peat
	pebble pedestal perennial pergola permit pest pet pewter pex pier pigtail pillar pilot pin pine pink pit pitch
	planter plenum plow plumb pocket poly polyurethane pond poplar porcelain pot power pressure price propane protector
	prv pulley purple pvc quartz quote radiator radon rafter receptacle recess recirc reducer redwood reed refrigerator
	relief remodel removal rental replacement resin retaining return ridge river romex rooter rope rose rot rough rubber
	runner rust sage salt sander sandy sash saw scaffold seam septic serv shade shaft shake sheathing sheetrock shellac
	shelves shim shiplap shock shoe showerhead shutoff silicone sillcock silver skimmer skirt slat slate smoke snow soap
	solar solenoid spackle sprayer spruce stack staircase starter stop stopper storm straw strike stringer sump sundries
	surface surge surround svc swap tailpiece tankless tap tar taupe tax teak teal terminal thatch thermocouple tie
	timber topcoat topsoil touchup towel transition travertine trip truss tube tune tuneup turf unclog upholstery urinal
	usb utility valley vapor varnish veneer vine violet volt voltage wainscot walnut warranty waste water watt
	weatherhead weatherstrip well wheel wick willow wye yellow yew zinc zone
`);

/** Like a unit, each of these makes the number before it an amount, not part of a phone number or an address. */
export const MEASURE_WORDS = wordSet(`
	apiece bag bags box boxes bundle bundles cu cubic ea each guys inches linear load loads men pack pair pcs per piece
	pieces roll rolls sheet sheets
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
	grohe grundfos halo hansgrohe hardie heil hubbell jacuzzi kichler kilz kitchenaid legrand lg liberty lochinvar
	mansfield marvin masonite miele milgard milwaukee minwax mitsubishi mohawk murray nest noritz nutone oatey payne
	pella pergo phillips puron quikrete ruud sakrete samsung schluter schrader scotts sharkbite shaw simpson sloan
	sterling taco tesla timberline trex tyvek uponor velux viking wayne weber woodford yale zinsser zoysia zurn
`);

/** Two words, joined here by `_`, that name a thing although one looks like a person or a street. */
export const TRADE_PHRASES = wordSet(`
	allen_key allen_wrench american_standard ao_smith baker_rack baker_scaffold basketball_court belt_drive ben_moore
	benjamin_moore bradford_pear bradford_white chain_drive cutler_hammer direct_drive doug_fir douglas_fir dunn_edwards
	edison_bulb edison_bulbs eyed_susan federal_pacific franklin_stove james_hardie john_deere johnny_bolts kelly_moore
	lazy_susan mr_clean mr_cool mr_steam murphy_bed o_smith owens_corning road_base road_salt screw_drive
	sherwin_williams st_augustine street_elbow street_elbows street_ell street_light street_lights street_side
	tennis_court weil_mclain
`);
