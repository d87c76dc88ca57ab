import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Quote from 'lucide-react-native/icons/quote';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Extraction } from '~/types/extraction';
import type { Highlight } from '~/types/records';
import { followLink } from '../article/follow-link';
import { copyText } from '../share/copy-text';
import { ActionMenu } from '../ui/action-menu';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { DialogInput } from '../ui/dialog-input';
import { MenuItem } from '../ui/menu-item';
import { showFailure } from '../ui/toasts';
import { ColourButtons } from './colour-buttons';
import { copyWithCitation, offerToRestore, removeHighlight, saveHighlight } from './commands';
import { Quotation } from './quotation';

export interface OpenHighlight {
  highlight: Highlight;
  /** It is not stored yet, and waits for its note. */
  isDraft?: boolean;
  /** The link that was tapped inside it. */
  href?: string;
}

/** However it is left, what was typed is saved first. If that fails it stays open. */
export function HighlightDialog(props: OpenHighlight & { page: Extraction; onClose(): void }): ReactElement {
  const { page, highlight, isDraft, href, onClose } = props;
  const [colour, setColour] = useState(highlight.colour);
  const [typed, setTyped] = useState(highlight.note);
  const edited = { ...highlight, colour, note: typed.trim() };
  const saving = useMutation({
    mutationFn: () => saveHighlight(page, edited),
    onSuccess() {
      onClose();
      if (!isDraft) offerToRestore('Highlight changed', highlight);
    },
  });
  const isChanged = isDraft || colour !== highlight.colour || edited.note !== highlight.note;
  const leave = (): void => (isChanged ? saving.mutate() : onClose());

  function remove(): void {
    onClose();
    removeHighlight(edited).catch(showFailure);
  }

  return (
    <Dialog title={isDraft ? 'Note' : 'Highlight'} onClose={leave}>
      <Quotation highlight={edited} />
      <DialogInput
        label="Note"
        hideLabel
        placeholder="Add a note"
        multiline
        autoCapitalize="sentences"
        autoCorrect
        autoFocus={isDraft}
        typed={typed}
        error={saving.error?.message}
        onChangeText={setTyped}
      />
      <View className="-ml-1 flex-row flex-wrap items-center justify-between gap-2">
        <ColourButtons chosen={colour} onChoose={setColour} />
        <Button label="Done" size="small" className="px-6" busy={saving.isPending} onPress={leave} />
      </View>
      {isDraft ? null : (
        <View className="border-t border-border pt-2">
          <ActionMenu
            onClose={leave}
            actions={[
              !!href && { label: 'Open link', icon: Link, run: () => followLink(href, page.id) },
              { label: 'Copy', icon: Copy, run: () => copyText('Highlight', highlight.exact) },
              { label: 'Copy with citation', icon: Quote, run: () => copyWithCitation(page, highlight) },
            ]}
          />
          <MenuItem label="Remove highlight" icon={Trash} destructive onPress={remove} />
        </View>
      )}
    </Dialog>
  );
}
