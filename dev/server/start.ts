import { pino } from 'pino';
import { listen, type Listening } from '@/server/http/listen';
import { readSettings, type Variables } from '@/server/settings/read';
import { listenSettingsSchema } from '@/server/settings/service';
import { createDevApp } from './app';
import { devParts } from './parts';

interface DevServer extends Listening {
	url: string;
	/** A line for each part, saying whether it is real or a stand-in. */
	notes: string[];
}

export const startDevServer = async (variables: Variables, forPhone = false): Promise<DevServer> => {
	const { PORT, LOG_LEVEL } = readSettings(listenSettingsSchema, { LOG_LEVEL: 'error', ...variables });
	const { parts, notes } = await devParts(variables, pino({ level: LOG_LEVEL, base: null }));
	const { port, close } = await listen(createDevApp(parts), forPhone ? '0.0.0.0' : '127.0.0.1', PORT);
	return { port, url: `http://127.0.0.1:${port}`, notes, close: () => close().then(parts.records.close) };
};
