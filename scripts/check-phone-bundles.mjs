// Exports the iOS and Android bundles, and checks their size and what went into them.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runExpo } from './expo.mjs';

/** Near the real size, so that an import of a whole library shows. */
const MAX_BYTES = 12_000_000;
const OUTPUT = 'dist/phones';
const FOREIGN_FILE =
  /^\/?(desktop|server|bench|__tests__|platform\/host)\/|^\/?(platform|components)\/.*\.web\.|node_modules\/(playwright|better-sqlite3|hono|drizzle|pg|birpc|turndown|@mozilla)\b/;
/** What Hermes lacks. The collector may use it all: it is only text in this bundle, and runs in the web view. */
const NOT_IN_HERMES =
  /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)[A-Z]|\bnew DOMParser\b|\bcrypto\.|\bdocument\.[a-z]\w*\(|\bBuffer\.|\.toSorted\(|\b(Object|Map)\.groupBy\(/;
const COMMENT_LINE = /^\s*(\/\/|\/?\*).*/gm;

runExpo('export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT);

const faults = [];
for (const system of ['ios', 'android']) {
  const folder = join(OUTPUT, '_expo/static/js', system);
  const bundle = join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.hbc')),
  );
  const { size } = statSync(bundle);
  console.log(`${system}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (size > MAX_BYTES) faults.push(`${system}: the bundle is over ${MAX_BYTES / 1e6} MB`);

  const { sources, sourcesContent } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  sources.forEach((path, index) => {
    if (FOREIGN_FILE.test(path)) faults.push(`${system}: ${path} does not belong on a phone`);
    const isOurs = !path.includes('node_modules') && /\.tsx?$/.test(path);
    const lacking = isOurs && NOT_IN_HERMES.exec(sourcesContent[index].replace(COMMENT_LINE, ''))?.[0];
    if (lacking) faults.push(`${system}: ${path} uses ${lacking}, which Hermes lacks`);
  });
}
faults.forEach((fault) => console.error(fault));
process.exitCode = faults.length ? 1 : 0;
