import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { Readable } from 'node:stream';

const MEGABYTE = Buffer.alloc(1024 * 1024);

/** Offers a gigabyte of audio, with or without stating its length, for as long as the server takes any of it. */
export const offerGigabyte = (url: string, lengthStated: boolean) =>
	new Promise<{ status?: number; megabytesSent: number }>((resolve) => {
		const outcome = { status: undefined as number | undefined, megabytesSent: 0 };
		const length = lengthStated && { 'Content-Length': 1024 * MEGABYTE.length };
		const headers = { 'X-Install-Id': randomUUID(), 'Content-Type': 'audio/mp4', ...length };
		const upload = request(`${url}/transcribe`, { method: 'POST', headers })
			.on('response', (response) => (outcome.status = response.resume().statusCode))
			.on('socket', (socket) => socket.on('close', () => resolve(outcome)))
			.on('finish', () => resolve(outcome))
			// The server hanging up is the expected end.
			.on('error', () => {});
		new Readable({
			read() {
				this.push(outcome.megabytesSent++ < 1024 ? MEGABYTE : null);
			},
		}).pipe(upload);
	});
