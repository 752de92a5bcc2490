import { useEffect, useState } from 'react';
import { startRuntime, type Runtime } from '@/operations/runtime';
import type { Services } from '@/services';
import type { Outcome } from '@/types/basics';

export type StartFailure = 'newer_version' | 'migration_failed' | 'unreadable';

/** Opens the database and the stores. Null while that is under way. */
export const useStartup = (services: Services): [Outcome<Runtime, StartFailure> | null, retry: () => void] => {
	const [started, setStarted] = useState<Outcome<Runtime, StartFailure> | null>(null);
	const waiting = started === null;

	useEffect(() => {
		if (waiting) startRuntime(services).then(setStarted, () => setStarted({ ok: false, reason: 'unreadable' }));
	}, [services, waiting]);

	return [started, () => setStarted(null)];
};
