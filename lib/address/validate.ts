import { MAX_ADDRESS_LENGTH } from '~/types/limits';
import { parseWebUrl } from './parse-url';

export const INVALID_ADDRESS = 'Enter a valid web address.';
const HAS_CREDENTIALS = 'Enter the address without a user name or password.';

/** Zero-width spaces, direction marks and soft hyphens, which come along with a paste. Joiners are part of words. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const EDGES = /^[\s\u200c\u200d]+|[\s\u200c\u200d]+$/g;
const WRAPPED = /^(?:<(.*)>|"(.*)"|'(.*)'|“(.*)”|‘(.*)’|`(.*)`)$/;
/** In `localhost:3000` the part before the colon is a host, not a scheme. */
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const HOST_WITH_DOT = /^[\w-]+(\.[\w-]+)+\.?$/;

export type AddressCheck = { url: string; error?: undefined } | { url?: undefined; error: string };

/** Turns an address as typed or pasted into the one to request, or says why it can't be. */
export function validateAddress(input: string): AddressCheck {
  const invalid = { error: INVALID_ADDRESS };
  const typed = input.replace(INVISIBLE, '').normalize().trim();
  if (typed.length > MAX_ADDRESS_LENGTH) return invalid;
  const text = typed.replace(EDGES, '').replace(WRAPPED, '$1$2$3$4$5$6').trim();
  // `URL` would join several lines or addresses into one.
  if (/[\t\r\n]|\shttps?:\/\//i.test(text) || /^\/(?!\/)/.test(text)) return invalid;

  const hasScheme = SCHEME.test(text);
  const address = hasScheme ? text : `https://${text.replace(/^\/\//, '')}`;
  const url = parseWebUrl(address);
  if (!url) return invalid;
  if (url.username || url.password) return hasScheme ? { error: HAS_CREDENTIALS } : invalid;
  if (url.hostname !== 'localhost' && !HOST_WITH_DOT.test(url.hostname)) return invalid;
  // `URL` reads "2024" and "3.14" as IPv4 addresses.
  if (/^[\d.]+$/.test(url.hostname) && !address.includes(url.hostname)) return invalid;
  return { url: url.href };
}
