import { useMutation } from '@tanstack/react-query';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { renameTag } from '~/lib/library/tags';
import { device } from '~/platform/device';
import { runBulk } from '~/stores/library-tasks';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { DialogInput } from '../ui/dialog-input';
import { BulkProgress } from './bulk-progress';

export interface RenameTagDialogProps {
  tag: string;
  onRenamed(name: string): void;
  onClose(): void;
}

export function RenameTagDialog({ tag, onRenamed, onClose }: RenameTagDialogProps): ReactElement {
  const [typed, setTyped] = useState(tag);
  const renaming = useMutation({
    mutationFn: () => runBulk('dialog', 'Renaming', (task) => renameTag(device, tag, typed, task)),
    onSuccess: onRenamed,
  });
  const rename = (): void => renaming.mutate(undefined, { onSuccess: onClose });

  return (
    <Dialog
      title={`Rename “${tag}”`}
      description="It changes on every page. The name of another tag merges the two."
      onClose={onClose}
    >
      <DialogInput
        label="New name"
        icon={Tag}
        typed={typed}
        error={renaming.error?.message}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text);
          renaming.reset();
        }}
        onSubmitEditing={rename}
      />
      <BulkProgress place="dialog">
        <Button label="Rename" busy={renaming.isPending} onPress={rename} />
      </BulkProgress>
    </Dialog>
  );
}
