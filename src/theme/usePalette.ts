import type { Colour } from '@quorate/core';
import { createContext, useContext } from 'react';

import { type Palette, PALETTES, type Tint, TINTS } from './tokens';

/** The system's scheme is read once, at the root, rather than by each of a list's many chips. */
export const SchemeContext = createContext<keyof typeof PALETTES>('light');

export function usePalette(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

export function useTints(): Record<Colour, Tint> {
  return TINTS[useContext(SchemeContext)];
}
