export const PROVIDER_KINDS = ['openai', 'openrouter', 'self-hosted', 'no-training-terms'] as const;

type Fields = Record<string, unknown>;

interface Provider {
	tokenParameter: 'max_tokens' | 'max_completion_tokens';
	/** Is given the operator's extra fields, so that it can keep those that share an object with its own. */
	noTraining(extra: Fields): Fields;
}

/** No field turns training off everywhere, and some providers reject another's, so the operator states the kind. */
export const PROVIDERS: Record<(typeof PROVIDER_KINDS)[number], Provider> = {
	openai: { tokenParameter: 'max_completion_tokens', noTraining: () => ({ store: false }) },
	openrouter: {
		tokenParameter: 'max_tokens',
		noTraining: ({ provider }) => ({
			provider: { ...Object(provider), data_collection: 'deny', zdr: true, require_parameters: true },
		}),
	},
	// The text stays on the operator's own machines.
	'self-hosted': { tokenParameter: 'max_tokens', noTraining: () => ({}) },
	// The provider has no field: the operator's contract or account setting rules training out.
	'no-training-terms': { tokenParameter: 'max_tokens', noTraining: () => ({}) },
};
