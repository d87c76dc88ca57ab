import { readFileSync } from 'node:fs';

export const fontFile = (subset = 'latin') =>
  readFileSync(`node_modules/@fontsource-variable/inter/files/inter-${subset}-wght-normal.woff2`);
