// Chrome's and Firefox's own bookmark files, JSON Feed, and any array or lines of objects that have an address.
import type { Pace } from '~/lib/async/pacer';
import type { ParsedFile, RawEntry } from '~/types/import';
import { entryOf, findColumns } from './fields';

function parsed(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

function cellOf(value: unknown): string {
  if (Array.isArray(value)) return JSON.stringify(value.filter((item) => typeof item === 'string'));
  return typeof value === 'object' ? '' : String(value);
}

/** Null if the text is not JSON. */
export async function parseJson(text: string, pace: Pace): Promise<ParsedFile | null> {
  const document = parsed(text) ?? parsed(`[${text.trim().replace(/\}\s*[\r\n]\{/g, '},{')}]`);
  if (!document) return null;
  const { version, items } = document as Record<string, unknown>;
  const isFeed = typeof version === 'string' && version.includes('jsonfeed');
  const entries: RawEntry[] = [];
  const unread = [{ value: isFeed ? items : document, folders: [] as string[] }];
  for (let next = unread.pop(); next; next = unread.pop()) {
    await pace();
    const { value, folders } = next;
    if (typeof value === 'string') entries.push({ address: value });
    if (!value || typeof value !== 'object') continue;
    const values: unknown[] = Object.values(value);
    const entry = Array.isArray(value) ? null : entryOf(values.map(cellOf), findColumns(Object.keys(value)));
    if (entry?.address) entries.push({ ...entry, tags: isFeed ? [] : [...folders, ...(entry.tags ?? [])] });
    else {
      // Firefox's top folders have `root`, and only an internal name.
      const inner = entry?.title && 'children' in value && !('root' in value) ? [...folders, entry.title] : folders;
      const children = entry ? values.filter((child) => typeof child === 'object') : values;
      for (const child of children.reverse()) unread.push({ value: child, folders: inner });
    }
  }
  return { format: isFeed ? 'feed' : 'bookmarks', entries };
}
