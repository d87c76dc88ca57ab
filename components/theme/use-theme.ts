import { createContext, useContext } from 'react';
import { ACCENTS, paletteFor, toColor, type Palette, type Scheme, type Token } from './palette';

export interface Theme {
  scheme: Scheme;
  palette: Palette;
  /** For props that take no class, such as an icon's colour. */
  color(token: Token, alpha?: number): string;
}

export function createTheme(scheme: Scheme, accentHex: string): Theme {
  const palette = paletteFor(scheme, accentHex);
  return { scheme, palette, color: (token, alpha) => toColor(palette[token], alpha) };
}

export const ThemeContext = createContext(createTheme('light', ACCENTS[0].hex));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
