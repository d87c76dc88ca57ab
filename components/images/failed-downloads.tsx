import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { formatCount } from '~/lib/text/format';
import { useDownloads } from '~/stores/downloads';
import type { Extraction } from '~/types/extraction';
import { Alert } from '../ui/alert';
import { Button } from '../ui/button';
import { downloadImages } from './image-actions';

export function FailedDownloads({ extraction }: { extraction: Extraction }): ReactElement | null {
  const isRunning = useDownloads((all) => extraction.id in all);
  const failed = extraction.images.filter((image) => image.downloadError && !image.localPath);
  // It would push the grid down under the user's thumb while more are failing.
  if (!failed.length || isRunning) return null;
  const [reason, another] = new Set(failed.map((image) => image.downloadError ?? ''));
  return (
    <Alert
      icon={TriangleAlert}
      tone="warning"
      title={`${formatCount(failed.length, 'image')} not downloaded`}
      description={another ? 'Open one to see why.' : reason}
      className="mb-2"
    >
      <Button
        label="Retry failed"
        icon={RotateCw}
        variant="outline"
        size="small"
        className="self-start"
        onPress={() => downloadImages(extraction, failed)}
      />
    </Alert>
  );
}
