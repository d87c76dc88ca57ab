import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { parseWebUrl } from '~/lib/address/parse-url';
import type { LiveState } from '~/lib/sign-in/live-state';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** The whole host, in ASCII: its end says whose it is, and letters of other scripts can imitate a known name. */
export function LiveAddress({ url, pendingUrl, failure }: LiveState): ReactElement {
  const shown = parseWebUrl(failure?.url ?? url ?? pendingUrl ?? '');
  const pending = parseWebUrl(pendingUrl ?? '');
  const isSecure = shown?.protocol === 'https:';
  const loading = pending && (pending.host === shown?.host ? 'Loading…' : `Loading ${pending.host}…`);
  const note = failure ? 'Not loaded' : loading;
  return (
    <View className="py-1">
      <Text role="heading" className="font-semibold leading-5">
        {shown?.host ?? 'No web address'}
      </Text>
      <View className="flex-row items-center gap-1">
        {note ? null : <Icon as={isSecure ? Lock : LockOpen} size={12} tone={isSecure ? 'success' : 'warning'} />}
        <Text variant="caption" aria-live="polite" className={note || isSecure ? 'shrink' : 'shrink text-warning'}>
          {note ?? (isSecure ? 'Encrypted (https)' : 'Not encrypted (no https)')}
        </Text>
      </View>
    </View>
  );
}
