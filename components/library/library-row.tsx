import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LibraryItem } from '~/lib/library/list';
import { formatCount } from '~/lib/text/format';
import { downloadTask, useAreFilesComing } from '~/stores/downloads';
import { showResult } from '../result/navigation';
import { PageRow } from '../result/page-row';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';
import { SwipeActions } from './swipe-actions';

export interface LibraryRowProps {
  item: LibraryItem;
  swiped: boolean;
  onSwipe(swiped: boolean): void;
  onMenu(): void;
  onTag(): void;
  onDelete(): void;
}

const SWIPE_BUTTON = 'flex-1 flex-col gap-1 rounded-xl px-1';

function IncompleteNote({ id }: { id: string }): ReactElement {
  const areComing = useAreFilesComing(id);
  return (
    <View className="flex-row items-center gap-1">
      <Icon as={CloudOff} size={12} tone="warning" />
      <Text variant="caption" className="flex-1 text-warning">
        {areComing ? 'Offline copy incomplete: files to follow' : 'Offline copy incomplete'}
      </Text>
    </View>
  );
}

export function LibraryRow({ item, swiped, onSwipe, onMenu, onTag, onDelete }: LibraryRowProps): ReactElement {
  const progress = downloadTask.useProgress(item.id);
  const actions = (
    <>
      <Button label="Tag" icon={Tag} variant="secondary" size="small" className={SWIPE_BUTTON} onPress={onTag} />
      <Button
        label="Delete"
        icon={Trash}
        variant="destructive"
        size="small"
        className={SWIPE_BUTTON}
        onPress={onDelete}
      />
    </>
  );

  return (
    <SwipeActions itemId={item.id} open={swiped} onOpenChange={onSwipe} actions={actions}>
      {/* A swipe with a mouse ends in a click. */}
      <PageRow page={item} className="pr-12" onPress={() => swiped || showResult(item.id)}>
        <View className="flex-row items-center gap-1 pt-0.5">
          <Icon as={HardDriveDownload} size={12} tone="muted-foreground" />
          <Text variant="caption" className="pr-2">
            {formatCount(item.assetCount, 'asset')}
          </Text>
          {item.tags.length ? (
            <>
              <Icon as={Tag} size={12} tone="muted-foreground" />
              <Text variant="caption" className="flex-1" numberOfLines={1}>
                {item.tags.join(', ')}
              </Text>
            </>
          ) : null}
        </View>
        {progress ? <Progress label="Downloads" fraction={progress.done / progress.total} className="mt-1" /> : null}
        {!progress && item.assetCount < item.fileCount ? <IncompleteNote id={item.id} /> : null}
      </PageRow>
      {/* Over the row and not in it, since a screen reader can't reach a button inside a button. */}
      <View pointerEvents="box-none" className="absolute bottom-0 right-1 top-0 justify-center">
        <Button
          label={`Actions for ${item.title}`}
          icon={Ellipsis}
          variant="ghost"
          size="icon"
          onPress={() => swiped || onMenu()}
        />
      </View>
    </SwipeActions>
  );
}
