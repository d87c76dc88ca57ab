// Sitemaps, and RSS and Atom feeds.
import { parseDocument, DomUtils } from 'htmlparser2';
import { parseWebUrl } from '~/lib/address/parse-url';
import type { Pace } from '~/lib/async/pacer';
import type { RawEntry } from '~/types/import';
import { parseMarkup } from './parse-markup';

interface Element {
  name: string;
  attributes: Record<string, string | undefined>;
  /** What its relative addresses are resolved against. */
  base?: string;
  text: string;
  children: Element[];
}

export interface ParsedXml {
  /** A sitemap index's entries are the addresses of sitemaps. */
  format: 'sitemap' | 'sitemap index' | 'feed';
  entries: RawEntry[];
}

const ROOTS: Record<string, { format: ParsedXml['format']; entry: string }> = {
  urlset: { format: 'sitemap', entry: 'url' },
  sitemapindex: { format: 'sitemap index', entry: 'sitemap' },
  rss: { format: 'feed', entry: 'item' },
  rdf: { format: 'feed', entry: 'item' },
  feed: { format: 'feed', entry: 'entry' },
};
const DATES = ['pubdate', 'published', 'dc:date', 'issued', 'updated', 'atom:updated'];
const PROLOGUE_LENGTH = 16 * 1024;

function addressOf({ attributes, children }: Element): string {
  const isPage = ({ name, attributes: { rel = 'alternate', href }, text }: Element): boolean =>
    (name === 'loc' || name === 'link') && rel === 'alternate' && Boolean(href ?? text.trim());
  const isPermalink = ({ name, attributes: { ispermalink }, text }: Element): boolean =>
    name === 'guid' && ispermalink !== 'false' && /^\s*https?:/i.test(text);
  const link = children.find(isPage) ?? children.find(isPermalink);
  const address = (link?.attributes.href ?? link?.text ?? attributes['rdf:about'] ?? '').trim();
  return address && !/^https?:/i.test(address) ? (parseWebUrl(address, link?.base)?.href ?? address) : address;
}

/** Atom says if a title is HTML. RSS doesn't, and there an entity or a closing tag shows it. */
function titleOf({ attributes: { type }, text }: Element): string {
  const isHtml = type ? type === 'html' : /&#?\w+;|<\/\w+>/.test(text);
  return isHtml ? DomUtils.textContent(parseDocument(text)) : text;
}

function entryOf(element: Element): RawEntry {
  const child = (wanted: string): Element | undefined => element.children.find(({ name }) => name === wanted);
  const title = child('title');
  return { address: addressOf(element), title: title && titleOf(title), date: DATES.map(child).find(Boolean)?.text };
}

/** Null if the text is neither a sitemap nor a feed. */
export async function parseXml(xml: string, pace: Pace): Promise<ParsedXml | null> {
  const prologue = xml.slice(0, PROLOGUE_LENGTH).replace(/<!--[^]*?(-->|$)/g, '');
  const [, prefix = '', rootName = ''] = /<([\w-]+:)?([\w-]+)/.exec(prologue.toLowerCase()) ?? [];
  const root = Object.hasOwn(ROOTS, rootName) && ROOTS[rootName];
  if (!root) return null;
  const entries: RawEntry[] = [];
  const open: Element[] = [];
  /** The place in `open` of the entry that is being read. */
  let depth = -1;

  const onopentag = (tag: string, attributes: Element['attributes']): void => {
    const name = tag.startsWith(prefix) ? tag.slice(prefix.length) : tag;
    const inherited = open.at(-1)?.base;
    const base = attributes['xml:base'] ? parseWebUrl(attributes['xml:base'], inherited)?.href : inherited;
    if (depth < 0 && name === root.entry) depth = open.length;
    open.push({ name, attributes, base, text: '', children: [] });
  };

  function ontext(text: string): void {
    const field = depth < 0 ? open.at(-1) : open[depth + 1];
    if (field) field.text += text;
  }

  function onclosetag(_tag: string, isImplied: boolean): void {
    const element = open.pop();
    const parent = open.at(-1);
    if (!element || !parent) return;
    if (depth < 0) {
      // The feed's own link stands in for the address that it was fetched from.
      if (element.name === 'link') parent.base ??= parseWebUrl(element.attributes.href ?? element.text)?.href;
    } else if (open.length === depth + 1) parent.children.push(element);
    else if (open.length === depth) {
      // An entry in which the file is cut off may hold half an address.
      entries.push(isImplied ? { address: '', title: 'The last entry, which is cut off' } : entryOf(element));
      depth = -1;
    }
  }

  await parseMarkup(xml, { onopentag, ontext, onclosetag }, pace, { xmlMode: true });
  return { format: root.format, entries };
}
