// Bundles the scripts that run in a page, then the desktop programs that carry them. Usage: build.mjs [collector]
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const SETTINGS = ['scripts/build.mjs', 'scripts/page-script.mjs', 'tsconfig.json', 'package-lock.json'];

/** Several commands may build at once, so a file is replaced whole, and only if it changed. */
function publish(path, text) {
  if (existsSync(path) && readFileSync(path, 'utf8') === text) return;
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(`${path}.${process.pid}`, text);
  renameSync(`${path}.${process.pid}`, path);
}

/** Whether the files that `record` lists are all as they were when it was written. */
function isCurrent(record) {
  const files = existsSync(record) && Object.entries(JSON.parse(readFileSync(record, 'utf8')));
  return files && files.every(([path, changedAt]) => changeTime(path) === changedAt);
}

function changeTime(path) {
  return statSync(join(root, path), { throwIfNoEntry: false })?.ctimeMs;
}

/** Runs esbuild, unless nothing that it read or wrote last time has changed. The command builds at every run. */
async function bundle(outdir, readOptions) {
  const record = join(root, outdir, 'built-from.json');
  if (isCurrent(record)) return;
  const startedAt = Date.now();
  const { build } = await import('esbuild');
  const options = await readOptions();
  const built = await build({ absWorkingDir: root, outdir, bundle: true, write: false, metafile: true, ...options });
  for (const { path, text } of built.outputFiles) publish(path, text);

  const sources = [...SETTINGS, ...Object.keys(built.metafile.inputs)].map((path) => [path, changeTime(path)]);
  // What was saved during this build may not be in it.
  if (sources.some(([, changedAt]) => changedAt > startedAt)) return;
  const outputs = Object.keys(built.metafile.outputs).map((path) => [path, changeTime(path)]);
  publish(record, JSON.stringify(Object.fromEntries([...sources, ...outputs])));
}

const PAGE_SCRIPTS = {
  watcher: 'collector/watcher/index.ts',
  collector: 'collector/index.ts',
  signIn: 'collector/sign-in.ts',
};
await bundle('collector/dist', async () => ({
  entryPoints: PAGE_SCRIPTS,
  ...(await import('./page-script.mjs')).PAGE_SCRIPT,
}));
const scripts = Object.keys(PAGE_SCRIPTS).map((name) => [
  name,
  readFileSync(join(root, `collector/dist/${name}.js`), 'utf8'),
]);
publish(join(root, 'collector/dist/scripts.json'), JSON.stringify(Object.fromEntries(scripts)));

/** Our own web content. Each becomes viewer/dist/<name>.json, with its scripts and its style. */
const VIEWERS = {
  gzip: 'viewer/gzip.ts',
  reader: 'viewer/reader/index.ts',
  'reader.deferred': 'viewer/typesetter.ts',
  code: 'viewer/code/index.ts',
  specimen: 'viewer/specimen/index.ts',
  snapshot: 'viewer/snapshot/index.ts',
  print: 'viewer/print.css',
};
await bundle('viewer/dist', () => ({
  entryPoints: VIEWERS,
  target: ['ios16.4', 'chrome100'],
  minify: true,
  loader: { '.woff2': 'dataurl' },
}));
for (const name of Object.keys(VIEWERS).filter((entry) => !entry.endsWith('.deferred'))) {
  const [script, deferred, style] = ['js', 'deferred.js', 'css']
    .map((extension) => join(root, `viewer/dist/${name}.${extension}`))
    .map((path) => (existsSync(path) ? readFileSync(path, 'utf8') : ''));
  publish(join(root, `viewer/dist/${name}.json`), JSON.stringify({ name, script, deferred, style }));
}

if (process.argv[2] !== 'collector') {
  await bundle('desktop/dist', () => ({
    entryPoints: ['desktop/extract.ts', 'desktop/start.ts'],
    outExtension: { '.js': '.mjs' },
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // These load files of their own at run time. The rest is bundled, which starts faster.
    external: ['playwright-core', 'better-sqlite3', 'open'],
    banner: {
      js: "import { createRequire as nodeRequire } from 'node:module'; const require = nodeRequire(import.meta.url);",
    },
  }));
}
