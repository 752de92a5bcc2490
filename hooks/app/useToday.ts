import { useStore } from 'zustand';
import { clockStore } from '@/store/clock';
import type { CalendarDate } from '@/types/basics';

export const useToday = (): CalendarDate => useStore(clockStore, ({ today }) => today);
