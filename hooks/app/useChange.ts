import type { Tx } from '@/db/transaction';
import { applyChange } from '@/operations/change';
import { useRuntime } from './useRuntime';

/** A database change as a screen calls it: true once it is saved. When it is false, the user has been told why. */
export type Saving<Change> = Change extends (tx: Tx, ...args: infer Args) => unknown
	? (...args: Args) => Promise<boolean>
	: never;

export const useChange = <Args extends unknown[]>(
	change: (tx: Tx, ...args: Args) => Promise<unknown>,
): ((...args: Args) => Promise<boolean>) => {
	const runtime = useRuntime();
	return async (...args) => (await applyChange(runtime, (tx) => change(tx, ...args))).ok;
};
