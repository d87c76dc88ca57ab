// Most articles have no formulas and no code, so these libraries are started only when they are needed.
/* eslint-disable @typescript-eslint/no-require-imports */
const temml = (): typeof import('temml').default => require('temml');
const codeColours = (): typeof import('./code-colours') => require('./code-colours');

/** Both give HTML. */
export interface Typesetter {
  /** Throws for TeX that it doesn't know. */
  formula(tex: string, displayMode: boolean): string;
  code(code: string, language: string): string;
}

export const typesetter: Typesetter = {
  formula: (tex, displayMode) => temml().renderToString(tex, { displayMode, throwOnError: true, maxSize: [20, 200] }),
  code: (code, language) => codeColours().codeHtml(code, language),
};
