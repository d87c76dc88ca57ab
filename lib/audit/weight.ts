import { groupBy } from '~/lib/group-by';
import { readableHost } from '~/lib/address/readable';
import { hostOf } from '~/lib/links/polite-fetch';
import { formatByteCount, formatCount } from '~/lib/text/format';
import { utf8Length } from '~/lib/text/utf8';
import type { Extraction } from '~/types/extraction';
import type { PageFile } from './files';

const KIND_NAMES = {
  html: 'HTML',
  script: 'Scripts',
  stylesheet: 'Stylesheets',
  image: 'Images',
  font: 'Fonts',
  frame: 'Frames',
  other: 'Other',
};
const MAX_HOSTS = 8;

export interface Share {
  name: string;
  /** Of the files whose size is known. */
  bytes: number;
  files: number;
  unsized: number;
}

export interface Weight {
  total: Share;
  byKind: Share[];
  byHost: Share[];
  /** What the figures leave out. */
  note: string;
}

function sum(name: string, shares: Omit<Share, 'name'>[]): Share {
  const total = (field: 'bytes' | 'files' | 'unsized'): number => shares.reduce((all, share) => all + share[field], 0);
  return { name, bytes: total('bytes'), files: total('files'), unsized: total('unsized') };
}

export function describeShare({ bytes, files, unsized }: Share): string {
  const size = unsized === files ? 'Size unknown' : `${unsized ? 'At least ' : ''}${formatByteCount(bytes)}`;
  return `${size} · ${formatCount(files, 'file')}`;
}

/** What the page loaded, the heaviest first. */
export function weightOf({ html, finalUrl, requests }: Extraction, files: PageFile[]): Weight {
  const loaded = [
    { url: finalUrl, kind: 'html' as const, sizeBytes: utf8Length(html) },
    ...files.filter(({ use, state }) => use === 'loaded' && state !== 'broken'),
  ].map(({ url, kind, sizeBytes }) => ({
    kind: KIND_NAMES[kind],
    host: readableHost(hostOf(url)),
    bytes: sizeBytes ?? 0,
    files: 1,
    unsized: Number(sizeBytes === null),
  }));
  const sharesBy = (field: 'kind' | 'host'): Share[] =>
    [...groupBy(loaded, (file) => file[field])]
      .map((group) => sum(...group))
      .sort((first, second) => second.bytes - first.bytes);
  const byHost = sharesBy('host');
  const rest = byHost.length > MAX_HOSTS ? byHost.splice(MAX_HOSTS - 1) : [];
  if (rest.length) byHost.push(sum(formatCount(rest.length, 'other host'), rest));
  const note = `Sizes are uncompressed, and the HTML is as rendered.${requests ? '' : ' Only listed sources and images count, since requests were not recorded.'}`;
  return { total: sum('Total', loaded), byKind: sharesBy('kind'), byHost, note };
}
