import type { Handler } from 'hono';
import { z } from 'zod';
import { readJson } from '@/server/http/body';
import { refuse, type BackendEnv } from '@/server/http/context';
import { findChromium } from './chromium';
import { NO_CHROMIUM, printPdf } from './print';

const printJobSchema = z.object({ html: z.string(), paper: z.enum(['letter', 'a4']) });

export const printRoute: Handler<BackendEnv> = async (call) => {
	const job = await readJson(call, printJobSchema);
	if (!job.ok) return refuse(call, job);
	if (!findChromium()) return call.json({ error: { code: 'no_browser', message: NO_CHROMIUM } }, 501);
	return call.body(await printPdf(job.value.html, job.value.paper), 200, { 'Content-Type': 'application/pdf' });
};
