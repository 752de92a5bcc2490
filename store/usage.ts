import { NO_USAGE } from '@/utils/plan/drafts';
import { keptStore } from './kept';

export const usageStore = keptStore('usage', NO_USAGE);
