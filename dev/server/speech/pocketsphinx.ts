import { execFile } from 'node:child_process';
import { existsSync, readFileSync, realpathSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { fail, succeed } from '@/server/failures';
import { whyStopped } from '@/server/http/deadline';
import type { Speech } from '@/server/parts';
import { findProgram } from '../programs';
import { buildLanguageModel } from './languageModel';
import { readStockWords } from './stockWords';

const run = promisify(execFile);

const CONVERT = '-v error -nostdin -protocol_whitelist file -i recording -ar 16000 -ac 1 -f s16le speech.raw';
const RECOGNIZE =
	'-lm jobs.lm -dict jobs.dict -ctl list -cepdir . -cepext .raw -adcin yes -dither yes -seed 1 -hyp heard';

const buildModelFiles = (models: string): Record<string, string> => {
	const { arpa, vocabulary } = buildLanguageModel(readStockWords(readFileSync(join(models, 'en-us.lm.bin'))));
	const pronunciations = readFileSync(join(models, 'cmudict-en-us.dict'), 'utf8')
		.split('\n')
		.filter((entry) => vocabulary.has(entry.replace(/[( ].*/, '')));
	return { 'jobs.lm': arpa, 'jobs.dict': pronunciations.join('\n'), list: 'speech\n' };
};

/** Stands in for a speech server, where its programs are installed. Good for clear speech only. */
export const findPocketsphinx = (): Speech | null => {
	const ffmpeg = findProgram('ffmpeg');
	const recognizer = findProgram('pocketsphinx_batch');
	if (!ffmpeg || !recognizer) return null;
	const models = join(realpathSync(recognizer), '../../share/pocketsphinx/model/en-us');
	if (!existsSync(models)) return null;
	let modelFiles: Record<string, string> | undefined;

	return {
		recipient: 'the Sayso dev server',
		transcribe: async ({ bytes }, signal) => {
			modelFiles ??= buildModelFiles(models);
			// Both programs need files. The folder is private, and is gone before the answer is sent.
			const cwd = await mkdtemp(join(tmpdir(), 'sayso-speech-'));
			try {
				const files = Object.entries({ ...modelFiles, recording: Buffer.from(bytes) });
				await Promise.all(files.map(([name, content]) => writeFile(join(cwd, name), content)));
				await run(ffmpeg, CONVERT.split(' '), { cwd, signal });
				await run(recognizer, ['-hmm', join(models, 'en-us'), ...RECOGNIZE.split(' ')], { cwd, signal });
				return succeed((await readFile(join(cwd, 'heard'), 'utf8')).replace(/\(speech .*\)/, '').trim());
			} catch {
				return signal.aborted ? whyStopped(signal) : fail('upstream_invalid', 'the recording could not be decoded');
			} finally {
				await rm(cwd, { recursive: true, maxRetries: 3 });
			}
		},
	};
};
