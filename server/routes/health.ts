import type { HealthResponse } from '@/types/api';
import { succeed, type Result } from '../failures';
import type { BackendParts } from '../parts';

export const health = async ({ model, speech, records }: BackendParts): Promise<Result<HealthResponse>> => {
	await records.ping();
	return succeed({
		textRecipient: model.recipient,
		audioRecipient: speech?.recipient ?? null,
		speechAvailable: speech !== null,
	});
};
