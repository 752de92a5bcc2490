import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently } from 'concurrently';
import { renderUnicodeCompact } from 'uqr';
import { OFFLINE_EXPO } from './expoEnvironment';

const forPhone = process.argv.includes('--phone');
const serverPort = Number(process.env.PORT || 8787);
const appPort = Number(process.env.APP_PORT || 8081);

const waitFor = async (url: string) => {
	while (!(await fetch(url).catch(() => null))?.ok) await sleep(250, null, { ref: false });
};

const phoneDirections = () => {
	const network = Object.values(networkInterfaces())
		.flat()
		.find((each) => each?.family === 'IPv4' && !each.internal);
	const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? network?.address;
	if (!host) return 'This computer is on no network, so a phone cannot reach it.';
	const url = `exp://${host}:${appPort}`;
	return `${renderUnicodeCompact(url)}\nSayso is ready. On a phone on this network, scan the code or open ${url} in Expo Go.`;
};

concurrently(
	[
		{ name: 'server', command: `tsx dev/server/index.ts${forPhone ? ' --phone' : ''}`, env: { PORT: serverPort } },
		{
			name: 'app',
			command: `expo start dev --port ${appPort} ${forPhone ? '--go --lan' : '--web --localhost'}`,
			env: { ...OFFLINE_EXPO, EXPO_PUBLIC_DEV_SERVER_PORT: serverPort },
		},
	],
	{ killOthersOn: ['success', 'failure'], prefixColors: ['blue', 'yellow'] },
).result.then(
	() => process.exit(0),
	() => process.exit(1),
);

Promise.all([waitFor(`http://localhost:${serverPort}/health`), waitFor(`http://localhost:${appPort}/status`)]).then(
	() => console.log(`\n${forPhone ? phoneDirections() : `Sayso is ready. Open http://localhost:${appPort}`}\n`),
);
