import type { AppDriver } from '../support/AppDriver';

/** Walks through screens, and calls `inspect` on each one. */
export type Tour = (
	app: AppDriver,
	inspect: (screenName: string) => Promise<void>,
	createPhone: () => Promise<AppDriver>,
) => Promise<void>;
