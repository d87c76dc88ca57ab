import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { saveToLibrary } from '~/lib/library/save';
import { device } from '~/platform/device';
import { confirmByTouch } from '~/platform/haptics';
import { whenStored } from '~/stores/runs';
import { useSettings } from '~/stores/settings';
import type { Extraction } from '~/types/extraction';
import { Button } from '../ui/button';
import { showFailure } from '../ui/toasts';

export function SaveButton({ extraction: { id, saved } }: { extraction: Extraction }): ReactElement {
  const saving = useMutation({
    async mutationFn() {
      await whenStored(id);
      await saveToLibrary(device, id, { downloadFiles: useSettings.getState().autoDownloadImages });
    },
    onSuccess: confirmByTouch,
    onError: showFailure,
  });
  if (saved) return <Button label="Saved ✓" variant="secondary" size="small" disabled className="opacity-100" />;
  return (
    <Button
      label="Save to Library"
      icon={Bookmark}
      size="small"
      busy={saving.isPending}
      onPress={() => saving.mutate()}
    />
  );
}
