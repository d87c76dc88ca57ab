import { useQuery } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { NotPaired } from '~/lib/sync/call';
import type { SyncStatus } from '~/lib/sync/state';
import { formatCount, formatDateTime } from '~/lib/text/format';
import { useSettings } from '~/stores/settings';
import { syncNow, syncQuery } from '~/stores/sync';
import { SettingRow } from '../settings/setting-row';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';

const REFUSALS_SHOWN = 3;

function Failure({ error, onPairAgain }: { error: Error; onPairAgain(): void }): ReactElement {
  return (
    <Alert icon={CloudAlert} tone="destructive" title="Sync failed" description={error.message}>
      {error instanceof NotPaired ? (
        <Button label="Pair again" variant="outline" size="small" onPress={onPairAgain} />
      ) : (
        <Text variant="detail">It will try again by itself.</Text>
      )}
    </Alert>
  );
}

function Refusals({ refused }: Pick<SyncStatus, 'refused'>): ReactElement {
  return (
    <Alert icon={TriangleAlert} tone="warning" title={`${formatCount(refused.length, 'item')} could not be sent`}>
      {refused.slice(0, REFUSALS_SHOWN).map(({ title, refusal }, index) => (
        <Text key={index} variant="detail">
          “{title.length > 60 ? `${title.slice(0, 60)}…` : title}”: {refusal}
        </Text>
      ))}
    </Alert>
  );
}

export interface StatusRowProps {
  status: SyncStatus;
  isOn: boolean;
  onPairAgain(): void;
}

export function StatusRow({ status: { refused, unreadable }, isOn, onPairAgain }: StatusRowProps): ReactElement {
  const lastSyncAt = useSettings((settings) => settings.lastSyncAt);
  // It only watches: `SyncLoop` runs the query.
  const { isFetching, failureReason } = useQuery({ ...syncQuery, enabled: false });

  return (
    <SettingRow
      label="Last sync"
      description={lastSyncAt ? formatDateTime(lastSyncAt) : 'Not yet'}
      control={
        <Button
          label="Sync now"
          icon={RefreshCw}
          variant="outline"
          size="small"
          disabled={!isOn}
          busy={isFetching && !failureReason}
          onPress={() => syncNow().catch(showFailure)}
        />
      }
    >
      {isOn && failureReason ? <Failure error={failureReason} onPairAgain={onPairAgain} /> : null}
      {refused.length ? <Refusals refused={refused} /> : null}
      {unreadable ? (
        <Alert
          icon={TriangleAlert}
          tone="warning"
          title={`Changes to ${formatCount(unreadable, 'item')} need a newer app`}
          description="They are kept, and will show once you update Page Extractor on this device."
        />
      ) : null}
    </SettingRow>
  );
}
