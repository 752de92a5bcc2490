import { LINE_KINDS, type LineKind } from '@/types/lineKind';

const KIND_WORDS: Record<LineKind, RegExp> = {
	labor: /^labou?r[.:]?$/i,
	material: /^(materials?|parts?|products?|supplies|(non.?)?inventory( part)?)[.:]?$/i,
	fee: /^(fees?|(other )?charges?)[.:]?$/i,
};

export const statedKind = (cell: string): LineKind | undefined =>
	LINE_KINDS.find((kind) => KIND_WORDS[kind].test(cell));

/** Other apps call both labor and fees a service, so the word only rules out a material. */
export const isServiceWord = (cell: string): boolean => /^services?[.:]?$/i.test(cell);

const TIME_UNIT = /^(per )?(h|hrs?|hours?|days?)\.?$/i;
const OTHER_UNIT =
	/^(per )?(each|ea|pc|piece|unit|job|flat|visit|trip|room|load|bag|box|roll|sheet|set|gal|gallon|lb|kg|ton|m[2²]?|(sq|square|lin|linear|cu)?\.? ?(ft|foot|feet|yd|yard)|sf|lf)s?\.?$/i;

export const isUnitWord = (cell: string): boolean => TIME_UNIT.test(cell) || OTHER_UNIT.test(cell);

const FEE_NAME =
	/\b(fees?|(sur)?charge|service call|call.?out|trip|travel|mileage|permits?|(?<!garbage |hp )disposal(?! (install|replace|repair))|delivery|dispatch|diagnostic)\b/i;
const LABOR_NAME =
	/\b(labou?r|hourly|overtime|helper|apprentice|install(ation)?|replace|repair(?! kit)|remov(e|al)|clean(ing|up)?|painting|mowing|inspection|tune.?up|service)\b|\w replacement$/i;

/** For a list that does not say. The kind decides only the heading that a line goes under and its default tax. */
export const guessKind = (name: string, unit: string, isService: boolean): LineKind => {
	if (TIME_UNIT.test(unit)) return 'labor';
	if (FEE_NAME.test(name)) return 'fee';
	return isService || LABOR_NAME.test(name) ? 'labor' : 'material';
};
