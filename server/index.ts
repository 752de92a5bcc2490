import { pino } from 'pino';
import { readProductionSettings } from './settings';
import { refuseToStart } from './settings/read';
import { startServer } from './start';

const main = async (): Promise<void> => {
	const settings = readProductionSettings(process.env);
	const logger = pino({ level: settings.LOG_LEVEL });
	const server = await startServer(settings, logger);
	const told = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
	logger.info({ port: server.port }, 'listening');

	logger.info({ signal: await told }, 'finishing the requests in hand');
	await server.close();
	logger.info('stopped');
};

main().catch(refuseToStart);
