import { withoutFragment } from '~/lib/address/parse-url';
import type { PageStatus } from '~/types/messages';

/** A document as the view got it. */
export interface LoadedDocument {
  id: string;
  /** Every address that the view requested on the way, with the document's own last. */
  trail: string[];
  url: string;
  /** Its address now, which `history` may have changed. */
  shownUrl: string;
  /** Null where the engine names only error statuses, and this is none. */
  status: number | null;
  documentCookie: string;
}

export interface ViewHistory {
  onRequest(url: string): void;
  onHttpError(url: string, status: number): void;
  /** The last request brought no document, and the one before it stays. */
  onDownload(): void;
  /** The document that made this report, or with none, whatever the last request brought. */
  documentOf(report: PageStatus | null): LoadedDocument;
}

/** Engines differ in which characters they percent-encode. */
export function isSameAddress(one: string, other = ''): boolean {
  return unescape(withoutFragment(one)) === unescape(withoutFragment(other));
}

/** Follows the requests of a view's main frame. A change of address by `history` is none. */
export function createViewHistory(start: string): ViewHistory {
  const requests: { url: string; status: number | null }[] = [{ url: start, status: null }];
  let hasRequested = false;

  return {
    onRequest(url) {
      // Android doesn't report the first request, and the others do.
      if (hasRequested || !isSameAddress(url, start)) requests.push({ url, status: null });
      hasRequested = true;
    },
    onHttpError(url, status) {
      const request = requests.findLast((made) => isSameAddress(made.url, url));
      if (request) request.status = status;
      else requests.push({ url, status });
    },
    onDownload: () => void (requests.length > 1 && requests.pop()),
    documentOf(report) {
      const url = report?.loadedUrl ?? requests.at(-1)?.url ?? start;
      // Android doesn't report a form's POST either.
      const index = requests.findLastIndex((made) => isSameAddress(made.url, url));
      const before = index < 0 ? requests : requests.slice(0, index);
      return {
        id: report?.documentId ?? '',
        trail: [...before.map((made) => made.url), url],
        url,
        shownUrl: report?.url ?? url,
        status: report?.responseStatus ?? requests[index]?.status ?? null,
        documentCookie: report?.documentCookie ?? '',
      };
    },
  };
}
