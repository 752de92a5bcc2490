import { use } from 'react';
import { RuntimeContext } from '@/context/runtime';
import type { Runtime } from '@/operations/runtime';

export const useRuntime = (): Runtime => {
	const runtime = use(RuntimeContext);
	if (!runtime) throw new Error('This screen is outside the app shell.');
	return runtime;
};
