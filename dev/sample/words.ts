import type { PriceItemFields } from '@/types/priceItem';
import { STARTER_ITEMS } from '@/utils/priceBook';

export const FIRST_NAMES = (
	'Dana Marcus Priya Tom Elena Omar Grace Victor Hannah Luis Mei Andre Nora Felix Imani Paul Rosa Kenji Alice Samir ' +
	'Chloe Diego Ruth Ivan Tessa Malik June Oscar Leah Hugo Wendy Arjun Carla Neil Zoe Peter Amara Glen Sofia Boris Ada'
).split(' ');

export const LAST_NAMES = (
	'Lee Webb Nair Alvarez Novak Haddad Okafor Lindqvist Brandt Ortega Chen Baptiste Quinn Moreau Osei Kowalski ' +
	'Ferrari Tanaka Whitaker Aziz Dubois Ramos Feld Petrov Marsh Sutton Park Berg Cohen Silva Tran Mehta Russo ' +
	'Doyle Adler Varga Diallo Foster Costa Ivanov Byrne Kaur Nolan Meyer Singh Yates Zeller Abbott Crane Dalton'
).split(' ');

export const STREETS = [
	'Alder Court',
	'Birch Lane',
	'Canal Street',
	'Dover Road',
	'Elm Avenue',
	'Foundry Way',
	'Grove Place',
];

const part = (name: string, unitPriceCents: number, unit = ''): PriceItemFields => ({
	name,
	kind: 'material',
	unit,
	unitPriceCents,
	aliases: [],
});

const job = (name: string, unitPriceCents: number): PriceItemFields => ({
	...part(name, unitPriceCents),
	kind: 'labor',
});

export const PLUMBING_BOOK: PriceItemFields[] = [
	{ ...STARTER_ITEMS.serviceCall, unitPriceCents: 8900 },
	{ ...STARTER_ITEMS.hourlyRate, unitPriceCents: 9500 },
	{ ...part('Haul away', 4500), kind: 'fee', aliases: ['dump fee'] },
	{ ...job('Drain clearing', 17_500), aliases: ['snake the drain'] },
	job('Toilet install', 22_500),
	job('Water heater install', 55_000),
	job('Garbage disposal install', 16_000),
	job('Camera inspection', 24_000),
	part('Wax ring', 1250),
	part('Supply line', 1400),
	part('P-trap', 2200),
	part('Fill valve', 2850),
	part('Expansion tank', 8900),
	part('Hose bibb', 3400),
	part('Sump pump', 26_500),
	part('Copper pipe', 675, 'ft'),
	part('PEX pipe', 185, 'ft'),
];

export const FINISHES = ['Brass', 'Chrome', 'Steel', 'Nickel', 'Bronze', 'PVC', 'Cast iron', 'Plastic'];

export const FITTINGS = (
	'elbow tee coupling union nipple flange bushing cap plug strainer cartridge aerator gasket bracket clamp ' +
	'adapter reducer cleanout tailpiece spout diverter escutcheon hanger'
).split(' ');
