import { use } from 'react';
import { SchemeContext } from '@/context/scheme';
import { PALETTES, type Palette } from '@/context/tokens';

/** For the few props that take a colour and no class. */
export const usePalette = (): Palette => PALETTES[use(SchemeContext)];
