import type { ReactElement } from 'react';
import { readableHost } from '~/lib/address/readable';
import { addressParts } from '~/lib/links/address';
import { otherNames, redirectOf } from '~/lib/links/tags';
import { formatDateTime } from '~/lib/text/format';
import type { LinkItem } from '~/types/link';
import { FactTable } from '../ui/fact-table';

/** Where a link really leads. The host is never cut short, since its end is what tells whose it is. */
export function LinkFacts({ link }: { link: LinkItem }): ReactElement {
  const { href, rel, checkResult } = link;
  const host = addressParts(link)?.host;
  const shownHost = host && readableHost(host);
  const checked = checkResult && [formatDateTime(checkResult.checkedAt), checkResult.reason].filter(Boolean).join('. ');
  return (
    <FactTable
      facts={[
        { name: 'Host', value: shownHost, isKey: true },
        { name: 'Punycode', value: shownHost === host ? null : host, isKey: true },
        { name: 'Address', value: href },
        { name: 'Also says', value: otherNames(link).join(' · ') },
        { name: 'Rel', value: rel },
        { name: 'Ends at', value: redirectOf(link) },
        { name: 'Checked', value: checked },
      ]}
    />
  );
}
