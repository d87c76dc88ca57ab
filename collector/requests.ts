import type { PageRequest } from '~/types/audit';
import type { CollectedPage } from '~/types/messages';

/**
 * The page's requests, each address once. A query can hold a visitor's token, so it is kept only where the page's
 * markup or styles name the address anyway.
 */
export function listRequests({ images, sources }: Pick<CollectedPage, 'images' | 'sources'>): PageRequest[] {
  const named = new Set([
    ...sources.map(({ url }) => url),
    ...images.flatMap((image) => [image, ...image.variants].map(({ src }) => src)),
  ]);
  const { cleared = [], begun = [] } = window.__pageWatcher?.requests ?? {};
  const requests = new Map<string, PageRequest>();

  for (const entry of [...cleared, ...performance.getEntriesByType('resource'), ...begun]) {
    const { name, initiatorType: initiator, responseStatus, decodedBodySize } = entry as PerformanceResourceTiming;
    const url = named.has(name) || /^(css|link)$/.test(initiator) ? name : name.replace(/[?#].*/, '');
    // The browser asks for this one by itself.
    const isDefaultIcon = !named.has(url) && url === `${location.origin}/favicon.ico`;
    if (!/^https?:/.test(url) || isDefaultIcon || requests.has(url)) continue;
    requests.set(url, { url, initiator, status: responseStatus || null, sizeBytes: decodedBodySize || null });
  }
  return [...requests.values()];
}
