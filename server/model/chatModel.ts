import { z } from 'zod';
import { fail, succeed, type Result } from '../failures';
import type { Model } from '../parts';
import type { ModelSettings } from '../settings/upstreams';
import { draftTask } from './draftTask';
import { PROVIDERS } from './providers';
import { reminderTask } from './reminderTask';
import type { Task } from './task';
import { callUpstream, endpointOf, parseAnswer } from './upstream';

const choiceSchema = z.object({
	finish_reason: z.string().nullish(),
	message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Any server that speaks the OpenAI-compatible chat completions protocol. */
export const chatModel = (settings: ModelSettings): Model => {
	const provider = PROVIDERS[settings.MODEL_PROVIDER];
	const url = endpointOf(settings.MODEL_URL, '/chat/completions');
	const everyCall = {
		model: settings.MODEL_NAME,
		temperature: settings.MODEL_TEMPERATURE,
		[settings.MODEL_TOKEN_PARAMETER ?? provider.tokenParameter]: settings.MODEL_MAX_TOKENS,
		...settings.MODEL_EXTRA_BODY,
		// Last, so that no extra field can undo it.
		...provider.noTraining(settings.MODEL_EXTRA_BODY),
	};

	const bodyOf = ({ instructions, responseFormat }: Task<unknown>, input: object): Buffer<ArrayBuffer> => {
		const messages = [
			{ role: 'system', content: instructions },
			{ role: 'user', content: JSON.stringify(input) },
		];
		return Buffer.from(JSON.stringify({ ...everyCall, messages, response_format: responseFormat }));
	};

	const ask = async <Answer>(task: Task<Answer>, input: object, signal: AbortSignal): Promise<Result<Answer>> => {
		const body = bodyOf(task, input);
		const completion = await callUpstream({ url, key: settings.MODEL_KEY, body, schema: completionSchema, signal });
		if (!completion.ok) return completion;

		const [{ message, finish_reason }] = completion.value.choices;
		if (message.refusal || finish_reason === 'content_filter') return fail('model_refused');
		if (finish_reason === 'length') return fail('upstream_invalid', 'cut off at MODEL_MAX_TOKENS');
		return parseAnswer(message.content ?? '', task.answerSchema);
	};

	return {
		recipient: settings.MODEL_RECIPIENT,
		draft: async ({ redactedText, priceBook }, signal) => {
			// The book goes first: it changes less than the job, so a provider's prompt cache covers more.
			const answer = await ask(draftTask, { priceBook, job: redactedText }, signal);
			return answer.ok ? succeed(answer.value.lines) : answer;
		},
		remind: async (facts, signal) => {
			const answer = await ask(reminderTask, facts, signal);
			return answer.ok ? succeed(answer.value.text) : answer;
		},
	};
};
