import type { ReactElement } from 'react';
import { readableHost, readablePath } from '~/lib/address/readable';
import { addressParts, type LinkAddress } from '~/lib/links/address';
import { Text } from '../ui/text';

/** A `data:` address can be megabytes, and two lines show far less than this. */
const SHOWN_LETTERS = 400;

/** An address with its host standing out. A user name, which can pose as the host, is cut to its `@`. */
export function AddressText({ link }: { link: LinkAddress }): ReactElement {
  const href = link.href.slice(0, SHOWN_LETTERS);
  const parts = addressParts(link);
  return (
    <Text variant="caption" numberOfLines={2} className="web:break-all">
      {parts ? (
        <>
          {parts.credentials ? `${parts.scheme}…@` : parts.scheme}
          <Text className="text-xs font-semibold">{readableHost(parts.host)}</Text>
          {readablePath(parts.rest.slice(0, SHOWN_LETTERS))}
        </>
      ) : (
        readablePath(href)
      )}
    </Text>
  );
}
