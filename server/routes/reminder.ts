import { reminderRequestSchema, type TextResponse } from '@/types/api';
import { succeed, type Result } from '../failures';
import { readJson } from '../http/body';
import type { Call } from '../http/context';
import { runMetered } from '../metering/metered';
import type { BackendParts } from '../parts';

export const reminder = async (parts: BackendParts, call: Call): Promise<Result<TextResponse>> => {
	const facts = await readJson(call, reminderRequestSchema);
	if (!facts.ok) return facts;
	const written = await runMetered(parts, call, 'reminder', (signal) => parts.model.remind(facts.value, signal));
	return written.ok ? succeed({ text: written.value.answer }) : written;
};
