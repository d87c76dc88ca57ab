import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { readExtraction } from '~/lib/storage/extractions';
import { device } from '~/platform/device';
import { whenStored } from '~/stores/runs';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { showFailure } from '../ui/toasts';
import { shareText } from './share-text';

export function ShareDialog({ extractionId, onClose }: { extractionId: string; onClose(): void }): ReactElement {
  async function share(): Promise<void> {
    await whenStored(extractionId);
    const extraction = await readExtraction(device, extractionId);
    if (extraction) await shareText(extraction.title, 'txt', extraction.articleText);
    onClose();
  }
  return (
    <Dialog title="Share" onClose={onClose}>
      <Button label="Share the article as .txt" icon={Share} onPress={() => share().catch(showFailure)} />
    </Dialog>
  );
}
