import { sendJson, startLoopback } from '@/test/server/loopback';
import { answering, completion, MODEL_LINE, type Reply } from '@/test/server/model';
import { FACTS, JOB, newPhone, verdictOf } from '@/test/server/phone';
import { withSurroundings } from '@/test/server/withSurroundings';

const world = withSurroundings();
const proPhone = (url: string) => newPhone(url, { 'X-Receipt': world.play.sell().receipt });

describe('a draft', () => {
	it("gives the model's lines and the count", async () => {
		const { status, body } = await newPhone(await world.serve()).draft();

		expect(status).toBe(200);
		expect(body).toEqual({ lines: [MODEL_LINE], usage: { used: 1, limit: 3, resetsAt: null } });
	});

	it('sends the job and the book as data, and nothing about the caller', async () => {
		const { receipt } = world.play.sell();
		const phone = newPhone(await world.serve(), { 'X-Receipt': receipt });
		const redactedText = 'the 3/4" valve"} is 40';
		await phone.draft({ redactedText, priceBook: [{ ...JOB.priceBook[0], cost: 12 }], customer: 'Dana Lee' });

		const [sent] = world.model.requests;
		expect(sent.body.messages.map(({ role }) => role)).toEqual(['system', 'user']);
		expect(JSON.parse(sent.body.messages[1].content)).toEqual({ job: redactedText, priceBook: [JOB.priceBook[0]] });
		for (const secret of [phone.installId, receipt, 'Dana']) expect(JSON.stringify(sent)).not.toContain(secret);
	});

	it('describes every field in the prompt, for servers that do not show the schema', async () => {
		await newPhone(await world.serve()).draft();

		const { messages, response_format } = world.model.requests[0].body;
		const fields = response_format.json_schema.schema.properties.lines.items.required;
		expect([...fields].sort()).toEqual(Object.keys(MODEL_LINE).sort());
		for (const field of fields) expect(messages[0].content).toContain(`- "${field}":`);
	});

	it.each(['/', '/chat/completions', '?api-version=1'])('takes a MODEL_URL that ends in %s', async (ending) => {
		await newPhone(await world.serve({ MODEL_URL: world.model.url + ending })).draft();

		expect(world.model.requests[0].url).toBe(`/v1/chat/completions${ending.startsWith('?') ? ending : ''}`);
	});
});

describe('the no-training setting', () => {
	const optionsSent = () => world.model.requests.map(({ body: { messages, response_format, model, ...rest } }) => rest);
	const denied = { data_collection: 'deny', zdr: true, require_parameters: true };

	it.each([
		['openai', { store: false, max_completion_tokens: 8000 }],
		['openrouter', { provider: denied, max_tokens: 8000 }],
		['self-hosted', { max_tokens: 8000 }],
		['no-training-terms', { max_tokens: 8000 }],
	])("of %s is on every call, with no other provider's fields", async (MODEL_PROVIDER, options) => {
		const phone = proPhone(await world.serve({ MODEL_PROVIDER }));
		await phone.draft();
		await phone.reminder();

		expect(optionsSent()).toEqual([options, options]);
	});

	it("survives the operator's extra fields", async () => {
		const url = await world.serve({
			MODEL_PROVIDER: 'openrouter',
			MODEL_EXTRA_BODY: JSON.stringify({ seed: 7, provider: { sort: 'latency', data_collection: 'allow' } }),
			MODEL_TEMPERATURE: '0',
			MODEL_TOKEN_PARAMETER: 'max_completion_tokens',
			MODEL_MAX_TOKENS: '900',
		});
		await newPhone(url).draft();

		expect(optionsSent()).toEqual([
			{ seed: 7, temperature: 0, max_completion_tokens: 900, provider: { sort: 'latency', ...denied } },
		]);
	});
});

describe('a model in trouble', () => {
	const endless: Reply = (response) => {
		const babble = () => response.write('la '.repeat(50_000), (error) => error || babble());
		babble();
	};
	const status =
		(code: number): Reply =>
		(response) =>
			sendJson(response, code, { error: { message: 'No' } });

	it.each<[string, Reply, string]>([
		['fails', status(500), '502 upstream_failed'],
		['rejects our key', status(401), '502 upstream_failed'],
		['is rate limited', status(429), '429 upstream_busy'],
		['gives an error with status 200', status(200), '502 upstream_invalid'],
		['hangs up', (response) => response.destroy(), '502 upstream_failed'],
		['refuses', completion({ content: null, refusal: 'I cannot help' }), '403 model_refused'],
		['is filtered', completion({ content: '' }, 'content_filter'), '403 model_refused'],
		['is cut off', completion({ content: JSON.stringify({ lines: [MODEL_LINE] }) }, 'length'), '502 upstream_invalid'],
		['babbles', completion({ content: 'Sure! Here is your estimate:' }), '502 upstream_invalid'],
		['babbles without end', endless, '502 upstream_invalid'],
		['gives a price as text', answering({ lines: [{ ...MODEL_LINE, unitPrice: '89' }] }), '502 upstream_invalid'],
		['gives 201 lines', answering({ lines: Array(201).fill(MODEL_LINE) }), '502 upstream_invalid'],
	])('that %s gives a clear error, counts nothing and needs no restart', async (_, reply, verdict) => {
		const phone = newPhone(await world.serve());
		world.model.reply = reply;
		for (let attempt = 0; attempt < 4; attempt++) expect(await verdictOf(phone.draft())).toBe(verdict);

		world.model.reply = null;
		expect((await phone.draft()).body.usage.used).toBe(1);
	});

	it.each<[string, Reply]>([
		['never answers', () => {}],
		['stalls half way', (response) => response.write('{"choices":')],
	])('that %s is given up on at the deadline', async (_, reply) => {
		const phone = newPhone(await world.serve({ UPSTREAM_DEADLINE_MS: '2000' }));
		world.model.reply = reply;
		expect(await verdictOf(phone.draft())).toBe('504 upstream_timeout');

		world.model.reply = null;
		expect((await phone.draft()).body.usage.used).toBe(1);
	});

	it('that is down is used again once it is back', async () => {
		const phone = newPhone(await world.serve());
		await world.model.stop();
		const whileDown = await verdictOf(phone.draft());
		await world.model.start();

		expect(whileDown).toBe('502 upstream_failed');
		expect((await phone.draft()).body.usage.used).toBe(1);
	});

	it('that redirects is not followed', async () => {
		const reached = jest.fn((_, __, response) => response.end());
		const elsewhere = await startLoopback(reached);
		world.model.reply = (response) => response.writeHead(307, { Location: elsewhere.url }).end();
		const verdict = await verdictOf(newPhone(await world.serve()).draft());
		await elsewhere.stop();

		expect(verdict).toBe('502 upstream_failed');
		expect(reached).not.toHaveBeenCalled();
	});
});

describe('a reminder', () => {
	it('is written from the facts alone', async () => {
		const { body } = await proPhone(await world.serve()).reminder({ ...FACTS, customer: 'Dana Lee' });

		expect(body).toEqual({ text: 'Hi [CUSTOMER], please pay.' });
		expect(JSON.parse(world.model.requests[0].body.messages[1].content)).toEqual(FACTS);
	});

	it('that is blank is an error', async () => {
		world.model.reply = answering({ text: ' ' });
		expect(await verdictOf(proPhone(await world.serve()).reminder())).toBe('502 upstream_invalid');
	});
});

describe('a recording', () => {
	it.each([
		['audio/mp4', 'recording.m4a', 'audio/mp4'],
		['audio/m4a', 'recording.m4a', 'audio/mp4'],
		['Audio/X-M4A', 'recording.m4a', 'audio/mp4'],
		['audio/webm;codecs=opus', 'recording.webm', 'audio/webm'],
		['audio/wav', 'recording.wav', 'audio/wav'],
	])('sent as %s goes on whole as %s', async (sentAs, name, type) => {
		const audio = Uint8Array.from({ length: 70_000 }, (_, index) => index % 251);
		const { body } = await newPhone(await world.serve()).transcribe(audio, sentAs);

		const { file, ...fields } = world.model.requests[0].body;
		expect(body).toEqual({ text: 'Service call.' });
		expect(fields).toEqual({ model: 'loopback-speech', language: 'en', response_format: 'json' });
		expect([file.name, file.type]).toEqual([name, type]);
		expect(Buffer.from(await file.arrayBuffer()).equals(audio)).toBe(true);
	});

	it('is an error when the speech server reports one with status 200', async () => {
		world.model.reply = (response) => sendJson(response, 200, { error: 'failed to read audio' });
		expect(await verdictOf(newPhone(await world.serve()).transcribe())).toBe('502 upstream_invalid');
	});
});
