// The browser has already spelled each web address one way, so a pattern takes it apart. The phone's `URL` is slow.
import type { CollectedLink } from '~/types/link';

const WEB_ADDRESS = /^(https?:\/\/)([^/]*@)?(\[[^\]]*\]|[^/:]*)(.*)$/;
const FILE_EXTENSION =
  /\/[^/:]*\.(pdf|epub|docx?|xlsx?|pptx?|od[tsp]|rtf|txt|[ct]sv|json|xml|rss|ics|vcf|zip|[7gx]z|tgz|bz2|tar|rar|dmg|exe|msi|apk|deb|rpm|pkg|iso|jpe?g|png|gif|webp|avif|svg|tiff?|mp[34]|m4[av]|wav|flac|og[gv]|mov|avi|mkv|webm)$/i;

export type LinkAddress = Pick<CollectedLink, 'href' | 'type'>;

export interface AddressParts {
  scheme: string;
  /** A user name and password, with their `@`. */
  credentials: string;
  /** In ASCII. */
  host: string;
  /** From the port on. */
  rest: string;
}

/** Null for a link that is not to a web address. */
export function addressParts({ href, type }: LinkAddress): AddressParts | null {
  const match = type === 'web' || type === 'fragment' ? WEB_ADDRESS.exec(href) : null;
  if (!match) return null;
  const [, scheme = '', credentials = '', host = '', rest = ''] = match;
  return { scheme, credentials, host, rest };
}

/** The type of file that a link's path names, in capitals. A wiki's `File:` pages are not files. */
export function fileTypeOf(link: LinkAddress): string | null {
  const path = addressParts(link)?.rest.split(/[?#]/, 1)[0] ?? '';
  return FILE_EXTENSION.exec(path)?.[1]?.toUpperCase() ?? null;
}
