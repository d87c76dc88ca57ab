import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '~/lib/text/format';
import { unpairOtherDevice, usePairedDevices } from '~/stores/use-paired-devices';
import type { PairedDevice } from '~/types/sync-pairing';
import { ConfirmDialog } from '../settings/confirm-dialog';
import { SettingRow } from '../settings/setting-row';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { ServerReply } from './server-reply';

export function DevicesDialog({ ownId, onClose }: { ownId: string; onClose(): void }): ReactElement {
  const query = usePairedDevices();
  const [chosen, setChosen] = useState<PairedDevice | null>(null);

  if (chosen) {
    return (
      <ConfirmDialog
        title={`Unpair ${chosen.name}?`}
        description="It can no longer read or change your library. It keeps the items that it already has."
        action="Unpair"
        destructive
        onConfirm={() => unpairOtherDevice(chosen.id)}
        onClose={() => setChosen(null)}
      />
    );
  }
  return (
    <Dialog title="Devices" description="Unpair any that you have lost or given away." onClose={onClose}>
      <ServerReply query={query}>
        {(devices) =>
          devices.map((paired) => (
            <View key={paired.id} className="border-t border-border pt-3">
              <SettingRow
                label={paired.name}
                description={`Paired ${formatDateTime(paired.pairedAt)}`}
                control={
                  paired.id === ownId ? (
                    <Badge label="This device" />
                  ) : (
                    <Button
                      label="Unpair"
                      aria-label={`Unpair ${paired.name}`}
                      variant="outline"
                      size="small"
                      onPress={() => setChosen(paired)}
                    />
                  )
                }
              />
            </View>
          ))
        }
      </ServerReply>
    </Dialog>
  );
}
