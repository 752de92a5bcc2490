import { RuntimeContext } from '@/context/runtime';
import { useRequiredContext } from '@/hooks/ui/useRequiredContext';
import type { Runtime } from '@/operations/runtime';

export const useRuntime = (): Runtime => useRequiredContext(RuntimeContext);
