import type { HttpResponse } from '~/types/platform';
import { joinBytes } from './body';
import { contentTypeOf } from './headers';

const TEXT_TYPE = /^text\/|script|json|xml/;
const X = 0x78;

function overwrite(bytes: Uint8Array, secret: Uint8Array): void {
  for (let at = bytes.indexOf(secret[0]!); at >= 0; at = bytes.indexOf(secret[0]!, at + 1)) {
    let length = 1;
    while (length < secret.length && bytes[at + length] === secret[length]) length++;
    if (length === secret.length) bytes.fill(X, at, at + length);
  }
}

/** The response's `read`, with these secrets overwritten if it is text. A script may be made for the session that asks. */
export function maskedBody({ headers, read }: HttpResponse, secrets: string[]): HttpResponse['read'] {
  if (!secrets.length || !TEXT_TYPE.test(contentTypeOf(headers)?.essence ?? '')) return read;
  const needles = secrets.map((secret) => new TextEncoder().encode(secret));
  const longest = Math.max(...needles.map(({ length }) => length));
  /** The end of the last piece, where a secret may have begun. Null once the body has ended. */
  let held: Uint8Array | null = new Uint8Array();

  return async () => {
    while (held) {
      const piece = await read();
      const bytes: Uint8Array = piece ? joinBytes([held, piece]) : held;
      for (const needle of needles) overwrite(bytes, needle);
      const ready = piece ? Math.max(0, bytes.length - longest) : bytes.length;
      held = piece && bytes.slice(ready);
      if (ready) return bytes.subarray(0, ready);
    }
    return null;
  };
}
