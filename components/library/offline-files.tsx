import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { useMemo, type ReactElement } from 'react';
import { countFiles } from '~/lib/library/file-counts';
import { formatCount, formatNumber } from '~/lib/text/format';
import { downloadTask } from '~/stores/downloads';
import type { Extraction } from '~/types/extraction';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { GuardedPressable } from '../ui/press-guard';
import { describeProgress } from './offline-files-dialog';

/** How many of a saved item's files are on the device, among the badges of the Result's header. */
export function OfflineFiles({
  extraction,
  onPress,
}: {
  extraction: Extraction;
  onPress(): void;
}): ReactElement | null {
  const progress = downloadTask.useProgress(extraction.id);
  const counts = useMemo(() => countFiles(extraction), [extraction]);
  if (!extraction.saved) return null;

  return (
    // The margins give back what the thumb's target adds to the height of a badge.
    <GuardedPressable
      role="button"
      accessibilityHint="Shows the offline files"
      className="-my-2.5 min-h-11 shrink flex-row flex-wrap items-center gap-1 py-2.5 active:opacity-60"
      onPress={onPress}
    >
      {progress?.total ? (
        <Badge label={describeProgress(progress)} icon={Download} tone="primary" />
      ) : (
        <Badge label={formatCount(counts.downloaded, 'asset')} icon={progress && Download} />
      )}
      {counts.missing && !progress ? (
        <Badge
          label={`${formatNumber(counts.missing)} not downloaded`}
          tone={counts.failures.size ? 'warning' : 'neutral'}
        />
      ) : null}
      <Icon as={ChevronRight} size={16} tone="muted-foreground" />
    </GuardedPressable>
  );
}
