import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import Server from 'lucide-react-native/icons/server';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';
import { Conflict } from '~/lib/sync/call';
import { validateServerAddress } from '~/lib/sync/server-address';
import { pairThisDevice } from '~/stores/sync';
import { codeSchema, setupKeySchema } from '~/types/sync-pairing';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Input } from '../ui/input';
import { Segmented } from '../ui/segmented';
import { Text } from '../ui/text';

const WAYS = {
  create: {
    field: 'Set-up key',
    schema: setupKeySchema,
    placeholder: 'XXXX-XXXX-XXXX-XXXX-XXXX',
    help: 'The server prints it at its first start. This makes a new library there, and uploads the pages saved here.',
    action: 'Create library',
  },
  join: {
    field: 'Pairing code',
    schema: codeSchema,
    placeholder: 'XXXX-XXXX',
    help: 'On a paired device, open Settings and tap Add a device. That library’s pages come here, and those saved here join it. Nothing is deleted on the other devices.',
    action: 'Join library',
  },
};

export interface Draft {
  way: keyof typeof WAYS;
  address: string;
  secret: string;
}

export const EMPTY_DRAFT: Draft = { way: 'create', address: '', secret: '' };

const CHOICES: { value: Draft['way']; label: string }[] = [
  { value: 'create', label: 'First device' },
  { value: 'join', label: 'I have a code' },
];

export interface PairDialogProps {
  /** Kept by the caller, so that a stray tap outside the dialog loses nothing that was typed. */
  kept: Draft;
  onKeep(draft: Draft): void;
  onClose(): void;
}

/** It holds the text itself: props reach a dialog's content a render late, which would move the caret. */
function PairForm({ kept, onKeep, onClose }: PairDialogProps): ReactElement {
  const [draft, setDraft] = useState(kept);
  const way = WAYS[draft.way];
  const [errors, setErrors] = useState<{ address?: string; secret?: string }>({});
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: pairThisDevice,
    onSuccess() {
      toast.success('This device is paired');
      onKeep(EMPTY_DRAFT);
      onClose();
    },
  });

  function change(values: Partial<Draft>): void {
    setDraft({ ...draft, ...values });
    onKeep({ ...draft, ...values });
    setErrors({});
    if (error) reset();
  }

  function submit(separate = false): void {
    const address = validateServerAddress(draft.address);
    const secret = way.schema.safeParse(draft.secret);
    setErrors({ address: address.error, secret: secret.error?.issues[0]?.message });
    if (address.error !== undefined || !secret.success || isPending) return;
    const proof = draft.way === 'join' ? { code: secret.data } : { setupKey: secret.data, separate };
    mutate({ serverUrl: address.url, proof });
  }

  return (
    <>
      <Segmented label="How to pair" choices={CHOICES} value={draft.way} onChange={(way) => change({ way })} />
      <Input
        label="Server address"
        placeholder="sync.example.org"
        icon={Server}
        inputMode="url"
        value={draft.address}
        error={errors.address}
        onChangeText={(address) => change({ address })}
        onSubmitEditing={() => submit()}
      />
      <Input
        label={way.field}
        placeholder={way.placeholder}
        icon={KeyRound}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        value={draft.secret}
        error={errors.secret}
        onChangeText={(secret) => change({ secret })}
        onSubmitEditing={() => submit()}
      />
      <Text variant="detail">{way.help}</Text>
      {error instanceof Conflict ? (
        <>
          <Alert
            icon={TriangleAlert}
            tone="warning"
            title="This server already has a library"
            description="To share its pages, join it with a code. A second library stays separate and gets none of them."
          />
          <Button label="Join with a code" onPress={() => change({ way: 'join', secret: '' })} />
          <Button label="Create a separate library" variant="outline" onPress={() => submit(true)} />
        </>
      ) : (
        <>
          {error ? (
            <Alert icon={CloudAlert} tone="destructive" title="Could not pair" description={error.message} />
          ) : null}
          <Button label={way.action} busy={isPending} onPress={() => submit()} />
        </>
      )}
    </>
  );
}

export function PairDialog(props: PairDialogProps): ReactElement {
  return (
    <Dialog
      title="Set up sync"
      description="The items saved here will be shared with every paired device."
      onClose={props.onClose}
    >
      <PairForm {...props} />
    </Dialog>
  );
}
