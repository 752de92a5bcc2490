import { useStore } from 'zustand';
import { promptStore, type Prompts } from '@/store/prompts';

export type { Pending, Question } from '@/store/prompts';

export const useOpenPrompts = (): Prompts => useStore(promptStore);
