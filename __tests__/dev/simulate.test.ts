import { runHistory } from '@/dev/simulate/history';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

it.each(SEEDS)('converges with nothing lost in the history with seed %i', async (seed) => {
	await expect(runHistory(seed)).resolves.toBeUndefined();
});
