import { createContext } from 'react';
import type { Runtime } from '@/operations/runtime';

/** The services that the entry point handed in, with the open database. */
export const RuntimeContext = createContext<Runtime | null>(null);
