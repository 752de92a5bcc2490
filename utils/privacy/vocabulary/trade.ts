import { wordSet } from '@/utils/text/vocabulary/lists';

/** What trades work on and with. Plurals, verb endings and "re-" are understood, so list the plain form. */
export const JOB_WORDS = wordSet(`
	ac access acid acre acrylic adapter additive adhesive adjust aerate aeration aerator afci air alarm algae aluminum
	amp anchor angle anode antenna appliance apprentice apron arbor arborvitae arc arrestor asbestos ash asphalt
	assemble assembly attic auger awning azalea backer backfill backflow backsplash backup backyard baffle bag bait
	balcony ball ballast baluster bamboo banister bar bark barn barrel barrier base baseboard basement basin basket bath
	bathroom bathtub batt batten battery bay bead beadboard beam bearing bed bedroom beech beige bell belt bench berm
	berry bib bibb bid bidet bifold bill bin birch bit black blade bleach bleed blind block blower blue bluestone board
	boiler bolt bond bookcase booster boot border bore boulder bowl box boxwood brace bracket braid branch brass breaker
	brick bronze brown brush bucket buff build bulb bulkhead bundle burner bush bushing bypass cabinet cable camera can
	canopy cap capacitor carpenter carpentry carpet carport cartridge casement casing cast caulk cedar ceiling cell
	cellar cement ceramic chain chair chamfer chandelier channel charge charger chase check cherry chimney chip chipper
	chlorine chrome circuit circulator cistern clamp clapboard clay clean cleaner cleanout cleanup clear cleat clip clog
	closet clover coat coax coil collar column combo composite compost compound compressor concrete condensate condenser
	conduit connect connector contactor control controller cooktop cooler coping copper cord core cork corner couch
	counter countertop coupling cove cover crack crane crawl crawlspace cream crew crown culvert cupboard curb curtain
	cut cylinder cypress daisy damper deadbolt debris deck deep degrease dehumidifier delivery demo demolition deposit
	descale detector dethatch diagnose diagnostic diffuser dig dimmer dirt disconnect discount dishwasher disinfect
	dispatch dispenser disposal disposer ditch diverter dock dogwood dolly door doorbell doorknob dormer downrod
	downspout drain drainage drape drawer dresser drill drip driver driveway dryer drywall duct ductwork dump dumpster
	duplex dust eave edge edger eggshell ejector elbow electric electrical electrician element ell elm emergency enamel
	entry epoxy escutcheon estimate ev evaporator excavate exchanger exhaust expansion extension exterior fabric fan
	fascia fastener faucet fee feeder felt fence fern fertilize fertilizer fescue fiberglass field fill filler filter
	finish fir fire fireplace firewood fitting fix fixture flagstone flame flange flapper flashing flat flex flint float
	flood floodlight floor flower flue fluorescent flush foam footing foundation fountain foyer frame freezer french
	freon fridge frost fuel furnace furniture fuse gable galvanized garage garbage garden gas gasket gate gauge gazebo
	generator gfci gfi glass glaze gloss glue gold grab grade granite grass grate gravel gray grease green grey grill
	grille grind ground grout guard gutter hall hallway hammer handle handler handrail hang hanger hardware hardwood
	harness hatch haul hazel head header hearth heat heater heather hedge helper hemlock hickory hinge hole holly hood
	hook hookup hopper hose hosta humidifier hvac hydrangea hydrant ice icemaker igniter ignitor impeller inducer inlet
	insert inspect inspection install installation insulate insulation interior interlock inverter invoice iris iron
	irrigation island ivory ivy jack jamb jasmine jet joint joist junction juniper key keypad kit kitchen knob labor
	labour lacquer ladder laminate lamp landing landscape lantern latch latex lath lattice laundry laurel lav lavatory
	lavender lawn lead leaf leak leaves led ledger level leveler lever lid lift light lilac lily lime limestone line
	linen liner lineset linoleum lint lintel load loam lock lockset loft log louver lube lumber lvp magnolia mahogany
	mailbox main maintenance manifold mantel maple marble mark mask mason masonry mast master mastic mat material matte
	mattress mdf membrane mesh metal meter microwave mildew mini mirror misc miter mix mixer moisture mold molding
	monitor mop mortar moss motion motor moulding mount mow mower mud mudroom mulch myrtle nail navy neutral newel
	nickel nipple nozzle nut oak oil olive opener orange osb outlet oven overflow overhang overseed overtime pad paint
	painter pallet palm pan pane panel pantry paper parquet part patch patio pave paver pea pear pearl peat pebble
	pedestal pendant perennial pergola permit pest pet pex picket pier pigtail pillar pilot pin pine pink pipe pit pitch
	plank plant planter plaster plastic plate plenum plow plug plumb plumber plywood pocket pole polish poly
	polyurethane pond pool poplar porcelain porch post pot power prep pressure price prime primer propane protector
	prune prv pull pulley pump purple putty pvc quartz quote rack radiator radon rafter rail rake ramp range rate rebar
	receptacle recess recirc red reducer redwood reed refrigerant refrigerator register regulator relay relief remodel
	remote removal remove rental repair replace replacement resin retaining return ridge ring riser river rock rod roll
	roller romex roof roofer room root rooter rope rose rot rotten rough rubber rug runner rust rusty sage salt sand
	sander sandy sanitize sash satin saw scaffold sconce scrape screen screw scrub seal sealant sealer seam seat seed
	sensor septic serv service set sewer shade shaft shake shampoo sheathing shed sheet sheetrock shelf shellac shelves
	shim shingle shiplap shock shoe shovel shower showerhead shrub shutoff shutter sidewalk siding silicone sill
	sillcock silver sink skim skimmer skirt skylight slab slat slate sleeve slider smoke snake snow soap socket sod sofa
	soffit softener soil solar solder solenoid spa spackle spigot spindle splice split spout spray sprayer spring
	sprinkler spruce stack stain stainless stair staircase stairwell stake standard staple starter steam steel stem step
	stone stop stopper storm stove strainer strap straw strike stringer strip stucco stud stump subfloor subpanel sump
	sunroom supply surcharge surface surge surround svc swap sweep switch tailpiece tan tank tankless tap tape tar tarp
	tax teak tee terminal test texture thatch thermocouple thermostat thinset threshold tie tile timber timer toilet
	topcoat topsoil touchup towel track transformer transition trap trash travertine tray tread treatment tree trellis
	trench trim trip troubleshoot truss tub tube tune tuneup turf unclog underlayment union unit upgrade upholstery
	urinal usb utility vacuum valley valve van vanity vapor varnish veneer vent vine vinyl violet volt voltage wainscot
	walkway wall wallpaper walnut warranty wash washer waste water waterproof watt wax weatherhead weatherstrip weed
	weld well wheel white wick willow window winterize wipe wire wood work wrap wye yard yellow yew zinc zone
`);

/** A number before one of these is an amount, never part of a phone number or an address. */
export const MEASURE_WORDS = wordSet(`
	amp amps apiece bag bags box boxes btu bundle bundles coat coats cu cubic day days degree degrees ea each feet foot
	ft gal gallon gallons gauge guys hour hours hp hr hrs inch inches lb lbs lf linear load loads men mile miles min
	mins minute minutes mm month months ounce ounces oz pack pair pcs per percent piece pieces pound pounds psi quart
	quarts roll rolls sf sheet sheets sq sqft square ton tons volt volts watt watts week weeks yard yards yd yds year
	years
`);

/** Where parts are bought. A web address at one of these is nobody's e-mail. */
export const STORES = wordSet(`
	ace amazon costco depot ebay fastenal ferguson grainger homedepot ikea lowe lowes menards supplyhouse target walmart
	wayfair
`);

/** Makers and products, many of them surnames. A capital letter does not make one a person. */
export const BRANDS = wordSet(`
	amana andersen armstrong azek badger baldwin behr bermuda bilco bondo bosch broan bryant burnham carrier chamberlain
	clopay corian craftsman culligan daikin daltile decora delta dewalt drylok durock eaton ecobee elkay emerson fernco
	fluidmaster formica frigidaire fujitsu gaf ge generac genie gerber glidden goodman grohe grundfos halo hansgrohe
	hardie hayward heil honeywell hubbell hunter insinkerator jacuzzi jandy kenmore kichler kidde kilz kitchenaid kohler
	kwikset legrand lennox leviton lg liberty liftmaster lochinvar lutron mansfield marvin masonite maytag miele milgard
	milwaukee minwax mitsubishi moen mohawk murray navien nest noritz nutone oatey panasonic payne pella pentair pergo
	pfister phillips puron quikrete rainbird rheem rinnai ruud sakrete samsung schlage schluter schrader scotts
	sharkbite shaw sherwin siemens simpson sloan sterling taco tesla timberline toro toto trane trex tyvek uponor
	valspar velux viking wayne weber whirlpool woodford yale york zinsser zoeller zoysia zurn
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
