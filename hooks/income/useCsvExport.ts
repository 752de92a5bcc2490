import { useRuntime } from '@/hooks/app/useRuntime';
import { shareCsv, type CsvExport } from '@/operations/csvExports';
import type { Period } from '@/utils/periods';

export const useCsvExport = (period: Period): ((what: CsvExport) => Promise<void>) => {
	const runtime = useRuntime();
	return (what) => shareCsv(runtime, what, period);
};
