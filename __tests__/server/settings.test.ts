import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readProductionSettings } from '@/server/settings';
import { newPhone } from '@/test/server/phone';
import { withSurroundings } from '@/test/server/withSurroundings';

const world = withSurroundings();

const complaintAbout = (variables: Record<string, string>) => {
	try {
		readProductionSettings(variables);
		return '';
	} catch (error) {
		return (error as Error).message;
	}
};

it('names every missing setting at once, and the docs cover each', () => {
	const missing = complaintAbout({ MODEL_URL: ' ' }).match(/^\w+(?= is not set)/gm)!;

	expect(missing.join(' ')).toBe(
		'DATABASE_URL HASH_SECRET MODEL_URL MODEL_NAME MODEL_PROVIDER MODEL_RECIPIENT ' +
			'SPEECH_URL SPEECH_MODEL SPEECH_PROVIDER SPEECH_RECIPIENT ' +
			'APPLE_BUNDLE_ID APPLE_APP_ID APPLE_ROOT_CERT_FILES APPLE_ISSUER_ID APPLE_KEY_ID APPLE_KEY_FILE ' +
			'PLAY_PACKAGE_NAME PLAY_SERVICE_ACCOUNT_FILE',
	);
	const docs = readFileSync(join(__dirname, '../../docs/backend.md'), 'utf8');
	for (const name of missing) expect(docs).toContain(`\`${name}\``);
});

it.each([
	['PORT', 'eighty'],
	['DATABASE_URL', 'mysql://user:hunter2@localhost/sayso'],
	['HASH_SECRET', 'hunter2'],
	['MODEL_URL', 'localhost:9999'],
	['MODEL_PROVIDER', 'whichever'],
	['MODEL_EXTRA_BODY', '[1]'],
	['MODEL_TEMPERATURE', '3'],
	['SPEECH_PROVIDER', 'openrouter'],
	['UPSTREAM_DEADLINE_MS', '30000'],
	['RATE_LIMIT_PER_MINUTE', '0'],
	['TRUSTED_PROXIES', 'true'],
	['STORES', 'none'],
	['APPLE_ROOT_CERT_FILES', 'no-such-file.cer'],
	['APPLE_KEY_FILE', __filename],
	['PLAY_SERVICE_ACCOUNT_FILE', __filename],
])('says what %s takes, without repeating a wrong value', (name, value) => {
	const complaint = complaintAbout({ ...world.variables, [name]: value });

	expect(complaint).toMatch(new RegExp(`^${name} is not valid\\. It takes [^\\n]+$`));
	expect(complaint).not.toMatch(/Invalid|Too (big|small)/);
	expect(complaint).not.toContain(value);
});

it('will not take OpenRouter as a kind that sends no flag', () => {
	const variables = { ...world.variables, MODEL_URL: 'https://openrouter.ai/api/v1', MODEL_PROVIDER: 'openai' };

	expect(complaintAbout(variables)).toContain('MODEL_PROVIDER is not valid. It takes openrouter');
});

it("runs with one store when told to, and gives no Pro for the other's receipts", async () => {
	const url = await world.serve({ STORES: 'apple', PLAY_PACKAGE_NAME: '', PLAY_SERVICE_ACCOUNT_FILE: '' });
	const tierOf = async ({ receipt }) => (await newPhone(url, { 'X-Receipt': receipt }).entitlement()).body.tier;

	expect([await tierOf(world.apple.sell()), await tierOf(world.play.sell())]).toEqual(['pro', 'free']);
});
