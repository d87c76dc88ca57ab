import pLimit from 'p-limit';
import { withScope, type Scope } from '~/lib/async/scope';
import type { PageResult } from '~/lib/extraction/extract-page';
import type { DetailOptions } from '~/lib/extraction/fill-details';
import { itemKeysFor } from '~/lib/extraction/item-ids';
import { streamBody } from '~/lib/http/body';
import { declaredSize } from '~/lib/http/headers';
import type { FontFace, SourceFile } from '~/types/details';
import type { Fetch } from '~/types/platform';
import { newFaces, readStylesheet } from './font-faces';
import { fetchSourceText, requestSource, SOURCE_TIMEOUT_MS, type SourceText } from './source-text';

const CONCURRENT_REQUESTS = 6;
/** Ends a chain of imports that a server makes up without end. */
const MAX_STYLESHEETS = 200;

/** Fills in the sizes of linked sources, and the fonts of stylesheets that the page itself could not read. */
export async function fillSourceDetails(fetch: Fetch, result: PageResult, options: DetailOptions): Promise<void> {
  const { extraction, access, unreadFonts } = result;
  const limit = pLimit(CONCURRENT_REQUESTS);
  const attempt = <T>(work: (scope: Scope) => Promise<T>): Promise<T | null> =>
    limit(() => withScope(SOURCE_TIMEOUT_MS, options.signal, work)).catch(() => null);
  // Shared with the sizes, so that no stylesheet is fetched twice.
  const stylesheets = new Map<string, Promise<SourceText | null>>();

  async function facesIn(url: string): Promise<FontFace[]> {
    if (stylesheets.has(url) || stylesheets.size >= MAX_STYLESHEETS) return [];
    const fetching = attempt((scope) => fetchSourceText(fetch, url, access, scope));
    stylesheets.set(url, fetching);
    const sheet = await fetching;
    if (!sheet) return [];
    const { faces, imports } = readStylesheet({ css: sheet.text, baseUrl: sheet.url });
    return [...(await Promise.all(imports.map(facesIn))).flat(), ...faces];
  }

  async function fillFonts(): Promise<void> {
    const declared = (await Promise.all(unreadFonts.stylesheets.map(facesIn))).flat();
    const fonts = newFaces(extraction.fonts, [...declared, ...unreadFonts.faces]).map((face, index) => ({
      ...itemKeysFor(extraction.id, 'fonts', extraction.fonts.length + index),
      ...face,
    }));
    if (fonts.length) options.onEdit({ append: { fonts } });
  }

  function sizeOf(url: string): Promise<number | null> {
    return (
      stylesheets.get(url)?.then((sheet) => sheet?.sizeBytes ?? null) ??
      attempt(async (scope) => {
        const response = await requestSource(fetch, url, access, scope);
        return declaredSize(response.headers) ?? streamBody(response, () => undefined);
      })
    );
  }

  async function fillSize({ id, url }: SourceFile): Promise<void> {
    const sizeBytes = url === null ? null : await sizeOf(url);
    if (sizeBytes !== null) options.onEdit({ patch: { sources: [{ id, sizeBytes }] } });
  }

  await Promise.all([fillFonts(), ...extraction.sources.map(fillSize)]);
}
