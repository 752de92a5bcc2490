import type { Logger } from 'pino';
import { openPostgresRecords } from '@/server/db/records';
import { succeed } from '@/server/failures';
import { chatModel } from '@/server/model/chatModel';
import { speechServer } from '@/server/model/speechServer';
import type { BackendParts, ReceiptVerifier } from '@/server/parts';
import { givenOf, readSettings, type Variables } from '@/server/settings/read';
import { databaseSettingsSchema, policySettingsSchema } from '@/server/settings/service';
import { modelSettingsSchema, speechSettingsSchema } from '@/server/settings/upstreams';
import { readTestReceipt } from '../receipts';
import { isLoopbackUrl } from './access';
import { memoryRecords } from './memoryRecords';
import { priceBookModel } from './priceBookModel';
import { findPocketsphinx } from './speech/pocketsphinx';

/** Every fresh browser profile is another install on the same address, so the limits by address start lifted. */
const DEV_POLICY = {
	HASH_SECRET: 'not a secret: for the dev server only',
	RATE_LIMIT_PER_MINUTE: 'off',
	FREE_CALLS_PER_DAY: 'off',
	FREE_CALLS_PER_ADDRESS_PER_DAY: 'off',
};

const NO_SPEECH =
	'not available. Set SPEECH_URL, or install ffmpeg, pocketsphinx and pocketsphinx-en-us. Typing works without it';

/** A server on this computer needs only its address. Any other needs all the settings that production asks for. */
const localDefaults = ({ MODEL_URL, SPEECH_URL }: Variables): Variables => ({
	...(isLoopbackUrl(MODEL_URL) && {
		MODEL_NAME: 'default',
		MODEL_PROVIDER: 'self-hosted',
		MODEL_RECIPIENT: 'a local model server',
	}),
	...(isLoopbackUrl(SPEECH_URL) && {
		SPEECH_MODEL: 'default',
		SPEECH_PROVIDER: 'self-hosted',
		SPEECH_RECIPIENT: 'a local speech server',
	}),
});

const verifyTestReceipt: ReceiptVerifier = async (receipt) => {
	const purchase = readTestReceipt(receipt);
	return succeed(purchase && { id: `test:${purchase.subscriptionId}`, expiresAt: purchase.expiresAt });
};

/** The real part for each address that is set and a stand-in for the others, with a line on each that says which. */
export const devParts = async (
	variables: Variables,
	logger: Logger,
): Promise<{ parts: BackendParts; notes: string[] }> => {
	const given = givenOf(variables);
	const all = { ...DEV_POLICY, ...localDefaults(given), ...given };
	const { policy } = readSettings(policySettingsSchema, all);
	const model = given.MODEL_URL ? chatModel(readSettings(modelSettingsSchema, all)) : priceBookModel;
	const speech = given.SPEECH_URL ? speechServer(readSettings(speechSettingsSchema, all)) : findPocketsphinx();
	const records = given.DATABASE_URL
		? await openPostgresRecords(readSettings(databaseSettingsSchema, all).DATABASE_URL, logger)
		: memoryRecords();

	const note = (part: string, setting: string, standIn: string): string =>
		`${part}: ${given[setting] ? `the server at ${setting}` : `${standIn} (a stand-in, since ${setting} is not set)`}.`;
	return {
		parts: {
			model,
			speech,
			verifyReceipt: verifyTestReceipt,
			records,
			// Its own hashes, so that production never finds a test receipt remembered in a database that both use.
			policy: { ...policy, hashSecret: `dev ${policy.hashSecret}` },
			logger,
		},
		notes: [
			note('Drafts and reminders', 'MODEL_URL', 'the price book drafter and the reminder template'),
			speech ? note('Speech', 'SPEECH_URL', 'pocketsphinx') : `Speech: ${NO_SPEECH}.`,
			note('Counters', 'DATABASE_URL', 'in memory'),
			'Receipts: test receipts only (a stand-in for the stores).',
		],
	};
};
