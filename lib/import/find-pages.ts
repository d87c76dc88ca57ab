// The web addresses in a file. Its content tells its format, since names and media types are often wrong.
import { addressesByLine } from '~/lib/address/find';
import { pageKey } from '~/lib/address/same-page';
import { INVALID_ADDRESS, validateAddress, type AddressCheck } from '~/lib/address/validate';
import { pacer, type Pace } from '~/lib/async/pacer';
import { PlainError } from '~/lib/errors';
import { formatCount } from '~/lib/text/format';
import { collapseSpaces } from '~/lib/text/spaces';
import { uniqueTags } from '~/lib/text/tags';
import type { FoundPages, ImportedPage, ParsedFile, RawEntry } from '~/types/import';
import type { ReadableFile } from '~/types/picked-file';
import { parseBookmarks } from './bookmarks';
import { dayOrderOf, readDate, type DayOrder } from './dates';
import { parseJson } from './json';
import { parseTable } from './table';
import { unpackTexts } from './unpack';
import { parseXml } from './xml';

const UNREADABLE_LETTER = '\ufffd';
const NOT_UTF8 = 'Some letters can’t be read. Save the file as UTF-8 to keep them.';
const NOT_AN_ADDRESS = 'Not a web address.';
const MARKUP = /^\s*<[!?a-z]/i;

async function parseList(text: string, pace: Pace): Promise<ParsedFile> {
  const entries: RawEntry[] = [];
  for (const { urls, refused } of addressesByLine(text)) {
    for (const address of urls) entries.push({ address });
    if (refused) entries.push({ address: refused.text, refusal: refused.reason });
    await pace();
  }
  return { format: 'list', entries };
}

async function parseText(text: string, pace: Pace): Promise<ParsedFile> {
  if (MARKUP.test(text)) {
    const { format, entries } = (await parseXml(text, pace)) ?? (await parseBookmarks(text, pace));
    if (format === 'sitemap index') {
      throw new PlainError(
        `This sitemap lists other sitemaps, and no pages. Import those, such as ${entries[0]?.address ?? 'its first'}`,
      );
    }
    if (entries.length || format !== 'bookmarks') return { format, entries };
  }
  const json = /^\s*[[{]/.test(text) ? await parseJson(text, pace) : null;
  return json ?? (await parseTable(text, pace)) ?? parseList(text, pace);
}

function checkAddress({ address, refusal }: RawEntry, format: ParsedFile['format']): AddressCheck {
  if (/\ufffd|%EF%BF%BD/.test(address)) return { error: NOT_UTF8 };
  // Only people leave out the scheme. In a link, `notes.html` is a path.
  const isRelative = format !== 'table' && !/^\s*https?:/i.test(address);
  const check = refusal ? { error: refusal } : validateAddress(address);
  return isRelative || check.error === INVALID_ADDRESS ? { error: NOT_AN_ADDRESS } : check;
}

async function dayOrderIn(entries: RawEntry[], pace: Pace): Promise<DayOrder> {
  for (const { date = '' } of entries) {
    const order = dayOrderOf(date);
    if (order !== 'unknown') return order;
    await pace();
  }
  return 'unknown';
}

const clean = (text = ''): string => collapseSpaces(text).normalize();

/** A page that is listed again adds its tags to its first entry. */
export async function pagesOf(lists: ParsedFile[], signal?: AbortSignal): Promise<FoundPages> {
  const pace = pacer(signal);
  const found: FoundPages = { format: 'list', pages: [], repeats: 0, refused: [], warnings: [] };
  const pages = new Map<string, ImportedPage>();
  const unreadDates: string[] = [];
  let hasLostLetters = false;

  function add(url: string, entry: RawEntry, order: DayOrder): void {
    const [key, title, date] = [pageKey(url), clean(entry.title), clean(entry.date)];
    const first = pages.get(key);
    const tags = uniqueTags([...(first?.tags ?? []), ...(entry.tags ?? []).map(clean).filter(Boolean)]);
    const addedAt = date ? readDate(date, order) : null;
    if (first) found.repeats++;
    if (!addedAt && /[1-9]/.test(date)) unreadDates.push(date);
    hasLostLetters ||= (title + tags.join()).includes(UNREADABLE_LETTER);
    pages.set(key, {
      url: first?.url ?? url,
      title: first?.title ?? (title || null),
      tags,
      addedAt: first?.addedAt ?? addedAt,
    });
  }

  for (const { format, entries } of lists) {
    const order = await dayOrderIn(entries, pace);
    found.format = format;
    for (const entry of entries) {
      const { url, error } = checkAddress(entry, format);
      if (url === undefined) found.refused.push({ text: clean(entry.address) || clean(entry.title), reason: error });
      else add(url, entry, order);
      await pace();
    }
  }
  if (hasLostLetters) found.warnings.push(NOT_UTF8);
  if (unreadDates.length) {
    const count = formatCount(unreadDates.length, 'date is', 'dates are');
    found.warnings.push(
      `${count} unclear and left out, such as “${unreadDates[0]?.slice(0, 40)}”. Write dates as 2024-12-31.`,
    );
  }
  return { ...found, pages: [...pages.values()] };
}

/** Reads a file of any supported format. */
export async function findPages(file: ReadableFile, signal?: AbortSignal): Promise<FoundPages> {
  const lists: ParsedFile[] = [];
  for (const text of await unpackTexts(file, signal)) lists.push(await parseText(text, pacer(signal)));
  return pagesOf(lists, signal);
}
