import MimeType from 'whatwg-mimetype';
import type { Header } from '~/types/details';

/** Every value of a header, joined by commas, or null if there is none. */
export function headerValue(headers: Header[], name: string): string | null {
  const values = headers.filter((header) => header.name === name).map((header) => header.value);
  return values.length ? values.join(', ') : null;
}

export function contentTypeOf(headers: Header[]): MimeType | null {
  const value = headerValue(headers, 'content-type') ?? '';
  // A server that sends the header twice means the last one.
  return MimeType.parse(value) ?? MimeType.parse(value.slice(value.lastIndexOf(',') + 1));
}

/** The size of the decoded body, if the headers give it. */
export function declaredSize(headers: Header[]): number | null {
  const length = headerValue(headers, 'content-length') ?? '';
  const encoding = headerValue(headers, 'content-encoding') ?? 'identity';
  return encoding === 'identity' && /^\d+$/.test(length) ? Number(length) : null;
}
