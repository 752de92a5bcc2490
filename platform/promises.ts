/** Gives the promise's result, or undefined once the time is up. */
export const within = <Value>(milliseconds: number, promise: Promise<Value>): Promise<Value | undefined> =>
	new Promise((resolve, reject) => {
		const timer = setTimeout(() => resolve(undefined), milliseconds);
		promise.then(resolve, reject).finally(() => clearTimeout(timer));
	});

/** Shares one run among all callers. After a failure the next call tries again. */
export const onceSuccessful = <Value>(run: () => Promise<Value>): (() => Promise<Value>) => {
	let result: Promise<Value> | null = null;
	return () =>
		(result ??= run().catch((error: unknown) => {
			result = null;
			throw error;
		}));
};
