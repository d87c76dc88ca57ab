// A page's files, from what its view requested and what our own requests measured.
import type { PageRequest } from '~/types/audit';
import type { Extraction } from '~/types/extraction';
import type { Place } from './rule';

export type FileKind = 'script' | 'stylesheet' | 'image' | 'font' | 'frame' | 'other';

export interface PageFile {
  url: string;
  kind: FileKind;
  /** A `named` file waits to be needed. One that is `apart`, such as the social picture, is never part of the page. */
  use: 'loaded' | 'named' | 'apart';
  state: 'ok' | 'broken' | 'unknown';
  status: number | null;
  sizeBytes: number | null;
  place?: Place;
}

/** What our own request found. */
interface Measured extends Pick<PageFile, 'url' | 'kind' | 'use' | 'place'> {
  errorStatus?: number | null;
  sizeBytes?: number | null;
  /** Whether it could be read as what it should be, if that is known. */
  works?: boolean;
}

/** Bot protection gives our request these, and may yet have served the page. */
const REFUSALS = [401, 403, 406, 429, 503];

function kindOf({ url, initiator }: PageRequest): FileKind {
  const extension = /^[^?#]*\.(\w+)(?:[?#]|$)/.exec(url)?.[1]?.toLowerCase() ?? '';
  if (/^(fetch|xmlhttprequest|beacon|ping|websocket)$/.test(initiator)) return 'other';
  if (/^i?frame$/.test(initiator)) return 'frame';
  if (/^(img|image|input)$/.test(initiator)) return 'image';
  if (initiator === 'script' || /^m?js$/.test(extension)) return 'script';
  if (/^(woff2?|[ot]tf)$/.test(extension)) return 'font';
  if (/^(png|jpe?g|gif|webp|avif|svg|ico)$/.test(extension)) return 'image';
  return extension === 'css' ? 'stylesheet' : 'other';
}

function stateOf({ errorStatus, works }: Measured, request?: PageRequest): PageFile['state'] {
  if (request?.status) return request.status >= 400 ? 'broken' : 'ok';
  const failedInPage = request && works === false;
  if (errorStatus) return failedInPage || !REFUSALS.includes(errorStatus) ? 'broken' : 'unknown';
  return works ? 'ok' : 'unknown';
}

export function filesOf({ images, sources, fonts, requests, markup }: Extraction): PageFile[] {
  const requested = new Map(requests?.map((request) => [request.url, request]));
  const files = new Map<string, PageFile>();

  function add(file: Measured, knownState?: PageFile['state']): void {
    const { url, kind, place } = file;
    if (files.has(url) || !url.startsWith('http')) return;
    const request = requested.get(url);
    files.set(url, {
      url,
      kind,
      place,
      use: request ? 'loaded' : file.use,
      state: knownState ?? stateOf(file, request),
      status: request?.status ?? file.errorStatus ?? null,
      sizeBytes: request?.sizeBytes ?? file.sizeBytes ?? null,
    });
  }

  // The engine records nothing that another origin's stylesheet asks for, so imports and used fonts count as loaded.
  const linked = new Set(markup?.linkTags.map(({ url }) => url));
  for (const { id, url, kind, errorStatus, sizeBytes } of sources) {
    if (!url) continue;
    const file = { url, errorStatus, sizeBytes, works: sizeBytes !== null || undefined, place: { source: id } };
    add({
      ...file,
      kind: kind === 'js' ? 'script' : 'stylesheet',
      use: requests && (kind === 'js' || linked.has(url)) ? 'named' : 'loaded',
    });
  }
  for (const { id, src, kind, variants, errorStatus, width, bytes } of images) {
    const image = { kind: 'image', place: { image: id } } as const;
    const isApart = kind === 'social' || variants.some((variant) => variant.linked && variant.src === src);
    // With no record of requests, a picture that has one file is taken to have loaded it.
    const use = isApart ? 'apart' : !requests && kind === 'img' && variants.length < 2 ? 'loaded' : 'named';
    add({ ...image, url: src, use, errorStatus, sizeBytes: bytes, works: width !== null });
    for (const variant of variants) if (requested.has(variant.src)) add({ ...image, url: variant.src, use: 'loaded' });
  }
  const font = { kind: 'font', use: 'loaded', place: { section: 'Fonts' } } as const;
  for (const { sourceUrl: url, used, failed } of fonts) {
    if (!url || !used) continue;
    if (failed === null) add({ ...font, url });
    // Another origin's error hides its status, and WebKit tells none.
    else add({ ...font, url, works: true }, failed && !requested.get(url)?.status ? 'broken' : undefined);
  }
  // A face that is only preloaded breaks nothing.
  for (const { sourceUrl: url, used } of fonts)
    if (url && used === false && requested.has(url)) add({ ...font, url }, 'ok');
  for (const request of requested.values()) {
    if (!files.has(request.url)) add({ url: request.url, kind: kindOf(request), use: 'loaded' });
  }
  return [...files.values()];
}
