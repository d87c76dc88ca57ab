import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { confirmByTouch } from '~/platform/haptics';
import { saveResult } from '~/stores/library-actions';
import type { Extraction } from '~/types/extraction';
import { Button } from '../ui/button';
import { showFailure } from '../ui/toasts';

export function SaveButton({ extraction: { id, saved } }: { extraction: Extraction }): ReactElement {
  const saving = useMutation({ mutationFn: saveResult, onSuccess: confirmByTouch, onError: showFailure });
  if (saved) return <Button label="Saved ✓" variant="secondary" size="small" disabled className="opacity-100" />;
  return (
    <Button
      label="Save to Library"
      icon={Bookmark}
      size="small"
      busy={saving.isPending}
      onPress={() => saving.mutate(id)}
    />
  );
}
