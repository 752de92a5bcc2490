/** The request header that picks a switch, so that parallel callers never share one. */
export const STAND_IN_HEADER = 'X-Stand-In';

/** How the stand-in backend can behave. A request with no header gets `normal`. */
export const STAND_IN_SWITCHES = [
	{ value: 'normal', label: 'Normal' },
	{ value: 'slow', label: 'Slow' },
	{ value: 'offline', label: 'Offline' },
	{ value: 'invalid-json', label: 'Invalid JSON' },
	{ value: 'refuse-429', label: 'Refuses with 429' },
	{ value: 'refuse-403', label: 'Refuses with 403' },
	{ value: 'server-error', label: 'Server error' },
	{ value: 'quota-spent', label: 'Drafts spent' },
	{ value: 'made-up-prices', label: 'Makes up prices' },
	{ value: 'wrong-reminder', label: 'Wrong reminder' },
] as const;

export type StandInSwitch = (typeof STAND_IN_SWITCHES)[number]['value'];
