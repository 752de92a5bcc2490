import { createContext } from 'react';
import type { Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');
