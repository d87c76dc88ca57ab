import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';

export interface UnpairDialogProps {
  name: string;
  unpair(): Promise<void>;
  onClose(): void;
}

export function UnpairDialog({ name, unpair, onClose }: UnpairDialogProps): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: unpair, onSuccess: onClose });
  return (
    <Dialog
      title={`Unpair ${name}?`}
      description="It stops syncing and keeps its items, as do the server and your other devices. It needs a new code to pair again."
      onClose={onClose}
    >
      {error ? (
        <Alert icon={CloudAlert} tone="destructive" title="Could not unpair" description={error.message} />
      ) : null}
      <Button label="Unpair" variant="destructive" busy={isPending} onPress={() => mutate()} />
      <Button label="Cancel" variant="outline" onPress={onClose} />
    </Dialog>
  );
}
