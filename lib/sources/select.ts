import { filesOf } from '~/lib/audit/files';
import { isThirdParty } from '~/lib/audit/third-parties';
import { formatByteCount, formatCount, formatNumber } from '~/lib/text/format';
import type { SourceFile } from '~/types/details';
import type { Extraction } from '~/types/extraction';

export interface ListedSource extends SourceFile {
  thirdParty: boolean;
  broken: boolean;
  /** Null where neither the page's request nor ours told it. */
  status: number | null;
}

export interface SourceView {
  kind: 'all' | SourceFile['kind'];
  order: 'page' | 'size';
  thirdParty: boolean;
  broken: boolean;
}

export const EVERY_SOURCE: SourceView = { kind: 'all', order: 'page', thirdParty: false, broken: false };

/** What the page itself was answered counts before what our own request was, as in the audit. */
export function listSources(page: Extraction): ListedSource[] {
  const files = new Map(filesOf(page).map((file) => [file.url, file]));
  return page.sources.map((source) => {
    const { sizeBytes = source.sizeBytes, status = null, state } = files.get(source.url ?? '') ?? {};
    const thirdParty = isThirdParty(source.url ?? '', page.finalUrl);
    const broken = state === 'broken';
    return { ...source, sizeBytes: broken ? null : sizeBytes, status, broken, thirdParty };
  });
}

export function selectSources(sources: ListedSource[], view: SourceView): ListedSource[] {
  const chosen = sources.filter(
    ({ kind, broken, thirdParty }) =>
      (view.kind === 'all' || kind === view.kind) && (broken || !view.broken) && (thirdParty || !view.thirdParty),
  );
  return view.order === 'size' ? chosen.sort((a, b) => (b.sizeBytes ?? -1) - (a.sizeBytes ?? -1)) : chosen;
}

/** "12 sources · 1.2 MB uncompressed · 1 of unknown size". A broken file has no size to know. */
export function describeTotal(sources: ListedSource[]): string {
  const bytes = sources.reduce((sum, { sizeBytes }) => sum + (sizeBytes ?? 0), 0);
  const unsized = sources.filter(({ sizeBytes, broken }) => sizeBytes === null && !broken).length;
  return [
    formatCount(sources.length, 'source'),
    bytes && `${formatByteCount(bytes)} uncompressed`,
    unsized && `${formatNumber(unsized)} of unknown size`,
  ]
    .filter(Boolean)
    .join(' · ');
}
