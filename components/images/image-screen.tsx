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
import { stopDownloads, useDownloads } from '~/stores/downloads';
import { useExtraction } from '~/stores/use-extraction';
import type { Extraction } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { MissingResult } from '../result/missing-result';
import { copyText } from '../share/copy-text';
import { Button, type ButtonProps } from '../ui/button';
import { StackScreen } from '../ui/screen';
import { ActionBar } from './action-bar';
import { downloadImages, saveToPhotos, shareImage } from './image-actions';
import { ImageFacts } from './image-facts';
import { ImageStage } from './image-stage';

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

function DownloadButton({ page, image }: Subject): ReactElement {
  const { mutate, isPending } = useMutation({ mutationFn: () => downloadImages(page, [image]) });
  const isAlone = useDownloads((all) => all[page.id]?.pending.size === 1);
  const className = 'flex-1 px-3';
  if (image.localPath) {
    return <Button label="Downloaded" icon={Check} variant="secondary" disabled className="flex-1 px-3 opacity-100" />;
  }
  if (isPending && isAlone) {
    return <Button label="Cancel" variant="outline" className={className} onPress={() => stopDownloads(page.id)} />;
  }
  return (
    <Button
      label={image.downloadError ? 'Retry' : 'Download'}
      icon={image.downloadError ? RotateCw : Download}
      busy={isPending}
      className={className}
      onPress={() => mutate()}
    />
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
          <View key={image.id} className={isWide ? 'w-[360px] max-w-[55%] border-l border-border' : 'flex-1'}>
            <ScrollView tabIndex={0}>
              <ImageFacts page={page} image={image} />
            </ScrollView>
            <ActionBar>
              <Button
                label="Copy Address"
                icon={width < 360 ? undefined : Copy}
                variant="outline"
                className="flex-1 px-3"
                onPress={() => copyText('Address', image.src)}
              />
              <DownloadButton page={page} image={image} />
            </ActionBar>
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
