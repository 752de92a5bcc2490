import type { Services } from '@/services';
import { useRuntime } from './useRuntime';

export const useServices = (): Services => useRuntime().services;
