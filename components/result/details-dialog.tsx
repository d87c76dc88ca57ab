import AppWindow from 'lucide-react-native/icons/app-window';
import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { domainOf } from '~/lib/address/parse-url';
import { readableAddress } from '~/lib/address/readable';
import { formatDateTime } from '~/lib/text/format';
import { useIsOffline } from '~/platform/network';
import { copyText } from '../share/copy-text';
import { showLivePageOf } from '../sign-in/navigation';
import { ActionMenu } from '../ui/action-menu';
import { Dialog } from '../ui/dialog';
import { FactTable } from '../ui/fact-table';
import { Text } from '../ui/text';
import { ResultBadges, type ResultBadgesProps } from './result-badges';

const OTHER_REDIRECT = 'Other: a refresh, a script, or a redirect whose status is unknown.';

/** What the header cuts short or has no room for. */
export function DetailsDialog({ onClose, ...props }: ResultBadgesProps & { onClose(): void }): ReactElement {
  const { title, finalUrl, requestedUrl, redirects, statusCode, fetchedAt, tags, importedTitle, addedAt } =
    props.extraction;
  const offline = useIsOffline();
  const domain = domainOf(finalUrl);
  return (
    <Dialog title="Page details" onClose={onClose}>
      <FactTable
        facts={[
          { name: 'Title', value: title, isKey: true },
          { name: 'Address', value: readableAddress(finalUrl) },
          // Letters of other scripts can imitate a known name.
          { name: 'Punycode', value: domain.includes('xn--') ? domain : null },
          {
            name: 'Asked for',
            value: requestedUrl === finalUrl || redirects.length ? null : readableAddress(requestedUrl),
          },
          { name: 'Fetched', value: formatDateTime(fetchedAt) },
          { name: 'Bookmark', value: importedTitle },
          { name: 'Added', value: addedAt && formatDateTime(addedAt) },
          { name: 'Asked as', value: props.extraction.desktop ? 'A desktop browser' : 'A phone' },
          { name: 'Cookies', value: props.extraction.signIn === 'used' ? 'Yours, from Open page' : null },
          { name: 'Tags', value: tags.join(', ') },
        ]}
      />
      {redirects.length ? (
        <View className="gap-2">
          <Text variant="label">Redirects</Text>
          <FactTable
            facts={[...redirects, { url: finalUrl, status: statusCode }].map(({ url, status }, index) => ({
              name: `${index + 1}. ${status ?? 'Other'}`,
              value: readableAddress(url),
            }))}
          />
          {redirects.some(({ status }) => status === null) ? <Text variant="caption">{OTHER_REDIRECT}</Text> : null}
        </View>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-2">
        <ResultBadges {...props} />
      </View>
      <ActionMenu
        onClose={onClose}
        actions={[
          {
            label: 'Open page',
            icon: AppWindow,
            obstacle: offline && 'Offline',
            run: () => showLivePageOf(props.extraction),
          },
          { label: 'Copy title', icon: Copy, run: () => copyText('Title', title) },
          { label: 'Copy address', icon: Copy, run: () => copyText('Address', finalUrl) },
          props.extraction.saved && { label: 'Versions', icon: Layers, run: props.onVersions },
        ]}
      />
    </Dialog>
  );
}
