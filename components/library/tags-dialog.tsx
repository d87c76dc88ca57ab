import { useMutation } from '@tanstack/react-query';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { parseTags, setTags } from '~/lib/library/tags';
import { device } from '~/platform/device';
import type { ListedPage } from '~/types/extraction';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { DialogInput } from '../ui/dialog-input';
import { saveFirst } from './save-first';

export interface TagsDialogProps {
  /** A result that is not saved yet is saved with its tags. */
  page: ListedPage & { saved?: boolean };
  onClose(): void;
}

export function TagsDialog({ page, onClose }: TagsDialogProps): ReactElement {
  const stored = page.tags.join(', ');
  const [typed, setTyped] = useState(stored);
  const [triedToLeave, setTriedToLeave] = useState(false);
  const saving = useMutation({
    async mutationFn() {
      const tags = parseTags(typed);
      await saveFirst({ saved: true, ...page });
      await setTags(device, page.id, tags);
    },
    onSuccess: onClose,
  });
  const leave = (): void => (typed.trim() === stored || triedToLeave ? onClose() : setTriedToLeave(true));

  return (
    <Dialog title="Tags" description={page.title} onClose={leave}>
      <DialogInput
        label="Tags, with commas between them"
        icon={Tag}
        placeholder="research, to read"
        typed={typed}
        error={saving.error?.message ?? (triedToLeave ? 'These tags are not saved yet.' : null)}
        autoFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setTyped(text);
          setTriedToLeave(false);
          saving.reset();
        }}
        onSubmitEditing={() => saving.mutate()}
      />
      <Button label="Save tags" busy={saving.isPending} onPress={() => saving.mutate()} />
      {triedToLeave ? <Button label="Discard changes" variant="outline" onPress={onClose} /> : null}
    </Dialog>
  );
}
