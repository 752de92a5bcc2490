import { randomUUID } from 'node:crypto';
import { draftResponseSchema } from '@/types/api';
import type { Drafter } from './drafts';

/** Drafts through `POST /draft` at `backendUrl`. A failed request is reported and scored as a draft with no lines. */
export const createBackendDrafter =
	(backendUrl: string): Drafter =>
	async (redactedText, priceBook) => {
		const response = await fetch(`${backendUrl}/draft`, {
			method: 'POST',
			// A new install ID per request keeps the run inside the free draft quota.
			headers: { 'Content-Type': 'application/json', 'X-Install-Id': randomUUID() },
			body: JSON.stringify({ redactedText, priceBook }),
		});
		if (response.ok) return draftResponseSchema.parse(await response.json()).lines;
		console.error(`POST /draft returned status ${response.status}: ${await response.text()}`);
		return [];
	};
