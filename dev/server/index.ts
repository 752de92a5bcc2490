import { refuseToStart } from '@/server/settings/read';
import { findChromium } from './chromium';
import { NO_CHROMIUM } from './print';
import { startDevServer } from './start';

const forPhone = process.argv.includes('--phone');

startDevServer(process.env, forPhone).then(({ url, notes }) => {
	const reach = forPhone ? 'Its four calls are open to the local network.' : 'Only this computer can reach it.';
	const browser = findChromium();
	const printing = `PDFs: ${browser ? `printed by ${browser}.` : `the browser's print dialog. ${NO_CHROMIUM}`}`;
	console.log([`The Sayso dev server is listening on ${url}. ${reach}`, ...notes, printing].join('\n  '));
}, refuseToStart);
