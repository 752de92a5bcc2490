import type { Logger } from 'pino';
import { createBackend } from './app';
import { openPostgresRecords } from './db/records';
import { listen, type Listening } from './http/listen';
import { chatModel } from './model/chatModel';
import { speechServer } from './model/speechServer';
import { storeVerifier } from './receipts/storeVerifier';
import type { ProductionSettings } from './settings';

/** The backend with its real parts, listening. */
export const startServer = async (settings: ProductionSettings, logger: Logger): Promise<Listening> => {
	const records = await openPostgresRecords(settings.DATABASE_URL, logger);
	const backend = createBackend({
		model: chatModel(settings),
		speech: speechServer(settings),
		verifyReceipt: storeVerifier(settings),
		records,
		policy: settings.policy,
		logger,
	});
	const server = await listen(backend, settings.HOST, settings.PORT);
	return { port: server.port, close: () => server.close().then(records.close) };
};
