import { maskSplitCookies } from '~/lib/text/cookie-mask';
import type { Extraction } from '~/types/extraction';

/** Release 1.0.0 recorded a status only in the message of a failed download. */
function errorStatusOf({ downloadError }: { downloadError?: string | null }): number | null {
  return Number(/^The server answered with status ([45]\d\d)\.$/.exec(downloadError ?? '')?.[1]) || null;
}

/** Gives an item of release 1.0.0 the newer fields that follow from its own. The server's upgrade uses it too. */
export function completeReleasedItem(item: Extraction): Extraction {
  const charset = item.meta.find(({ group, key }) => group === 'property' && key === 'charset')?.value ?? 'UTF-8';
  return {
    ...item,
    headers: maskSplitCookies(item.headers),
    images: item.images.map((image) => ({
      ...image,
      altMissing: image.kind === 'img' && image.alt === null,
      errorStatus: errorStatusOf(image),
    })),
    links: item.links.map((link) => ({ ...link, texts: link.text ? [link.text] : [], nameMissing: !link.text })),
    sources: item.sources.map((source) => ({
      ...source,
      fallbackCharset: charset,
      errorStatus: errorStatusOf(source),
    })),
  };
}
