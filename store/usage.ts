import { NO_USAGE } from '@/utils/plan/drafts';
import { createPersistedStore } from './persisted';

export const usageStore = createPersistedStore('usage', NO_USAGE);
