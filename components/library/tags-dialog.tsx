import { useMutation } from '@tanstack/react-query';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { parseTags, setTags } from '~/lib/library/tags';
import { device } from '~/platform/device';
import type { ExtractionSummary } from '~/types/extraction';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Input } from '../ui/input';

export function TagsDialog({ page, onClose }: { page: ExtractionSummary; onClose(): void }): ReactElement {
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
      <Input
        label="Tags, with commas between them"
        icon={Tag}
        placeholder="research, to read"
        // A dialog's content gets new props one render late, which would move a controlled field's caret.
        defaultValue={stored}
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
