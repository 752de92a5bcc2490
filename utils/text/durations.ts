import { isFigure, type Figure, type Term } from './terms';
import { HOUR } from './units';

const isDuration = (term: Term | undefined): term is Figure & { role: 'duration' } =>
	isFigure(term) && term.role === 'duration' && term.unit === HOUR;
const isInMinutes = ({ text }: Figure): boolean => /min/.test(text);

/** The hours that `term` adds to the whole hours before it: "30 minutes", or the bare number of "an hour fifteen". */
const getExtraHours = (term: Term | undefined, follower: Term | undefined): number | null => {
	if (isDuration(term))
		return isInMinutes(term) && term.value < 1 && follower?.role !== 'preposition' && follower?.role !== 'thing'
			? term.value
			: null;
	const endsPhrase =
		!follower ||
		follower.role === 'stop' ||
		follower.role === 'pause' ||
		follower.role === 'labor' ||
		follower.text === 'of';
	return term?.role === 'bare' && [15, 30, 45].includes(term.value) && endsPhrase ? term.value / 60 : null;
};

/** Merges hours with the minutes that follow them: "1 hr 30 min", "hour and fifteen minutes". */
export const mergeDurations = (terms: readonly Term[]): Term[] => {
	const merged: Term[] = [];
	for (let index = 0, term = terms[0]; term; term = terms[++index]) {
		const hours = isDuration(term) && !isInMinutes(term) ? term.value : term.text === 'hour' ? 1 : NaN;
		const minutesIndex = terms[index + 1]?.text === 'and' ? index + 2 : index + 1;
		const minutes = terms[minutesIndex];
		const follower =
			terms[minutesIndex + 1]?.text === 'of' && terms[minutesIndex + 2]?.role === 'labor'
				? undefined
				: terms[minutesIndex + 1];
		const extraHours = Number.isInteger(hours) ? getExtraHours(minutes, follower) : null;
		if (extraHours === null || !isFigure(minutes)) {
			merged.push(term);
			continue;
		}
		const text = `${term.text} ${minutes.text}`;
		merged.push({
			...minutes,
			role: 'duration',
			unit: HOUR,
			key: HOUR,
			value: hours + extraHours,
			text,
			start: term.start,
		});
		index = minutesIndex;
	}
	return merged;
};
