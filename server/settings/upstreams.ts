import { z } from 'zod';
import { PROVIDER_KINDS } from '../model/providers';
import { converted, text, wholeNumber } from './read';

const baseAddress = z.url({
	protocol: /^https?$/,
	error: 'the base address of an OpenAI-compatible server, such as http://localhost:8080/v1',
});

const providerKind = z.enum(PROVIDER_KINDS, {
	error: `the kind of provider, which says how training is ruled out: ${PROVIDER_KINDS.join(', ')}`,
});

export const modelSettingsSchema = z
	.object({
		MODEL_URL: baseAddress,
		MODEL_KEY: z.string().optional(),
		MODEL_NAME: text('the name of the model, as its server knows it'),
		MODEL_PROVIDER: providerKind,
		MODEL_RECIPIENT: text('the name of the company that receives job text, which the app shows when it asks consent'),
		MODEL_MAX_TOKENS: wholeNumber(256, 200_000).default(8000),
		MODEL_TOKEN_PARAMETER: z
			.enum(['max_tokens', 'max_completion_tokens'], { error: 'max_tokens or max_completion_tokens' })
			.optional(),
		MODEL_TEMPERATURE: z.coerce.number({ error: 'a number from 0 to 2' }).min(0).max(2).optional(),
		MODEL_EXTRA_BODY: converted('a JSON object', (json) => z.looseObject({}).parse(JSON.parse(json))).default({}),
	})
	.refine(
		({ MODEL_URL, MODEL_PROVIDER }) => MODEL_PROVIDER === 'openrouter' || !/[/.]openrouter\.ai\b/i.test(MODEL_URL),
		{
			path: ['MODEL_PROVIDER'],
			error: 'openrouter for this MODEL_URL, since that provider allows training unless each call forbids it',
		},
	);
export type ModelSettings = z.infer<typeof modelSettingsSchema>;

export const speechSettingsSchema = z.object({
	SPEECH_URL: baseAddress,
	SPEECH_KEY: z.string().optional(),
	SPEECH_MODEL: text('the name of the speech model, as its server knows it'),
	// The protocol has no field for it, so only kinds that need none will do.
	SPEECH_PROVIDER: providerKind.exclude(['openrouter'], {
		error: 'the kind of provider, which says how training is ruled out: openai, self-hosted, no-training-terms',
	}),
	SPEECH_RECIPIENT: text('the name of the company that receives recordings, which the app shows when it asks consent'),
	SPEECH_LANGUAGE: z.string().default('en'),
});
export type SpeechSettings = z.infer<typeof speechSettingsSchema>;
