import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import ImageDown from 'lucide-react-native/icons/image-down';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { parseView, viewImages } from '~/lib/images/view';
import { formatNumber } from '~/lib/text/format';
import { downloadTask } from '~/stores/downloads';
import { useExtraction } from '~/stores/use-extraction';
import type { Extraction } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { MissingResult } from '../result/missing-result';
import { copyText } from '../share/copy-text';
import { Button, type ButtonProps } from '../ui/button';
import { StackScreen } from '../ui/screen';
import { useTextRoom } from '../ui/use-text-room';
import { ActionBar } from './action-bar';
import { downloadImages, saveToPhotos, shareImage } from './image-actions';
import { ImageFacts } from './image-facts';
import { ImageStage } from './image-stage';

const LEAST_WIDTH_FOR_ICONS = 375;

interface Subject {
  page: Extraction;
  image: ImageItem;
}

/** A button in the top bar, which may first have to fetch the picture. */
function FileButton({
  page,
  image,
  action,
  ...props
}: Subject & ButtonProps & { action: typeof shareImage }): ReactElement {
  const { mutate, isPending } = useMutation({ mutationFn: () => action(page, image) });
  return <Button variant="ghost" size="icon" busy={isPending} onPress={() => mutate()} {...props} />;
}

function MainButtons({ page, image }: Subject): ReactElement {
  const { mutate, isPending } = useMutation({ mutationFn: () => downloadImages(page, [image]) });
  const pending = downloadTask.useProgress(page.id)?.pending;
  const isQueued = pending?.has(image.id) ?? false;
  const hasIcons = useTextRoom() >= LEAST_WIDTH_FOR_ICONS;
  const [label, icon] = image.localPath
    ? ['Downloaded', Check]
    : image.downloadError
      ? ['Retry', RotateCw]
      : ['Download', Download];
  return (
    <ActionBar>
      {/* Not in Download's place, where a double tap would hit it. */}
      {isQueued && pending?.size === 1 ? (
        <Button
          label="Cancel"
          variant="outline"
          className="shrink grow px-3"
          onPress={() => downloadTask.cancel(page.id)}
        />
      ) : (
        <Button
          label="Copy Address"
          icon={hasIcons ? Copy : undefined}
          variant="outline"
          className="shrink grow px-3"
          onPress={() => copyText('Address', image.src)}
        />
      )}
      <Button
        label={label}
        icon={hasIcons ? icon : undefined}
        variant={image.localPath ? 'secondary' : 'primary'}
        busy={!image.localPath && (isPending || isQueued)}
        disabled={!!image.localPath}
        className="shrink grow px-3 opacity-100"
        onPress={() => mutate()}
      />
    </ActionBar>
  );
}

function ImageDetail(props: Subject & { images: ImageItem[]; onShow(id: string): void }): ReactElement {
  const { page, image, images, onShow } = props;
  const [isExpanded, setExpanded] = useState(false);
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const index = images.indexOf(image);
  const turn = (to: number): void => onShow((images[to] ?? image).id);

  return (
    <StackScreen
      title={`Image ${formatNumber(index + 1)} of ${formatNumber(images.length)}`}
      actions={
        <>
          <FileButton label="Save to Photos" icon={ImageDown} action={saveToPhotos} page={page} image={image} />
          <FileButton label="Share image" icon={Share} action={shareImage} page={page} image={image} />
        </>
      }
    >
      <View className={isWide ? 'flex-1 flex-row' : 'flex-1'}>
        <ImageStage {...{ page, images, index, isExpanded }} onTurn={turn} onExpand={setExpanded} />
        {isExpanded ? null : (
          <View key={image.id} className={isWide ? 'w-[375px] max-w-[55%] border-l border-border' : 'flex-1'}>
            <ScrollView tabIndex={0}>
              <ImageFacts page={page} image={image} />
            </ScrollView>
            <MainButtons page={page} image={image} />
          </View>
        )}
      </View>
    </StackScreen>
  );
}

/** One picture, among those that the grid was showing when it was opened. */
export function ImageScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; image: string; view?: string }>();
  const [imageId, setImageId] = useState(params.image);
  const stored = useExtraction(params.id);
  const all = stored.data?.images;
  const shown = useMemo(() => viewImages(all ?? [], parseView(params.view)), [all, params.view]);
  const image = all?.find(({ id }) => id === imageId);
  if (!stored.data || !image) return <MissingResult query={stored} />;
  // A size that arrives late can take the picture out of the filter.
  const images = shown.includes(image) ? shown : stored.data.images;
  return <ImageDetail page={stored.data} image={image} images={images} onShow={setImageId} />;
}
