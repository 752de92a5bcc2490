import { z } from 'zod';

/** One thing that the model is asked to do. */
export interface Task<Answer> {
	instructions: string;
	responseFormat: object;
	answerSchema: z.ZodType<Answer>;
}

/** Strict mode wants an object at the root, every property required and no others allowed. */
export const strictFormat = (name: string, shape: z.ZodObject): object => ({
	type: 'json_schema',
	json_schema: { name, strict: true, schema: { ...z.toJSONSchema(shape), $schema: undefined } },
});
