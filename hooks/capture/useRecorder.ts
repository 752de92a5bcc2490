import { useServices } from '@/hooks/app/useServices';
import type { UseRecorder } from '@/services/recorder';

/** React Compiler skips any function that calls an injected hook, so the call is isolated here. */
export const useRecorder: UseRecorder = (events) => useServices().useRecorder(events);
