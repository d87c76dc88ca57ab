import { fromBase64 } from '@exodus/bytes/base64.js';
import { PlainError } from '~/lib/errors';
import type { HttpResponse } from '~/types/platform';

const DATA_URL = /^data:([^,]*?)(; *base64 *)?,([^#]*)/i;
const PERCENT = 0x25;

export function isDataUrl(address: string): boolean {
  return /^data:/i.test(address);
}

/** Unlike `decodeURIComponent`, it takes any bytes and leaves a stray `%` alone, as browsers do. */
function percentDecode(text: string): Uint8Array {
  const bytes = new TextEncoder().encode(text);
  let length = 0;
  for (let index = 0; index < bytes.length; index++) {
    const digits = bytes[index] === PERCENT ? String.fromCharCode(...bytes.subarray(index + 1, index + 3)) : '';
    const isEscape = digits !== '' && /^[\da-f]{2}$/i.test(digits);
    bytes[length++] = isEscape ? parseInt(digits, 16) : (bytes[index] as number);
    if (isEscape) index += 2;
  }
  return bytes.slice(0, length);
}

export function dataUrlBytes(address: string): Uint8Array {
  const [, , isBase64, data] = DATA_URL.exec(address) ?? [];
  try {
    if (data === undefined) throw new Error('no comma');
    return isBase64 ? fromBase64(decodeURIComponent(data).replace(/\s|=+\s*$/g, '')) : percentDecode(data);
  } catch {
    throw new PlainError('The data in this address is damaged.');
  }
}

/** What a server would answer for a `data:` address. */
export function dataUrlResponse(address: string): HttpResponse {
  const pieces = [dataUrlBytes(address)];
  return {
    status: 200,
    headers: [{ name: 'content-type', value: DATA_URL.exec(address)?.[1] || 'text/plain' }],
    read: async () => pieces.pop() ?? null,
  };
}
