// The Netscape bookmark file that browsers and Raindrop write, and the plain HTML of Pocket and Instapaper.
import type { Pace } from '~/lib/async/pacer';
import type { ParsedFile, RawEntry } from '~/types/import';
import { isOwnFolder, readTags } from './fields';
import { parseMarkup } from './parse-markup';

export async function parseBookmarks(html: string, pace: Pace): Promise<ParsedFile> {
  const entries: RawEntry[] = [];
  /** The name of each list that is open. */
  const folders: string[] = [];
  let heading = { tag: '', title: '' };
  /** The heading or link whose text is being read. */
  let titled: { title: string } | null = null;

  /** A browser's `<dl>` follows an `<h3>`, and its `<h1>` names the file. Instapaper's `<ol>` follows an `<h1>`. */
  function folderOf(list: string): string {
    const isFolder = list === 'dl' ? heading.tag === 'h3' : heading.tag === 'h1' && isOwnFolder(heading.title);
    return isFolder ? heading.title : '';
  }

  const isList = (tag: string): boolean => tag === 'dl' || tag === 'ol' || tag === 'ul';
  const isHeading = (tag: string): boolean => tag === 'h1' || tag === 'h3';

  function onopentag(tag: string, { href, tags = '', add_date, time_added }: Record<string, string>): void {
    if (isHeading(tag)) {
      heading = { tag, title: '' };
      titled = heading;
    } else if (isList(tag)) {
      folders.push(folderOf(tag));
      heading = { tag: '', title: '' };
    } else if (tag === 'a' && href !== undefined) {
      const entry = { address: href, title: '', tags: [...folders, ...readTags(tags)], date: add_date ?? time_added };
      entries.push((titled = entry));
    }
  }

  function onclosetag(tag: string): void {
    if (isList(tag)) folders.pop();
    else if (tag === 'a' || isHeading(tag)) titled = null;
  }

  await parseMarkup(html, { onopentag, onclosetag, ontext: (text) => titled && (titled.title += text) }, pace);
  return { format: 'bookmarks', entries };
}
