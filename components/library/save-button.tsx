import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactElement } from 'react';
import { hapticTap } from '~/platform/haptics';
import { saveResult } from '~/stores/library-actions';
import type { Extraction } from '~/types/extraction';
import { Button } from '../ui/button';
import { showFailure } from '../ui/toasts';
import { useTextRoom } from '../ui/use-text-room';

/** Beside the four other buttons of the top bar. */
const ROOM_FOR_LABEL = 360;

export function SaveButton({ extraction: { id, saved } }: { extraction: Extraction }): ReactElement {
  const saving = useMutation({ mutationFn: () => saveResult(id), onSuccess: hapticTap, onError: showFailure });
  const size = useTextRoom() < ROOM_FOR_LABEL ? 'icon' : 'small';
  if (saved) {
    const icon = size === 'icon' ? BookmarkCheck : undefined;
    return <Button label="Saved ✓" icon={icon} variant="secondary" size={size} disabled className="opacity-100" />;
  }
  return (
    <Button
      label="Save to Library"
      icon={Bookmark}
      size={size}
      busy={saving.isPending}
      onPress={() => saving.mutate()}
    />
  );
}
