// How a script that runs inside a page is bundled.
import { transform } from 'esbuild';
import { tuneForFirstRun } from './first-run.mjs';

const target = ['ios16.4', 'chrome100'];

/** @type {import('esbuild').Plugin} */
const tuneAndMinify = {
  name: 'tune-and-minify',
  setup: ({ onEnd }) =>
    onEnd(async ({ outputFiles = [] }) => {
      for (const file of outputFiles) {
        const { code } = await transform(tuneForFirstRun(file.text), { minify: true, target });
        file.contents = new TextEncoder().encode(code);
      }
    }),
};

/** @satisfies {import('esbuild').BuildOptions} */
export const PAGE_SCRIPT = {
  format: 'iife',
  platform: 'browser',
  target,
  // Old pages keep a variable of their own in `URL`. Both engines have the same constructor under this name.
  define: { URL: 'webkitURL' },
  // Constants can only be inlined while bundling.
  minifySyntax: true,
  // As literals, these would be built at every start, if only to check them.
  supported: { 'regexp-unicode-property-escapes': false },
  plugins: [tuneAndMinify],
};
