import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePairingCode } from '~/stores/use-pairing-code';
import { CODE_MINUTES } from '~/types/sync-pairing';
import { copyText } from '../share/copy-text';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';
import { ServerReply } from './server-reply';

function Copyable({ label, value, className }: { label: string; value: string; className?: string }): ReactElement {
  const copy = (): Promise<void> => copyText(label, value);
  return (
    <View className="flex-row items-center gap-2 rounded-lg bg-muted py-2 pl-3 pr-1">
      <View className="flex-1 gap-0.5">
        <Text variant="caption">{label}</Text>
        <Text variant="code" selectable className={className}>
          {value}
        </Text>
      </View>
      <Button label={`Copy ${label.toLowerCase()}`} icon={Copy} variant="ghost" size="icon" onPress={copy} />
    </View>
  );
}

export function CodeDialog({ address, onClose }: { address: string; onClose(): void }): ReactElement {
  return (
    <Dialog
      title="Add a device"
      description="On the other device, turn on Cloud sync and enter these."
      onClose={onClose}
    >
      <ServerReply query={usePairingCode()}>
        {(code) => (
          <>
            <Copyable label="Server address" value={address} />
            <Copyable label="Pairing code" value={code} className="text-2xl tracking-widest" />
            <Text variant="detail">
              The code works once, for {CODE_MINUTES} minutes. Whoever enters it can read and change your library.
            </Text>
          </>
        )}
      </ServerReply>
    </Dialog>
  );
}
