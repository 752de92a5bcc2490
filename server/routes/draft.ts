import { draftRequestSchema, type DraftResponse } from '@/types/api';
import { succeed, type Result } from '../failures';
import { readJson } from '../http/body';
import type { Call } from '../http/context';
import { runMetered } from '../metering/metered';
import type { BackendParts } from '../parts';

export const draft = async (parts: BackendParts, call: Call): Promise<Result<DraftResponse>> => {
	const job = await readJson(call, draftRequestSchema);
	if (!job.ok) return job;
	const drafted = await runMetered(parts, call, 'draft', (signal) => parts.model.draft(job.value, signal));
	return drafted.ok ? succeed({ lines: drafted.value.answer, usage: drafted.value.usage }) : drafted;
};
