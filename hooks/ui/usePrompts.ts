import { prompt, promptStore, type Question } from '@/store/prompts';
import type { PaywallReason } from '@/types/plan';

const prompts = {
	ask: (question: Question): Promise<boolean> => prompt('question', question),
	askToDelete: (what: string, message: string): Promise<boolean> =>
		prompt('question', { title: `Delete ${what}?`, message, yes: 'Delete', destructive: true }),
	askToDiscard: (message = 'What you entered here has not been saved.'): Promise<boolean> =>
		prompt('question', { title: 'Discard changes?', message, yes: 'Discard', no: 'Keep editing', destructive: true }),
	/** Opens the paywall, and is true once the user has Pro. */
	offerPro: (reason: PaywallReason): Promise<boolean> => prompt('paywall', reason),
	toast: (text: string | null): void => promptStore.setState({ toast: text === null ? null : { text } }),
};

export const usePrompts = (): typeof prompts => prompts;
