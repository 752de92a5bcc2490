import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from '@/dev/server/chromium';

const SAMPLE_RATE = 16_000;

export const createWavPath = () => join(mkdtempSync(join(tmpdir(), 'sayso-audio-')), 'microphone.wav');

/** Writes one second of a pulsing 16-bit mono tone. An `amplitude` of 0 gives silence. */
export const writeToneWav = (amplitude: number) => {
	const samples = Int16Array.from(
		{ length: SAMPLE_RATE },
		(_, index) => amplitude * 0x7fff * Math.sin(index / 6) * Math.sin(index / 800),
	);
	const format = Uint32Array.of(16, 0x0001_0001, SAMPLE_RATE, SAMPLE_RATE * 2, 0x0010_0002);
	const chunks = [
		'RIFF',
		Uint32Array.of(36 + samples.byteLength),
		'WAVEfmt ',
		format,
		'data',
		Uint32Array.of(samples.byteLength),
		samples,
	];
	const wavPath = createWavPath();
	writeFileSync(
		wavPath,
		Buffer.concat(chunks.map((chunk) => (typeof chunk === 'string' ? Buffer.from(chunk) : Buffer.from(chunk.buffer)))),
	);
	return wavPath;
};

/** Returns the Playwright options that make Chromium play a WAV file as its microphone. */
export const getMicrophoneOptions = (wavPath: string) => ({
	permissions: ['microphone'],
	launchOptions: {
		executablePath: findChromium()!,
		args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-audio-capture=${wavPath}`],
	},
});
