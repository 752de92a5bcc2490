import { useRuntime } from '@/hooks/app/useRuntime';
import { previewImport, type ImportKind, type ImportPreview } from '@/operations/imports';

export type { ImportKind, ImportPreview };

export const useImportPreview = (kind: ImportKind): ((text: string) => Promise<ImportPreview>) => {
	const runtime = useRuntime();
	return (text) => previewImport(runtime, kind, text);
};
