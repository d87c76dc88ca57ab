// What the columns of a table and the keys of a JSON export are called, and how their cells are written.
import type { RawEntry } from '~/types/import';

/** For each field, the likeliest name first. */
const NAMES = {
  address: 'url uri href link address pageurl linkurl webaddress finalurl originalurl loc urls links website',
  title: 'title pagetitle title1 name',
  tags: 'tags tag documenttags manualtags labels keywords',
  folder: 'folder folders collection',
  date: 'addedat timeadded dateadded adddate added savedat saveddate created createdat datecreated timestamp date time datepublished fetched',
};
export type Field = keyof typeof NAMES;
export type Columns = Partial<Record<Field, number>>;

const NAMES_BY_FIELD = Object.entries(NAMES).map(([field, names]) => [field as Field, names.split(' ')] as const);
/** The lists in which read-later services keep whatever is in no folder. */
const BUILT_IN_LIST = /^\s*(unread|archive|read archive|unsorted)\s*$/i;

export function isOwnFolder(name: string): boolean {
  return !BUILT_IN_LIST.test(name);
}

/** The place of each field among these names, whatever their case and punctuation. */
export function findColumns(header: string[]): Columns {
  const plain = header.map((name) => name.toLowerCase().replace(/[^a-z\d]/g, ''));
  const columns: Columns = {};
  for (const [field, names] of NAMES_BY_FIELD) {
    const name = names.find((known) => plain.includes(known));
    if (name) columns[field] = plain.indexOf(name);
  }
  return columns;
}

/** Instapaper writes a JSON array, Pocket parts tags with `|`, and the others use commas or semicolons. */
export function readTags(cell: string): string[] {
  try {
    if (/^\s*\[/.test(cell)) return (JSON.parse(cell) as unknown[]).filter((tag) => typeof tag === 'string');
  } catch {
    // It only opens with a bracket.
  }
  return cell.split(['|', ',', ';'].find((separator) => cell.includes(separator)) ?? '\n');
}

export function entryOf(cells: string[], columns: Columns): RawEntry {
  const cell = (field: Field): string => cells[columns[field] ?? -1] ?? '';
  const folders = isOwnFolder(cell('folder')) ? cell('folder').split('/') : [];
  return {
    address: cell('address'),
    title: cell('title'),
    tags: [...folders, ...readTags(cell('tags'))],
    date: cell('date'),
  };
}
