import { useMutation, useQuery } from '@tanstack/react-query';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement, type ReactNode } from 'react';
import { tagLine } from '~/lib/library/suggest-tags';
import { listPageTags, parseTags, sharedTags, splitTags, tagPages } from '~/lib/library/tags';
import { listVersions } from '~/lib/library/versions';
import { device } from '~/platform/device';
import { runBulk } from '~/stores/library-tasks';
import { useLibraryFacets } from '~/stores/use-library-facets';
import type { ExtractionSummary } from '~/types/extraction';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { DialogInput } from '../ui/dialog-input';
import { BulkProgress } from './bulk-progress';
import { saveFirst } from './save-first';
import { TagSuggestions } from './tag-suggestions';

export interface TagsDialogProps {
  ids: string[];
  title: string;
  /** A result that is saved with its tags. It starts with those of its page's saved versions. */
  unsaved?: ExtractionSummary;
  onClose(): void;
}

function TagsForm({ ids, title, unsaved, stored, onClose }: TagsDialogProps & { stored: string[] }): ReactElement {
  const [typed, setTyped] = useState(tagLine(stored));
  // The field keeps its own text, so it is made anew for each suggestion that is taken.
  const [suggestionsTaken, setSuggestionsTaken] = useState(0);
  const [triedToLeave, setTriedToLeave] = useState(false);
  const existing = useLibraryFacets().data?.tags ?? [];
  const saving = useMutation({
    async mutationFn() {
      const tags = parseTags(typed);
      if (unsaved) await saveFirst(unsaved);
      await runBulk('dialog', 'Tagging', (task) => tagPages(device, ids, tags, task));
    },
  });
  const save = (): void => saving.mutate(undefined, { onSuccess: onClose });
  const isUnchanged = tagLine(splitTags(typed).filter(Boolean)) === tagLine(stored);
  const leave = (): void => (isUnchanged || triedToLeave ? onClose() : setTriedToLeave(true));

  function edit(text: string): void {
    setTyped(text);
    setTriedToLeave(false);
    saving.reset();
  }

  return (
    <Dialog
      title="Tags"
      description={ids.length > 1 ? `For ${title}. Tags that only some of them have stay.` : title}
      onClose={leave}
    >
      <DialogInput
        key={suggestionsTaken}
        label="Tags, with commas between them"
        icon={Tag}
        placeholder="research, to read"
        typed={typed}
        error={saving.error?.message ?? (triedToLeave ? 'These tags are not saved yet.' : null)}
        autoFocus={!suggestionsTaken}
        returnKeyType="done"
        onChangeText={edit}
        onSubmitEditing={save}
      />
      <TagSuggestions
        existing={existing}
        typed={typed}
        onChange={(text) => {
          edit(text);
          setSuggestionsTaken((count) => count + 1);
        }}
      />
      <BulkProgress place="dialog">
        <Button label="Save tags" busy={saving.isPending} onPress={save} />
      </BulkProgress>
      {triedToLeave ? <Button label="Discard changes" variant="outline" onPress={onClose} /> : null}
    </Dialog>
  );
}

async function storedTags({ ids, unsaved }: TagsDialogProps): Promise<string[]> {
  const saved = unsaved ? (await listVersions(device, unsaved.finalUrl)).map(({ id }) => id) : ids;
  return sharedTags(await listPageTags(device, saved));
}

/** Edits the tags of one page, or those that many have in common. */
export function TagsDialog(props: TagsDialogProps): ReactNode {
  const { data, error } = useQuery({
    queryKey: ['shared tags', props.ids],
    queryFn: () => storedTags(props),
    // The field opens with the first value that it gets, so that must not be an old one.
    gcTime: 0,
  });
  if (data) return <TagsForm {...props} stored={data} />;
  return error && <Dialog title="The tags could not be read" description={error.message} onClose={props.onClose} />;
}
