import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '~/lib/text/format';
import { downloadTask } from '~/stores/downloads';
import type { Extraction } from '~/types/extraction';
import { Button } from '../ui/button';
import { classes } from '../ui/classes';
import { Text } from '../ui/text';
import { TONES } from '../ui/tones';
import { downloadImages } from './image-actions';

export function FailedDownloads({ extraction }: { extraction: Extraction }): ReactElement | null {
  const isRunning = downloadTask.useIsRunning((id) => id === extraction.id);
  const failed = extraction.images.filter((image) => image.downloadError && !image.localPath);
  // It would push the grid down under the user's thumb while more are failing.
  if (!failed.length || isRunning) return null;
  const [reason, another] = new Set(failed.map((image) => image.downloadError ?? ''));
  return (
    <View
      className={classes('mb-2 flex-row items-center gap-3 rounded-lg border py-2 pl-3 pr-2', TONES.warning.ground)}
    >
      <View role="alert" className="flex-1">
        <Text variant="label">{`${formatCount(failed.length, 'image')} not downloaded`}</Text>
        <Text variant="caption">{another ? 'Open one to see why.' : reason}</Text>
      </View>
      <Button
        label="Retry"
        aria-label="Retry the failed images"
        icon={RotateCw}
        variant="outline"
        size="small"
        onPress={() => downloadImages(extraction, failed)}
      />
    </View>
  );
}
