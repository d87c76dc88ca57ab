import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { readableAddress } from '~/lib/address/readable';
import { retryEarlierFailures } from '~/lib/batch/queue';
import { formatCount, formatNumber } from '~/lib/text/format';
import { device } from '~/platform/device';
import { useEarlierFailures } from '~/stores/use-earlier-failures';
import type { Backlog } from '~/types/batch';
import { SettingRow } from '../settings/setting-row';
import { copyText } from '../share/copy-text';
import { ActionMenu } from '../ui/action-menu';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Dialog } from '../ui/dialog';
import { DialogList } from '../ui/dialog-list';
import { Text } from '../ui/text';

function FailuresDialog({ onClose }: { onClose(): void }): ReactElement {
  const { data: failures = [], error } = useEarlierFailures();
  const copy = (): Promise<void> => copyText('Addresses', failures.map(({ url }) => url).join('\n'));
  return (
    <Dialog title="Failed earlier in this run" description={error?.message} scrolls={false} onClose={onClose}>
      <DialogList
        data={failures}
        keyExtractor={({ url }) => url}
        renderItem={({ item }) => (
          <View className="gap-0.5 p-2">
            <Text variant="label" numberOfLines={2}>
              {readableAddress(item.url)}
            </Text>
            <Text className="text-sm text-destructive">{item.error}</Text>
          </View>
        )}
      />
      <ActionMenu
        onClose={onClose}
        actions={[
          { label: 'Retry these', icon: RotateCw, run: () => retryEarlierFailures(device) },
          { label: 'Copy addresses', icon: Copy, run: copy },
        ]}
      />
    </Dialog>
  );
}

/** The part of a run that is not in the queue: what waits, and what has left. */
export function BacklogCard({ queued, done, failed }: Backlog): ReactNode {
  const [showsFailures, setShowsFailures] = useState(false);
  if (!queued && !done && !failed) return null;
  const failures = (
    <Button
      label={`${formatNumber(failed)} failed`}
      variant="outline"
      size="small"
      onPress={() => setShowsFailures(true)}
    />
  );
  return (
    <Card className="gap-3 py-3">
      {queued ? (
        <SettingRow
          label={`Backlog · ${formatNumber(queued)} waiting`}
          description="They enter the queue as finished rows leave it. This run saves every page to the Library."
        />
      ) : null}
      {done || failed ? (
        <SettingRow
          label="Earlier in this run"
          description={`${formatCount(done, 'page')} saved`}
          control={failed ? failures : null}
        />
      ) : null}
      {showsFailures ? <FailuresDialog onClose={() => setShowsFailures(false)} /> : null}
    </Card>
  );
}
