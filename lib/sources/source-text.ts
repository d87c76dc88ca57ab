import { getBOMEncoding, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { contentTypeOf } from '~/lib/http/headers';
import type { Header, SourceFile } from '~/types/details';

/** How long one stylesheet or script may take. */
export const SOURCE_TIMEOUT_MS = 15_000;

/** Browsers read `@charset` only in this exact form, at the very start of a stylesheet. */
const CHARSET_RULE = /^@charset "([^"]*)";/;
const CHARSET_RULE_BYTES = 64;

export type SourceEncoding = Pick<SourceFile, 'kind' | 'charset' | 'fallbackCharset'>;

function charsetRuleOf(bytes: Uint8Array): string | null {
  const label = CHARSET_RULE.exec(String.fromCharCode(...bytes.subarray(0, CHARSET_RULE_BYTES)))?.[1];
  const encoding = normalizeEncoding(label ?? '');
  // The rule could be read as ASCII, so the file is not UTF-16 whatever it says.
  return encoding?.startsWith('utf-16') ? 'utf-8' : encoding;
}

/** The encoding that a browser reads the file in. */
export function encodingOf(bytes: Uint8Array, { kind, charset, fallbackCharset }: SourceEncoding): string {
  return (
    getBOMEncoding(bytes) ??
    normalizeEncoding(charset ?? '') ??
    (kind === 'css' ? charsetRuleOf(bytes) : null) ??
    normalizeEncoding(fallbackCharset) ??
    'utf-8'
  );
}

export function decodeSource(bytes: Uint8Array, source: SourceEncoding): string {
  return legacyHookDecode(bytes, encodingOf(bytes, source));
}

export function charsetOf(headers: Header[]): string | null {
  return contentTypeOf(headers)?.parameters.get('charset') ?? null;
}
