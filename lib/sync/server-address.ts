import { validateAddress, type AddressCheck } from '~/lib/address/validate';

const LOOPBACK = /^(localhost|127(\.\d+){3})$/;
const NEEDS_HTTPS = 'Use an https:// address. Over http://, others on the network could read your library.';

/** Turns a sync server's address as typed into the base of its routes, which ends in a slash. */
export function validateServerAddress(input: string): AddressCheck {
  const checked = validateAddress(input);
  if (checked.error !== undefined) return checked;
  const { protocol, hostname, host, pathname } = new URL(checked.url);
  const isLoopback = LOOPBACK.test(hostname);
  if (protocol === 'http:' && !isLoopback) return { error: NEEDS_HTTPS };
  // The server itself speaks plain http, so that is what `localhost:8787` means.
  const scheme = isLoopback && !/https:/i.test(input) ? 'http:' : protocol;
  return { url: `${scheme}//${host}${pathname.replace(/\/*$/, '/')}` };
}
