import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Layers from 'lucide-react-native/icons/layers';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { LibraryItem } from '~/lib/library/list-items';
import { formatCount } from '~/lib/text/format';
import { downloadTask, useAreFilesComing } from '~/stores/downloads';
import { saveAddressTask } from '~/stores/library-tasks';
import { Icon } from '../ui/icon';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';

function Fact({ icon, label, warns }: { icon: LucideIcon; label: string; warns?: boolean }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon as={icon} size={12} tone={warns ? 'warning' : 'muted-foreground'} />
      <Text variant="caption" numberOfLines={warns ? 2 : 1} className={warns ? 'shrink text-warning' : 'shrink'}>
        {label}
      </Text>
    </View>
  );
}

function Reading({ read, progress }: LibraryItem): ReactNode {
  const percent = Math.round(progress * 100);
  if (read) return <Fact icon={Check} label="Read" />;
  return percent ? (
    <View className="flex-row items-center gap-1.5">
      <Progress label="Read so far" fraction={progress} className="h-1 w-10 bg-border" />
      <Text variant="caption">{`${percent}%`}</Text>
    </View>
  ) : null;
}

function IncompleteNote({ id }: { id: string }): ReactElement {
  const label = useAreFilesComing(id) ? 'Offline copy incomplete: files to follow' : 'Offline copy incomplete';
  return <Fact icon={CloudOff} label={label} warns />;
}

/** A row's last lines, which take no room if there is nothing to say. */
export function RowFacts({ item }: { item: LibraryItem }): ReactElement {
  const { id, versionCount, isNewest, highlightCount, tags } = item;
  const downloads = downloadTask.useProgress(id);
  const isExtracting = saveAddressTask.useProgress(item.finalUrl);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-0.5">
      <Reading {...item} />
      {versionCount > 1 ? (
        <Fact icon={Layers} label={isNewest ? formatCount(versionCount, 'version') : 'Earlier version'} />
      ) : null}
      {highlightCount ? <Fact icon={Highlighter} label={formatCount(highlightCount, 'highlight')} /> : null}
      {tags.length ? <Fact icon={Tag} label={tags.join(', ')} /> : null}
      {isExtracting ? <Fact icon={RotateCw} label="Extracting again…" /> : null}
      {downloads ? (
        <Progress label="Downloads" fraction={downloads.done / downloads.total} className="mt-1 w-full" />
      ) : null}
      {!downloads && item.assetCount < item.fileCount ? <IncompleteNote id={id} /> : null}
    </View>
  );
}
