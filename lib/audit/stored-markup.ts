// Release 1.0.0 stored a page's HTML, but not its headings, link tags or JSON-LD.
import { pacer } from '~/lib/async/pacer';
import { parseMarkup } from '~/lib/import/parse-markup';
import {
  describeMarkup,
  headingLevel,
  isJsonLd,
  resolveAddress,
  type DescribedMarkup,
  type Tag,
} from '~/lib/text/markup';
import { collapseSpaces } from '~/lib/text/spaces';
import type { Extraction } from '~/types/extraction';

/** What is inside these is no part of the page. */
const INERT = /^(template|noscript|iframe)$/;

export async function readStoredMarkup({ html, finalUrl }: Extraction, signal?: AbortSignal): Promise<DescribedMarkup> {
  const tags: Tag[] = [];
  /** For each open element, the tag that takes its text. */
  const open: (Tag | undefined)[] = [];
  let inertDepth = 0;

  function ontext(text: string): void {
    const tag = open.at(-1);
    if (tag && !inertDepth) tag.textContent += text;
  }

  function onopentag(localName: string, attributes: Record<string, string>): void {
    const tag = { localName, textContent: '', getAttribute: (name: string) => attributes[name] ?? null };
    const takesText = headingLevel(tag) > 0 || isJsonLd(tag);
    if (!inertDepth && (takesText || /^(base|link|i?frame)$/.test(localName))) tags.push(tag);
    open.push(takesText ? tag : /^(script|style)$/.test(localName) ? undefined : open.at(-1));
    if (localName === 'img' || localName === 'svg') ontext(` ${attributes.alt ?? attributes['aria-label'] ?? ''} `);
    if (INERT.test(localName)) inertDepth++;
  }

  function onclosetag(localName: string): void {
    open.pop();
    if (INERT.test(localName)) inertDepth--;
  }

  await parseMarkup(html, { onopentag, ontext, onclosetag }, pacer(signal));
  const base = tags.find(({ localName }) => localName === 'base')?.getAttribute('href');
  return describeMarkup(tags, (base && resolveAddress(base, finalUrl)) || finalUrl, (tag) => ({
    text: collapseSpaces(tag.textContent || (tag.getAttribute('aria-label') ?? '')),
    shown: null,
  }));
}
