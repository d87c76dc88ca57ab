import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Size } from '~/lib/images/fit';
import { altLabel, altState, KIND_NAMES, sizeLabel } from '~/lib/images/traits';
import { downloadTask } from '~/stores/downloads';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { Badge } from '../ui/badge';
import { CardButton } from '../ui/card';
import { classes } from '../ui/classes';
import { Icon } from '../ui/icon';
import { SelectionMark } from '../ui/selection';
import { Text } from '../ui/text';
import { FramedPicture } from './framed-picture';

/** More than two lines hold. Alt text can be pages long. */
const ALT_LETTERS = 200;
const ALT_CLASSES = { written: '', decorative: 'italic', 'not needed': 'italic', missing: 'font-medium text-warning' };

export interface ImageTileProps {
  page: ExtractionSummary;
  image: ImageItem;
  frame: Size;
  /** Undefined unless pictures are being selected. */
  selected: boolean | undefined;
  onOpen(id: string): void;
  onToggle(id: string): void;
}

export const ImageTile = memo(function ImageTile(props: ImageTileProps): ReactElement {
  const { page, image, frame, selected, onOpen, onToggle } = props;
  const isPending = downloadTask.useIsRunning((id, { pending }) => id === page.id && pending.has(image.id));
  const isSelecting = selected !== undefined;
  const alt = altLabel(image).slice(0, ALT_LETTERS);
  const unfinished = image.localPath ? null : isPending ? 'Downloading' : image.downloadError && 'not downloaded';
  const state = image.localPath ? 'Downloaded' : unfinished;
  const kind = image.kind === 'img' ? null : KIND_NAMES[image.kind];

  return (
    <CardButton
      testID="image-tile"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={[sizeLabel(image), alt, kind, state].filter(Boolean).join(', ')}
      accessibilityHint={isSelecting ? undefined : 'Opens the image'}
      className={classes('grow p-0', selected && 'border-primary')}
      onPress={() => (isSelecting ? onToggle : onOpen)(image.id)}
      onLongPress={() => onToggle(image.id)}
    >
      <View className="items-center overflow-hidden rounded-t-[11px] bg-muted">
        <FramedPicture page={page} image={image} frame={frame} shownWidth={frame.width} />
        {unfinished ? (
          <View className="absolute bottom-2 left-2 rounded-full bg-card">
            <Badge label={unfinished} tone={isPending ? 'primary' : 'warning'} />
          </View>
        ) : null}
        {isSelecting ? <SelectionMark selected={selected} className="absolute right-2 top-2" /> : null}
      </View>
      <View className="gap-0.5 px-2.5 pb-2.5 pt-2">
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="label"
            className={classes('flex-1', !image.width && !!image.errorStatus && 'text-destructive')}
            numberOfLines={1}
          >
            {sizeLabel(image)}
          </Text>
          {image.localPath ? <Icon as={CircleCheck} size={16} tone="success" /> : null}
        </View>
        <Text variant="caption" numberOfLines={2}>
          <Text variant="caption" className={ALT_CLASSES[altState(image)]}>
            {alt}
          </Text>
          {kind ? ` · ${kind}` : null}
        </Text>
      </View>
    </CardButton>
  );
});
