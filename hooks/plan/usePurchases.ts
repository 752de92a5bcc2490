import { useRuntime } from '@/hooks/app/useRuntime';
import { usePrompts } from '@/hooks/ui/usePrompts';
import { buyPlan, restorePurchases, type UpgradeFailure } from '@/operations/entitlement';
import type { Question } from '@/store/prompts';

const NOT_BOUGHT: Record<Exclude<UpgradeFailure, 'cancelled'>, Question> = {
	pending: { title: 'Waiting for approval', message: 'Pro turns on by itself once the store approves the purchase.' },
	failed: {
		title: 'The purchase did not go through',
		message: 'Check your connection and payment method, then try again.',
	},
	unverified: {
		title: 'The purchase is not confirmed yet',
		message: 'Sayso checks again each time you open it, or you can tap Restore purchases. Do not buy it again.',
	},
};

const NOTHING_TO_RESTORE: Question = {
	title: 'No subscription found',
	message: 'The store account on this phone has no active Sayso Pro subscription.',
};

const NOT_CHECKED: Question = {
	title: 'Purchases could not be checked',
	message: 'Check your connection, then try again.',
};

interface Purchases {
	buy(planId: string): Promise<boolean>;
	restore(): Promise<boolean>;
}

/** Each tells the user how it went, and is true when they now have Pro. */
export const usePurchases = (): Purchases => {
	const runtime = useRuntime();
	const { ask, toast } = usePrompts();
	return {
		buy: async (planId) => {
			const outcome = await buyPlan(runtime, planId);
			if (outcome.ok) toast('You have Sayso Pro');
			else if (outcome.reason !== 'cancelled') await ask(NOT_BOUGHT[outcome.reason]);
			return outcome.ok;
		},
		restore: async () => {
			const tier = await restorePurchases(runtime);
			if (tier === 'pro') toast('Sayso Pro is restored');
			else await ask(tier ? NOTHING_TO_RESTORE : NOT_CHECKED);
			return tier === 'pro';
		},
	};
};
