import { useMutation } from '@tanstack/react-query';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { parseTags, setTags } from '~/lib/library/tags';
import { device } from '~/platform/device';
import type { ListedPage } from '~/types/extraction';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Input, type InputProps } from '../ui/input';

/** It starts with what has been typed. Later props reach a dialog's content a render late, and would move the caret. */
function TagsField({ typed, ...props }: InputProps & { typed: string }): ReactElement {
  const [opening] = useState(typed);
  return <Input defaultValue={opening} {...props} />;
}

export function TagsDialog({ page, onClose }: { page: ListedPage; onClose(): void }): ReactElement {
  const stored = page.tags.join(', ');
  const [typed, setTyped] = useState(stored);
  const [triedToLeave, setTriedToLeave] = useState(false);
  const saving = useMutation({
    mutationFn: async () => setTags(device, page.id, parseTags(typed)),
    onSuccess: onClose,
  });
  const leave = (): void => (typed.trim() === stored || triedToLeave ? onClose() : setTriedToLeave(true));

  return (
    <Dialog title="Tags" description={page.title} onClose={leave}>
      <TagsField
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
