import { PlainError } from '~/lib/errors';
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

export function notAPage(type: string): PlainError {
  return new PlainError(`This address is not a web page (type: ${type}).`);
}

export function requirePageType(type: string): void {
  if (!PAGE_TYPES.includes(type)) throw notAPage(type);
}
