import { create } from 'zustand';
import type { HealthResponse } from '@/types/api';
import type { PaywallReason } from '@/types/plan';

export interface Question {
	title: string;
	message: string;
	/** Without it there is nothing to decide, only "OK". */
	yes?: string;
	no?: string;
	destructive?: boolean;
}

interface Askable {
	question: Question;
	consent: HealthResponse;
	paywall: PaywallReason;
}

export interface Pending<About> {
	about: About;
	answer(yes: boolean): void;
}

export type Prompts = { [Kind in keyof Askable]: Pending<Askable[Kind]> | null } & { toast: { text: string } | null };

/** What the app is asking or telling the user right now. */
export const promptStore = create<Prompts>(() => ({ question: null, consent: null, paywall: null, toast: null }));

/** Waits for the user's answer. A prompt that another replaces is answered no. */
export const prompt = <Kind extends keyof Askable>(kind: Kind, about: Askable[Kind]): Promise<boolean> =>
	new Promise((resolve) => {
		promptStore.getState()[kind]?.answer(false);
		const answer = (yes: boolean): void => {
			promptStore.setState({ [kind]: null });
			resolve(yes);
		};
		promptStore.setState({ [kind]: { about, answer } });
	});
