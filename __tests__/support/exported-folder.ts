import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import MarkdownIt, { type PluginSimple } from 'markdown-it';
import footnotes from 'markdown-it-footnote';
import type { ExportManifest } from '~/lib/bulk-export/manifest';
import { filesUnder } from './files-under';

/** Reads an exported folder with a parser that is not ours. `faults` are the files that are missing, unlisted or wrongly hashed. */
export function inspectExport(folder: string) {
  const read = (path: string) => readFileSync(join(folder, path));
  const manifest: ExportManifest = JSON.parse(read('manifest.json').toString());
  const present = new Set(filesUnder(folder));
  const hashes = new Map(manifest.files.map(({ path, sha256 }) => [path, sha256]));
  const [links, pictures]: [string[], string[]] = [[], []];
  const parser = new MarkdownIt().use(footnotes as unknown as PluginSimple);
  for (const { path } of manifest.pages.filter((page) => page.path.endsWith('.md'))) {
    const markdown = read(path)
      .toString()
      .replace(/^---[^]*?\n---/, '');
    for (const token of parser.parse(markdown, {}).flatMap(({ children }) => children ?? [])) {
      if (token.type === 'link_open') links.push(token.attrGet('href')!);
      if (token.type === 'image') pictures.push(token.attrGet('src')!);
    }
  }
  const targets = [...links, ...pictures]
    .filter((href) => !/^(\w+:|#)/.test(href))
    .map((href) => decodeURIComponent(href.replace(/#.*/, '')));
  const faults = [
    ...[...targets, ...hashes.keys()].filter((path) => !present.has(path)),
    ...[...present].filter(
      (path) => path !== 'manifest.json' && hashes.get(path) !== createHash('sha256').update(read(path)).digest('hex'),
    ),
  ];
  return { manifest, links, pictures, faults };
}
