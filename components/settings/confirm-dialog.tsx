import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';

export interface ConfirmDialogProps {
  title: string;
  description: string;
  /** The label of the button that goes ahead. */
  action: string;
  destructive?: boolean;
  onConfirm(): Promise<void>;
  onClose(): void;
}

/** Asks before an action, and stays open until it is done or to say why it failed. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, description, action, destructive, onConfirm, onClose } = props;
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  return (
    <Dialog title={title} description={description} onClose={onClose}>
      {error ? (
        <Text role="alert" className="text-sm text-destructive">
          {error.message}
        </Text>
      ) : null}
      <Button
        label={action}
        variant={destructive ? 'destructive' : 'primary'}
        className="mt-2"
        busy={isPending}
        onPress={() => mutate()}
      />
      <Button label="Cancel" variant="outline" disabled={isPending} onPress={onClose} />
    </Dialog>
  );
}
