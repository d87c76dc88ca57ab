// Addresses as people read them. What is requested, copied or exported stays in ASCII.
import { toUnicode } from 'tr46';
import { domainOf } from './parse-url';

const UP_TO_HOST = /^(https?:\/\/)([^/:?#@]+)/;
const ENCODED_NON_ASCII = /(?:%[89a-f][\da-f])+/gi;
/** These would hide or reorder part of an address. */
const DECEPTIVE = /[\p{C}\p{Z}]/u;

/** An international host in its own letters. */
export function readableHost(host: string): string {
  if (!host.includes('xn--')) return host;
  const { domain, error } = toUnicode(host, { checkBidi: true, checkJoiners: true });
  return error ? host : domain;
}

function decodeLetters(encoded: string): string {
  try {
    const letters = decodeURIComponent(encoded);
    return DECEPTIVE.test(letters) ? encoded : letters;
  } catch {
    // The bytes are not UTF-8.
    return encoded;
  }
}

/** Percent-encoded letters as letters. Encoded punctuation stays, since it means something else when decoded. */
export function readablePath(path: string): string {
  return path.includes('%') ? path.replace(ENCODED_NON_ASCII, decodeLetters) : path;
}

export function readableAddress(address: string): string {
  return readablePath(address.replace(UP_TO_HOST, (_, scheme: string, host: string) => scheme + readableHost(host)));
}

export function readableDomain(address: string): string {
  return readableHost(domainOf(address));
}
