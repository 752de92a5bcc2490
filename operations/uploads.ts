import type { ApiFailure, ApiOutcome } from '@/services/api';
import { prompt } from '@/store/prompts';
import { settingsStore } from '@/store/settings';
import type { HealthResponse } from '@/types/api';
import type { Outcome } from '@/types/basics';
import type { Runtime } from './runtime';

export type UploadFailure = ApiFailure | 'offline' | 'no_consent';

/** Long enough that the answer fetched as Capture opens still serves its upload. */
const HEALTH_FRESH_MS = 5 * 60 * 1000;

interface HealthQuery {
	queryKey: string[];
	queryFn(): Promise<ApiOutcome<HealthResponse>>;
}

export const healthQuery = ({ services }: Runtime): HealthQuery => ({
	queryKey: ['health'],
	queryFn: () => services.api.health(),
});

/** Comes before every upload: there is a connection, and the user has agreed to those who now receive it. */
export const clearToUpload = async (runtime: Runtime): Promise<Outcome<HealthResponse, UploadFailure>> => {
	if (!(await runtime.services.device.isOnline())) return { ok: false, reason: 'offline' };
	const health = await runtime.queries.fetchQuery({
		...healthQuery(runtime),
		staleTime: ({ state }) => (state.data?.ok ? HEALTH_FRESH_MS : 0),
	});
	if (!health.ok) return health;

	const recipients = JSON.stringify([health.value.textRecipient, health.value.audioRecipient]);
	if (settingsStore.getState().consentedTo !== recipients) {
		if (!(await prompt('consent', health.value))) return { ok: false, reason: 'no_consent' };
		settingsStore.setState({ consentedTo: recipients });
	}
	return health;
};
