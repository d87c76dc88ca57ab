// The rows of Metadata and Headers: groups of entries, which nest for JSON-LD, as one flat list.
import { foldText } from '~/lib/text/fold';

export interface Entry {
  key: string;
  /** For a branch, a few words on what it holds. */
  value: string;
  /** A branch's JSON, and its entries. They are made only when it is opened or searched. */
  branch?: { data: unknown; entries(): Entry[] };
}

export interface EntryGroup {
  heading: string;
  entries: Entry[];
}

export interface EntryRow extends Entry {
  path: string;
  depth: number;
  isOpen: boolean;
}

/** A string is the heading of the rows after it. */
export type Row = EntryRow | string;

/**
 * The rows that hold every word of `search`, with the branches above them. Those branches start open, as do the
 * outermost ones, and `toggled` has the paths of those that the user has turned the other way.
 */
export function listRows(groups: EntryGroup[], search: string, toggled: ReadonlySet<string>): Row[] {
  function rowsOf(entries: Entry[], words: string[], parent: string, depth: number): EntryRow[] {
    return entries.flatMap((entry, index) => {
      const path = `${parent}/${index}`;
      const inside = (wanted: string[]): EntryRow[] => rowsOf(entry.branch?.entries() ?? [], wanted, path, depth + 1);
      const text = words.length ? foldText(`${entry.key} ${entry.value}`) : '';
      const found = words.every((word) => text.includes(word)) ? null : inside(words);
      if (found && !found.length) return [];
      const isOpen = Boolean(entry.branch) && (depth === 0 || words.length > 0) !== toggled.has(path);
      return [{ ...entry, path, depth, isOpen }, ...(isOpen ? (found ?? inside([])) : [])];
    });
  }

  const words = foldText(search).split(/\s+/).filter(Boolean);
  return groups.flatMap(({ heading, entries }): Row[] => {
    const rows = rowsOf(entries, words, heading, 0);
    return rows.length ? [heading, ...rows] : [];
  });
}
