import type { SampleSize } from '.';

export const SAMPLE_PRESETS = {
	small: { label: '100 documents', size: { documents: 100, customers: 20, prices: 30 } },
	large: { label: '10,000 documents', size: { documents: 10_000, customers: 2000, prices: 1000 } },
	longInvoice: { label: 'One invoice of 200 lines', size: { documents: 1, customers: 1, prices: 200, lines: 200 } },
} satisfies Record<string, { label: string; size: SampleSize }>;
