// Tags belong to a page: it shows those of all its versions, and a change is made to each.
import type { Device } from '~/lib/device';
import { PlainError } from '~/lib/errors';
import { writeEdit } from '~/lib/storage/extractions';
import { selectList } from '~/lib/storage/rows';
import { collapseSpaces } from '~/lib/text/spaces';
import { tagKey, uniqueTags } from '~/lib/text/tags';
import { changeItems, type BulkOptions } from './change-items';
import { VERSIONS, withOtherVersions } from './versions';

const MAX_TAGS = 20;
const MAX_TAG_LENGTH = 40;
const TOO_MANY = `A page can have up to ${MAX_TAGS} tags.`;
/** Also the commas of Chinese, Japanese and Arabic keyboards. */
const SEPARATOR = /[,，、،\n]/;

/** SQL for the tags of the page in a `library` row, as `tagsOfVersions` reads them. */
export const TAGS_OF_VERSIONS = `(
  SELECT json_group_array(json((SELECT tags FROM extractions WHERE id = version.extraction_id))) FROM ${VERSIONS})`;

export function tagsOfVersions(json: string): string[] {
  return uniqueTags((JSON.parse(json) as string[][]).flat());
}

export function hasTag(tags: string[], tag: string): boolean {
  return tags.map(tagKey).includes(tagKey(tag));
}

/** What stands between the commas of a line as it was typed, even if that is nothing. */
export function splitTags(typed: string): string[] {
  return typed.normalize('NFC').split(SEPARATOR).map(collapseSpaces);
}

/** The tags in a line as it was typed, once each whatever their case. Throws if there are too many, or one is too long. */
export function parseTags(typed: string): string[] {
  const tags = uniqueTags(splitTags(typed).filter(Boolean));
  if (tags.length > MAX_TAGS) throw new PlainError(TOO_MANY);
  if (tags.some((tag) => [...tag].length > MAX_TAG_LENGTH)) {
    throw new PlainError(`A tag can have up to ${MAX_TAG_LENGTH} characters. Put commas between tags.`);
  }
  return tags;
}

/** Tags from elsewhere, cut down to what could have been typed. */
export function fitTags(tags: string[]): string[] {
  const fitted = tags.map((tag) =>
    [...splitTags(tag).filter(Boolean).join(' ')].slice(0, MAX_TAG_LENGTH).join('').trim(),
  );
  return uniqueTags(fitted.filter(Boolean)).slice(0, MAX_TAGS);
}

/** The tags of each of these items' pages, by id. Unsaved results are left out. */
export async function listPageTags({ db }: Device, ids: string[]): Promise<Map<string, string[]>> {
  const rows = await db.read((sql) =>
    sql.query<{ id: string; tags: string }>(
      `SELECT extraction_id AS id, ${TAGS_OF_VERSIONS} AS tags
       FROM json_each(?) CROSS JOIN library ON extraction_id = json_each.value WHERE NOT hidden`,
      [JSON.stringify(ids)],
    ),
  );
  return new Map(rows.map(({ id, tags }) => [id, tagsOfVersions(tags)]));
}

/** Those that all of the pages have. */
export function sharedTags(tagsById: Map<string, string[]>): string[] {
  const [first = [], ...others] = tagsById.values();
  return first.filter((tag) => others.every((tags) => hasTag(tags, tag)));
}

function retag(
  device: Device,
  ids: string[],
  next: (tags: string[]) => string[],
  options?: BulkOptions,
): Promise<void> {
  return changeItems(
    device,
    ids,
    async (sql, id) => {
      const [row] = await sql.query<{ tags: string }>('SELECT tags FROM extractions WHERE id = ?', [id]);
      const tags = uniqueTags(next(JSON.parse(row?.tags ?? '[]')));
      const edit = JSON.stringify(tags) === row?.tags ? null : await writeEdit(sql, id, { fields: { tags } });
      return edit && { type: 'edited', id, edit };
    },
    options,
  );
}

/** Gives pages these tags in place of the ones that they share. Those that only some of them have stay. */
export async function tagPages(device: Device, ids: string[], tags: string[], options?: BulkOptions): Promise<void> {
  const before = await listPageTags(device, ids);
  if (!before.size) throw new PlainError('This page is no longer in the library.');
  const shared = sharedTags(before);
  const next = (own: string[]): string[] => [...tags, ...own.filter((tag) => !hasTag(shared, tag))];
  if ([...before.values()].some((own) => uniqueTags(next(own)).length > MAX_TAGS)) throw new PlainError(TOO_MANY);
  await retag(device, await withOtherVersions(device, ids), next, options);
}

export function setTags(device: Device, id: string, tags: string[]): Promise<void> {
  return tagPages(device, [id], tags);
}

/** Renames a tag on every page, and returns its new name. If another tag has that name, the two become one. */
export async function renameTag(device: Device, old: string, typed: string, options?: BulkOptions): Promise<string> {
  const [name, ...more] = parseTags(typed);
  if (!name || more.length) throw new PlainError('Enter one name, with no comma in it.');
  const tagged = `SELECT extraction_id AS value FROM library_tags JOIN library USING (entry)
    WHERE tag_key = ? AND NOT hidden`;
  const ids = await device.db.read((sql) => selectList<string>(sql, tagged, [tagKey(old)]));
  await retag(device, ids, (tags) => tags.map((tag) => (tagKey(tag) === tagKey(old) ? name : tag)), options);
  return name;
}
