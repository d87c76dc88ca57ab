import pLimit from 'p-limit';
import { withRequestScope } from '~/lib/async/interruption';
import type { Scope } from '~/lib/async/scope';
import { paced } from '~/lib/async/steps';
import type { DetailOptions } from '~/lib/extraction/edit';
import type { PageResult } from '~/lib/extraction/extract-page';
import { itemKeysFor } from '~/lib/extraction/item-ids';
import { readBody, streamBody } from '~/lib/http/body';
import { declaredSize } from '~/lib/http/headers';
import { accessForFile, isSuccess, request, type PageAccess } from '~/lib/http/request';
import { fontResources } from '~/lib/snapshot/font-resources';
import type { CollectedSource, FontFace, SourceFile } from '~/types/details';
import type { StyleText } from '~/types/messages';
import type { Fetch } from '~/types/platform';
import { declaredFaces, importedSheets, newFaces } from './font-faces';
import { withUse } from './font-use';
import { charsetOf, decodeSource, encodingOf, SOURCE_TIMEOUT_MS } from './source-text';

const CONCURRENT_REQUESTS = 6;
/** Ends a chain of imports that a server makes up without end. */
const MAX_IMPORTS = 200;
const UNMEASURED = { sizeBytes: null, errorStatus: null, charset: null };

type LinkedSource = Pick<CollectedSource, 'kind' | 'fallbackCharset' | 'referrerPolicy'> & { url: string };

interface Inspection {
  facts: Pick<SourceFile, keyof typeof UNMEASURED>;
  sheet?: StyleText & { encoding: string };
}

async function inspect(fetch: Fetch, source: LinkedSource, access: PageAccess, scope: Scope): Promise<Inspection> {
  const response = await request(fetch, source.url, { access: accessForFile(access, source), scope });
  if (!isSuccess(response.status)) return { facts: { ...UNMEASURED, errorStatus: response.status } };
  const charset = charsetOf(response.headers);
  if (source.kind === 'js') {
    const sizeBytes = declaredSize(response.headers) ?? (await streamBody(response, () => undefined));
    return { facts: { sizeBytes, errorStatus: null, charset } };
  }
  const bytes = await readBody(response);
  const declared = { ...source, charset };
  return {
    facts: { sizeBytes: bytes.length, errorStatus: null, charset },
    sheet: { css: decodeSource(bytes, declared), baseUrl: response.url, encoding: encodingOf(bytes, declared) },
  };
}

/**
 * Fills in the size or error status of each linked source. Adds the stylesheets that they import, and the fonts of the
 * stylesheets that the page itself could not read.
 */
export async function fillSourceDetails(fetch: Fetch, result: PageResult, options: DetailOptions): Promise<void> {
  const { extraction, access, unreadFonts } = result;
  const limit = pLimit(CONCURRENT_REQUESTS);
  const attempt = (source: LinkedSource): Promise<Inspection> =>
    limit(() =>
      withRequestScope(SOURCE_TIMEOUT_MS, options.signal, (scope) => inspect(fetch, source, access, scope)),
    ).catch(() => ({ facts: UNMEASURED }));
  const files = new Map<string, Promise<Inspection & { source: LinkedSource; imports: string[] }>>();
  const ids = new Map(extraction.sources.map(({ url, id }) => [url, id]));

  /** Requests a file once, and each of its imports as soon as it is known. */
  function start(source: LinkedSource): void {
    if (files.has(source.url) || files.size >= ids.size + MAX_IMPORTS) return;
    const inspecting = attempt(source).then(({ facts, sheet }) => {
      const id = ids.get(source.url);
      if (id && facts !== UNMEASURED) options.onEdit({ patch: { sources: [{ id, ...facts }] } });
      if (!sheet) return { source, facts, imports: [] };
      const imports = importedSheets(sheet);
      for (const url of imports)
        start({ kind: 'css', url, fallbackCharset: sheet.encoding, referrerPolicy: source.referrerPolicy });
      return { source, facts, sheet, imports };
    });
    files.set(source.url, inspecting);
  }

  const sources: SourceFile[] = [];
  const faces: FontFace[] = [];
  const gathered = new Set<string>();

  /** Goes through the files in the page's order, whatever order they arrive in. */
  async function gather(url: string, hasUnreadParent: boolean): Promise<void> {
    const file = gathered.has(url) ? undefined : await files.get(url);
    if (!file) return;
    gathered.add(url);
    if (!ids.has(url)) {
      const keys = itemKeysFor(extraction.id, 'sources', extraction.sources.length + sources.length);
      sources.push({ ...keys, ...file.source, ...file.facts, content: null, localPath: null, downloadError: null });
    }
    const isUnread = hasUnreadParent || unreadFonts.stylesheets.includes(url);
    for (const imported of file.imports) await gather(imported, isUnread);
    if (isUnread && file.sheet) faces.push(...(await paced(declaredFaces(file.sheet))));
  }

  for (const { url, ...source } of extraction.sources)
    if (url && (source.kind === 'css' || source.sizeBytes === null)) start({ ...source, url });
  for (const { url } of extraction.sources) if (url) await gather(url, false);
  // The page knows of these even if the stylesheet that imports them refused our request.
  for (const url of unreadFonts.stylesheets)
    start({ kind: 'css', url, fallbackCharset: 'UTF-8', referrerPolicy: null });
  for (const url of unreadFonts.stylesheets) await gather(url, true);

  const fonts = newFaces(extraction.fonts, [...withUse(faces, unreadFonts.faces), ...unreadFonts.faces]).map(
    (face, index) => ({
      ...itemKeysFor(extraction.id, 'fonts', extraction.fonts.length + index),
      ...face,
    }),
  );
  const resources = fontResources(extraction, [...extraction.fonts.filter(({ used }) => used), ...fonts]);
  if (sources.length || fonts.length || resources.length) options.onEdit({ append: { sources, fonts, resources } });
}
