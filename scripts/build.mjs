// Bundles the scripts that run in a page, then the desktop programs that carry them. Usage: build.mjs [collector]
import { mkdirSync, readFileSync, renameSync, writeFileSync, existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const root = fileURLToPath(new URL('..', import.meta.url));

/** Several commands may build at once, so a file is replaced whole, and only if it changed. */
function publish(path, text) {
  if (existsSync(path) && readFileSync(path, 'utf8') === text) return;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.${process.pid}`, text);
  renameSync(`${path}.${process.pid}`, path);
}

async function bundle(options) {
  const { outputFiles } = await build({ absWorkingDir: root, bundle: true, write: false, ...options });
  for (const { path, text } of outputFiles) publish(path, text);
  return outputFiles.map(({ text }) => text);
}

const [watcher, collector] = await bundle({
  entryPoints: { watcher: 'collector/watcher/index.ts', collector: 'collector/index.ts' },
  outdir: 'collector/dist',
  format: 'iife',
  platform: 'browser',
  target: ['ios16.4', 'chrome100'],
  minify: true,
  // Old pages keep a variable of their own in `URL`. Both engines have the same constructor under this name.
  define: { URL: 'webkitURL' },
});
publish(join(root, 'collector/dist/scripts.json'), JSON.stringify({ watcher, collector }));

if (process.argv[2] !== 'collector') {
  await bundle({
    entryPoints: ['desktop/extract.ts', 'desktop/start.ts'],
    outdir: 'desktop/dist',
    outExtension: { '.js': '.mjs' },
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // These load files of their own at run time. The rest is bundled, which starts faster.
    external: ['playwright-core', 'better-sqlite3', 'open'],
    banner: {
      js: "import { createRequire as nodeRequire } from 'node:module'; const require = nodeRequire(import.meta.url);",
    },
  });
}
