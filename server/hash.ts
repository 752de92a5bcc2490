import { createHmac } from 'node:crypto';
import type { Policy } from './parts';

/** Keyed, because a plain hash of an IP address is undone by trying them all. */
export const hashOf = ({ hashSecret }: Policy, ...words: string[]): string =>
	createHmac('sha256', hashSecret).update(words.join('\n')).digest('base64url');
