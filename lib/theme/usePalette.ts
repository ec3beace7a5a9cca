import { createContext, use } from 'react';
import { PALETTES } from '@/constants/colours';

export const PaletteContext = createContext(PALETTES.dark);

export const usePalette = () => use(PaletteContext);
