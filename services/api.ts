import type {
	DraftRequest,
	DraftResponse,
	EntitlementResponse,
	HealthResponse,
	ReminderRequest,
	TextResponse,
} from '@/types/api';
import type { Outcome } from '@/types/basics';

/**
 * `unreachable` is a connection that failed, and `unavailable` a 5xx. `quota` is the refusal for spent drafts, and
 * `monthly_cap` for spent transcriptions or reminders.
 */
export type ApiFailure =
	'unreachable' | 'timeout' | 'unavailable' | 'invalid' | 'refused' | 'quota' | 'monthly_cap' | 'cancelled';

export type ApiOutcome<Value> = Outcome<Value, ApiFailure>;

/** The backend. Every call but `health` carries the install ID and the store receipt, and none throws. */
export interface Api {
	health(): Promise<ApiOutcome<HealthResponse>>;
	draft(request: DraftRequest, signal?: AbortSignal): Promise<ApiOutcome<DraftResponse>>;
	transcribe(audio: Blob): Promise<ApiOutcome<TextResponse>>;
	reminder(request: ReminderRequest): Promise<ApiOutcome<TextResponse>>;
	entitlement(receipt: string): Promise<ApiOutcome<EntitlementResponse>>;
}
