import { setImmediate } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runHistory } from './history';

const PROGRESS_INTERVAL = 500;

const optionsSchema = z.object({
	seed: z.coerce.number().int().default(1),
	runs: z.coerce.number().int().positive().default(10_000),
});

const runSimulation = async (): Promise<void> => {
	const { values } = parseArgs({ options: { seed: { type: 'string' }, runs: { type: 'string' } } });
	const options = optionsSchema.safeParse(values);
	if (!options.success) throw new Error(z.prettifyError(options.error));
	const { seed, runs } = options.data;
	const failedSeeds: number[] = [];

	for (let runCount = 1; runCount <= runs; runCount++) {
		const historySeed = seed + runCount - 1;
		await runHistory(historySeed).catch((error: unknown) => {
			console.error(error);
			failedSeeds.push(historySeed);
		});
		// libsql frees native memory in finalizers, which run only between event loop turns.
		await setImmediate();
		if (runCount % PROGRESS_INTERVAL === 0)
			console.log(`${runCount} of ${runs} histories ran, ${failedSeeds.length} failed.`);
	}
	if (failedSeeds.length > 0) throw new Error(`The histories with these seeds failed: ${failedSeeds.join(', ')}`);
	console.log(`All ${runs} histories (seeds ${seed} to ${seed + runs - 1}) converged with nothing lost.`);
};

runSimulation().catch((error: unknown) => {
	console.error(error);
	process.exitCode = 1;
});
