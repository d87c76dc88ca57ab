import { findSharedAddresses } from './find';

/** `pageextractor://share?…` on a phone, and `/share?…` on the desktop host. */
const SHARE_LINK = /^(?:pageextractor:\/\/)?\/?share\/?(?:\?([^#]*)|$)/i;

/** The text that a link hands to the app, or null if it is another kind of link. */
export function textOfShareLink(link: string): string | null {
  const match = SHARE_LINK.exec(link);
  if (!match) return null;
  const parameters = new URLSearchParams(match[1]);
  // Senders often give both, with the address in either.
  const values = ['url', 'text'].map((name) => parameters.get(name) ?? '');
  return values.find((value) => findSharedAddresses(value).length) ?? '';
}
