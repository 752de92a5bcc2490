import { z } from 'zod';

export type Variables = Record<string, string | undefined>;

/** Its message is for the operator, and names settings but never their values. */
export class SettingsError extends Error {}

export const text = (meaning: string): z.ZodString => z.string({ error: meaning });

export const wholeNumber = (min: number, max: number): z.ZodCoercedNumber =>
	z.coerce
		.number({ error: `a whole number from ${min} to ${max}` })
		.int()
		.min(min)
		.max(max);

/** A setting that `convert` turns into its value, or throws on. */
export const converted = <Value>(meaning: string, convert: (value: string) => Value): z.ZodType<Value, string> =>
	text(meaning).transform((value, context) => {
		try {
			return convert(value);
		} catch {
			context.addIssue(meaning);
			return z.NEVER;
		}
	});

/** The variables that hold something. An empty one counts as not set. */
export const givenOf = (variables: Variables): Variables =>
	Object.fromEntries(
		Object.entries(variables).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
	);

/** Throws one error that names every setting that is missing or wrong. */
export const readSettings = <Settings>(schema: z.ZodType<Settings>, variables: Variables): Settings => {
	const given = givenOf(variables);
	const settings = schema.safeParse(given);
	if (settings.success) return settings.data;

	const problems = settings.error.issues.map(({ path, message }) => {
		const name = String(path[0]);
		return `${name} is ${name in given ? 'not valid' : 'not set'}. It takes ${message}.`;
	});
	throw new SettingsError([...new Set(problems)].join('\n'));
};

export const refuseToStart = (error: unknown): never => {
	console.error(error instanceof SettingsError ? `The server cannot start.\n${error.message}` : error);
	process.exit(1);
};
