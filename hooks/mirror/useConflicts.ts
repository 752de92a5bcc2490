import { readConflicts } from '@/db/mirror/conflicts';
import { mirrorRows } from '@/db/mirror/schema';
import { documents } from '@/db/schema';
import { useLive } from '@/hooks/app/useLive';
import { liveQuery } from '@/operations/queries';
import type { Conflicts } from '@/types/mirror';

const NO_CONFLICTS: Conflicts = { clashes: [], stranded: [] };

export const useConflicts = (): Conflicts =>
	useLive((db) => liveQuery(db, ['conflicts'], [documents, mirrorRows], readConflicts)) ?? NO_CONFLICTS;
