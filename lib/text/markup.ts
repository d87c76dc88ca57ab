// Reads a page's tags alike from its live document and from stored HTML.
import type { Heading, Markup } from '~/types/audit';

/** The part of a DOM element that is read. */
export interface Tag {
  localName: string;
  textContent: string | null;
  getAttribute(name: string): string | null;
}

export interface DescribedMarkup {
  markup: Markup;
  structuredData: unknown[];
}

const MAX_TEXT_LENGTH = 200;
/** Far deeper data would overflow the stack of whatever stores or shows it. */
const MAX_JSON_DEPTH = 100;

/** From 1 to 6, or 0 for a tag that is no heading. */
export function headingLevel(tag: Tag): number {
  const native = /^h[1-6]$/.test(tag.localName) ? Number(tag.localName[1]) : 0;
  if (!native && tag.getAttribute('role') !== 'heading') return 0;
  return Number(/^[1-6]$/.exec(tag.getAttribute('aria-level') ?? '')?.[0]) || native || 2;
}

export function isJsonLd(tag: Tag): boolean {
  return tag.localName === 'script' && /^\s*application\/ld\+json\s*(;|$)/i.test(tag.getAttribute('type') ?? '');
}

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

export function resolveAddress(address: string, base: string): string | null {
  try {
    return new URL(address, base).href;
  } catch {
    return null;
  }
}

const shortened = (text: string): string => text.slice(0, MAX_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, '');

export function describeMarkup<T extends Tag>(
  tags: T[],
  baseUrl: string,
  readHeading: (tag: T) => Omit<Heading, 'level'>,
): DescribedMarkup {
  const markup: Markup = { headings: [], linkTags: [], frames: [], invalidJsonLd: [] };
  const structuredData: unknown[] = [];

  function addLink(tag: T): void {
    const [rel, href, hreflang = null, type = null, title = null] = ['rel', 'href', 'hreflang', 'type', 'title'].map(
      (name) => tag.getAttribute(name)?.trim(),
    );
    if (!rel || href === undefined || /^data:/i.test(href)) return;
    markup.linkTags.push({ rel: rel.toLowerCase(), href, url: resolveAddress(href, baseUrl), hreflang, type, title });
  }

  function addFrame(tag: T): void {
    const src = tag.getAttribute('src')?.trim();
    const url = src && resolveAddress(src, baseUrl);
    if (url?.startsWith('http')) markup.frames.push(url);
  }

  function addJsonLd(text: string): void {
    try {
      const data: unknown = JSON.parse(text);
      if (!isDeeperThan(MAX_JSON_DEPTH, data)) structuredData.push(data);
    } catch (error) {
      // An empty block is a slot for a script to fill.
      if (text) markup.invalidJsonLd.push({ start: shortened(text), error: shortened((error as Error).message) });
    }
  }

  for (const tag of tags) {
    const { localName } = tag;
    const level = headingLevel(tag);
    if (level) {
      const { text, shown } = readHeading(tag);
      markup.headings.push({ level, text: shortened(text), shown });
    } else if (localName === 'link') addLink(tag);
    else if (localName === 'iframe' || localName === 'frame') addFrame(tag);
    else if (isJsonLd(tag)) addJsonLd(tag.textContent?.trim() ?? '');
  }
  return { markup, structuredData };
}
