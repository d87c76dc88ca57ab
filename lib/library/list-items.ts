// What a row of the Library shows.
import { paced, type Steps } from '~/lib/async/steps';
import { findPassage, markTerms, type MatchedPassage, type PassageSource } from '~/lib/search/passages';
import { columnsOf } from '~/lib/storage/columns';
import type { SearchTerm } from '~/lib/storage/search-tokens';
import type { Span } from '~/lib/text/spans';
import { listedPageSchema, type ListedPage } from '~/types/extraction';
import type { Sql } from '~/types/platform';
import type { Payload } from '~/types/records';
import { tagsOfVersions, TAGS_OF_VERSIONS } from './tags';
import { VERSION_COUNTS } from './versions';

export interface LibraryItem extends ListedPage {
  /** How many of its images and sources are on the device. */
  assetCount: number;
  /** How many a whole offline copy has. */
  fileCount: number;
  versionCount: number;
  /** False if a search has found only an earlier version. */
  isNewest: boolean;
  /** Of all versions, as its `tags` are. */
  highlightCount: number;
  read: boolean;
  /** How far it has been read, from 0 to 1. */
  progress: number;
  /** Where a search has found it. */
  titleMarks?: Span[];
  passage?: MatchedPassage | null;
}

/** SQL for after FROM: the entries in a JSON list, each with its `place` there. */
export const WANTED_ENTRIES =
  '(SELECT key AS place, value AS wanted FROM json_each(?)) CROSS JOIN library ON entry = wanted';

const listedColumns = columnsOf(listedPageSchema.omit({ tags: true }));

const recordsOf = (kind: string): string =>
  `records WHERE item_id = extractions.id AND kind = '${kind}' AND NOT records.deleted AND NOT unreadable`;

export async function selectLibraryItems(sql: Sql, entries: number[]): Promise<LibraryItem[]> {
  const rows = await sql.query<Omit<LibraryItem, 'tags'> & { tags: string }>(
    `SELECT extractions.*, newest = entry AS isNewest, read,
       (SELECT count(local_path) FROM downloads WHERE extraction_id = extractions.id) AS assetCount,
       ${VERSION_COUNTS},
       coalesce((SELECT payload ->> 'progress' FROM ${recordsOf('reading')}), 0) AS progress,
       ${TAGS_OF_VERSIONS} AS tags
     FROM ${WANTED_ENTRIES}
     CROSS JOIN (SELECT ${listedColumns.selection}, file_count AS fileCount FROM extractions) AS extractions
     ON id = extraction_id ORDER BY place`,
    [JSON.stringify(entries)],
  );
  return rows.map(({ tags, isNewest, read, ...row }) => ({
    ...row,
    tags: tagsOfVersions(tags),
    isNewest: Boolean(isNewest),
    read: Boolean(read),
  }));
}

interface Texts {
  id: string;
  title: string;
  author: string | null;
  text: string;
  /** A JSON list. */
  highlights: string;
}

/** The user's own words come before the article's. */
function sourcesOf({ title, author, text, highlights }: Texts): PassageSource[] {
  return [
    { kind: 'author', text: author ?? '' },
    ...(JSON.parse(highlights) as Payload<'highlight'>[]).flatMap(({ exact, note }): PassageSource[] => [
      { kind: 'highlight', text: exact, about: exact },
      { kind: 'note', text: note, about: exact },
    ]),
    // The row has the headline already.
    { kind: 'text', text: text.startsWith(`${title}\n`) ? text.slice(title.length) : text },
  ];
}

function* markItems(items: LibraryItem[], texts: Texts[], terms: SearchTerm[]): Steps<LibraryItem[]> {
  const marked: LibraryItem[] = [];
  for (const item of items) {
    const passage = yield* findPassage(sourcesOf(texts.find(({ id }) => id === item.id)!), terms);
    marked.push({ ...item, titleMarks: markTerms(item.title, terms).marks, passage });
    yield;
  }
  return marked;
}

export async function withPassages(sql: Sql, items: LibraryItem[], terms: SearchTerm[]): Promise<LibraryItem[]> {
  const rows = await sql.query<Texts>(
    `SELECT id, title, author, text,
       (SELECT json_group_array(json(payload)) FROM ${recordsOf('highlight')}) AS highlights
     FROM extractions JOIN captures ON extraction_id = id WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(items.map(({ id }) => id))],
  );
  return paced(markItems(items, rows, terms));
}
