import { headerValue } from '~/lib/http/headers';
import { referrerPolicyOf } from '~/lib/http/referrer';
import { fontsOfPage } from '~/lib/sources/font-faces';
import { articleSchema } from '~/types/article';
import type { CollectedMeta } from '~/types/details';
import type { Extraction, Part } from '~/types/extraction';
import { itemKeysFor } from './item-ids';
import type { PageHead } from './page-head';
import type { RenderedPage } from './render';

export interface ExtractionOrigin {
  id: string;
  requestedUrl: string;
  desktop: boolean;
  fetchedAt: string;
}

const NOT_DOWNLOADED = { localPath: null, downloadError: null };

/** Joins what the view and the direct request found into one extraction. */
export function assemble(
  origin: ExtractionOrigin,
  { page, partial, look }: Omit<RenderedPage, 'document'>,
  head: PageHead,
): Extraction {
  function rows<Item, Extra>(part: Part, items: Item[], extra: Extra) {
    // Objects made by spreading several others are many times slower to read.
    return items.map((item, position) => Object.assign({}, itemKeysFor(origin.id, part, position), item, extra));
  }
  const status: CollectedMeta = { group: 'property', key: 'status', value: String(head.statusCode) };

  return {
    ...origin,
    finalUrl: page.url,
    ...head,
    wall: page.wall,
    ...articleSchema.parse(page),
    faviconUrl: page.faviconUrl,
    faviconPath: null,
    partial,
    html: page.html,
    snapshot: look?.snapshot ?? null,
    userAgent: page.userAgent,
    referrerPolicy: referrerPolicyOf(headerValue(head.headers, 'referrer-policy'), page.referrerPolicy),
    unreadFrames: page.unreadFrames,
    textFonts: page.textFonts,
    structuredData: page.structuredData,
    markup: page.markup,
    requests: page.requests,
    images: rows('images', page.images, { ...NOT_DOWNLOADED, format: null, bytes: null }),
    links: rows('links', page.links, { checkResult: null }),
    fonts: rows('fonts', fontsOfPage(page), {}),
    sources: rows('sources', page.sources, NOT_DOWNLOADED),
    meta: rows('meta', [...page.meta, status], {}),
    resources: rows('resources', look?.resources ?? [], NOT_DOWNLOADED),
    saved: false,
    signIn: null,
    importedTitle: null,
    addedAt: null,
    tags: [],
    updatedAt: origin.fetchedAt,
    deleted: false,
  };
}
