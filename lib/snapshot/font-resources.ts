import { withoutFragment } from '~/lib/address/parse-url';
import { itemKeysFor } from '~/lib/extraction/item-ids';
import type { FontFace } from '~/types/details';
import type { Extraction } from '~/types/extraction';
import type { Resource } from '~/types/snapshot';

/**
 * The rows to add for those of these faces that the page may have used. It is told neither of a cross-origin
 * stylesheet's files nor of those still on their way.
 */
export function fontResources({ id, snapshot, resources }: Extraction, faces: FontFace[]): Resource[] {
  const urls = new Set<string>();
  for (const { sourceUrl, used, failed } of snapshot ? faces : []) {
    if (sourceUrl?.startsWith('http') && used !== false && !failed) urls.add(withoutFragment(sourceUrl));
  }
  for (const { url } of resources) urls.delete(url);
  return [...urls].map((url, index) => ({
    ...itemKeysFor(id, 'resources', resources.length + index),
    url,
    kind: 'media',
    localPath: null,
    downloadError: null,
  }));
}
