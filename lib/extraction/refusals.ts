import { PlainError } from '~/lib/errors';
import { isSuccess } from '~/lib/http/request';
import type { Header } from '~/types/details';
import { MAX_DEPTH, MAX_HTML_BYTES, MAX_NODES, MEGABYTE, type PageLimit } from '~/types/limits';

const PAGE_TYPES = ['text/html', 'application/xhtml+xml'];

const LIMITS: Record<PageLimit, string> = {
  html: `${MAX_HTML_BYTES / MEGABYTE} MB of HTML`,
  nodes: `${MAX_NODES.toLocaleString('en-US')} nodes`,
  depth: `${MAX_DEPTH.toLocaleString('en-US')} levels of nesting`,
};

export function overLimit(limit: PageLimit): PlainError {
  return new PlainError(`This page is too large to extract: it has more than ${LIMITS[limit]}.`);
}

function describeNonPage(type: string | null, status: number): string {
  if (isSuccess(status)) return `This address is not a web page (type: ${type ?? 'a download'}).`;
  const answered = `The server answered with status ${status}`;
  return type ? `${answered}. This address is not a web page (type: ${type}).` : `${answered} and no page.`;
}

/** An answer that can't be extracted. `type` is null if it is unknown. */
export class NotAPage extends PlainError {
  constructor(
    readonly type: string | null,
    readonly status = 200,
    readonly headers: Header[] = [],
  ) {
    super(describeNonPage(type, status));
  }
}

export function isPageType(type: string): boolean {
  return PAGE_TYPES.includes(type);
}

/** Whether a sitemap or a feed may come with this type. */
export function isListType(type: string): boolean {
  return /^(text|application)\/((x-)?(rss\+|atom\+|rdf\+)?xml|(x-)?gzip|feed\+json)\b/.test(type);
}

/** Whether a failure's message, which is all that a batch row keeps, may be about a sitemap or a feed. */
export function isAboutList(message: string): boolean {
  return isListType(/^This address is not a web page \(type: (.*)/.exec(message)?.[1] ?? '');
}
