import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Pairing } from '~/lib/sync/state';
import { unpairThisDevice } from '~/stores/sync';
import { ConfirmDialog } from '../settings/confirm-dialog';
import { SettingRow } from '../settings/setting-row';
import { Button } from '../ui/button';
import { CodeDialog } from './code-dialog';
import { DevicesDialog } from './devices-dialog';

const SMALL = { variant: 'outline', size: 'small', className: 'grow' } as const;

export function DevicesRow({ pairing, isOn }: { pairing: Pairing; isOn: boolean }): ReactElement {
  const [open, setOpen] = useState<'code' | 'devices' | 'unpair' | null>(null);
  const close = (): void => setOpen(null);
  const address = pairing.serverUrl.replace(/\/$/, '');

  return (
    <>
      <SettingRow label="Server" description={address}>
        <View className="flex-row flex-wrap gap-2">
          <Button label="Add a device" icon={Plus} {...SMALL} disabled={!isOn} onPress={() => setOpen('code')} />
          <Button label="Devices" icon={Smartphone} {...SMALL} disabled={!isOn} onPress={() => setOpen('devices')} />
          <Button label="Unpair this device" icon={Unlink} {...SMALL} onPress={() => setOpen('unpair')} />
        </View>
      </SettingRow>
      {open === 'code' ? <CodeDialog address={address} onClose={close} /> : null}
      {open === 'devices' ? <DevicesDialog ownId={pairing.deviceId} onClose={close} /> : null}
      {open === 'unpair' ? (
        <ConfirmDialog
          title="Unpair this device?"
          description="It stops syncing. Its items stay here, on the server and on your other devices. To pair again, it needs a new code."
          action="Unpair"
          destructive
          onConfirm={unpairThisDevice}
          onClose={close}
        />
      ) : null}
    </>
  );
}
