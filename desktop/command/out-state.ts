// What an `--out` folder holds. A run adds each change to a journal, and folds that into the manifest when it ends.
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import {
  MANIFEST_NAME,
  manifestSchema,
  type Failure,
  type ManifestFile,
  type ManifestPage,
} from '~/lib/bulk-export/manifest';
import { crawlEntrySchema, type CrawlEntry } from '~/types/site';
import { BadInput } from './input';

/** A manifest may have been edited, and must not lead a run out of its folder. */
const OWN_PATH = /^(images\/)?[^./\\][^/\\]*$/;

const stateSchema = manifestSchema.extend({
  format: z.string(),
  /** By each site's folder. */
  crawls: z.record(z.string(), z.array(crawlEntrySchema)),
});
const changeSchema = stateSchema.partial();
type StateChange = z.infer<typeof changeSchema>;

export interface OutState {
  /** By requested address. */
  pages: Map<string, ManifestPage>;
  files: Map<string, ManifestFile>;
  entriesOf(root: string): CrawlEntry[];
  redirects(): { url: string; target: string }[];
  /** A file is recorded before it is written, so that a kill leaves none that the next run doesn't know. */
  record(change: StateChange): void;
  forgetFailure(url: string): void;
  manifest(): string;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function openOutState(root: string, journalPath: string, format: string): OutState {
  const pages = new Map<string, ManifestPage>();
  const files = new Map<string, ManifestFile>();
  const failed = new Map<string, Failure>();
  const crawls = new Map<string, Map<string, CrawlEntry>>();
  const entriesOf = (site: string): CrawlEntry[] => [...(crawls.get(site)?.values() ?? [])];

  function apply(change: StateChange): void {
    if (change.format && change.format !== format) {
      throw new BadInput(
        `${root} holds an export with --format ${change.format}. Give that format, or another folder.`,
      );
    }
    for (const file of change.files ?? []) files.set(file.path, file);
    for (const page of change.pages ?? []) {
      pages.set(page.requestedUrl, page);
      failed.delete(page.requestedUrl);
    }
    for (const [site, changed] of Object.entries(change.crawls ?? {})) {
      if (!crawls.has(site)) crawls.set(site, new Map());
      for (const entry of changed) {
        crawls.get(site)!.set(entry.key, entry);
        if (entry.state === 'skipped') failed.delete(entry.url);
      }
    }
    for (const failure of change.failed ?? []) failed.set(failure.requestedUrl, failure);
  }

  function forgetMissingFiles(): void {
    for (const path of files.keys()) if (!OWN_PATH.test(path) || !existsSync(join(root, path))) files.delete(path);
    for (const [url, { path }] of pages) if (!files.has(path)) pages.delete(url);
  }

  const manifestPath = join(root, MANIFEST_NAME);
  if (existsSync(manifestPath)) {
    const { data } = stateSchema.safeParse(parseJson(readFileSync(manifestPath, 'utf8')));
    if (!data) throw new BadInput(`${manifestPath} is damaged or from another program. Give another folder.`);
    apply(data);
  }
  const lines = existsSync(journalPath) ? readFileSync(journalPath, 'utf8').split('\n') : [];
  // A kill may have cut a line short.
  for (const line of lines) apply(changeSchema.safeParse(parseJson(line)).data ?? {});
  forgetMissingFiles();

  return {
    pages,
    files,
    entriesOf,
    redirects: () =>
      [...crawls.keys()].flatMap(entriesOf).flatMap(({ url, target }) => (target ? { url, target } : [])),
    record(change) {
      appendFileSync(journalPath, `\n${JSON.stringify(change)}`);
      apply(change);
    },
    forgetFailure: (url) => void failed.delete(url),
    manifest() {
      forgetMissingFiles();
      const state: z.infer<typeof stateSchema> = {
        pages: [...pages.values()],
        files: [...files.values()],
        failed: [...failed.values()],
        format,
        crawls: Object.fromEntries([...crawls.keys()].map((site) => [site, entriesOf(site)])),
      };
      return `${JSON.stringify(state, null, 2)}\n`;
    },
  };
}
