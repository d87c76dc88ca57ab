import type { Highlight } from '~/types/records';

/** The ground of highlighted text. */
export const HIGHLIGHT_TINTS: Record<'light' | 'dark', Record<Highlight['colour'], string>> = {
  light: { yellow: '#fdeaa0', green: '#c3efcd', blue: '#c9e2fe', pink: '#fbd3e6' },
  dark: { yellow: '#5c4a10', green: '#17502f', blue: '#1c4273', pink: '#682649' },
};

/** The rules that colour `<mark>`, in the reader and the PDF. */
export const HIGHLIGHT_STYLE = Object.entries(HIGHLIGHT_TINTS)
  .flatMap(([scheme, tints]) =>
    Object.entries(tints).map(([colour, tint]) => `[data-scheme=${scheme}] mark.${colour} { background: ${tint} }`),
  )
  .join('\n');
