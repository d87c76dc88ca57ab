import { Image, type ImageProps } from 'expo-image';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { PixelRatio, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PictureInfo } from '~/lib/images/variants';
import { device } from '~/platform/device';
import { usePictureFile } from '~/stores/use-picture-file';
import type { ExtractionSummary } from '~/types/extraction';

/** Denser pictures look no sharper, and cost twice the data. */
const MAX_DENSITY = 2;

export interface PictureProps extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad' | 'onError'> {
  page: ExtractionSummary;
  /** A listed picture, or at least its address. */
  image: PictureInfo;
  /** The width at which it is drawn, in points, so that the smallest adequate variant can be chosen. */
  shownWidth?: number;
}

export function pixelsAcross(points = Infinity): number {
  return points * Math.min(PixelRatio.get(), MAX_DENSITY);
}

/** A picture in the files folder. It is a file already, so expo-image keeps no copy on disk. */
export function FileImage({ path, ...props }: ImageProps & { path: string }): ReactElement {
  return (
    <Image
      source={{ uri: device.platform.files.uri(path) }}
      cachePolicy="memory"
      contentFit="contain"
      draggable={false}
      accessibilityLabel=""
      {...props}
    />
  );
}

/** One of a page's pictures: its local file if it has one, else from its origin. `onError` hears of either failing. */
export function Picture({ page, image, shownWidth, ...props }: PictureProps): ReactElement {
  const { path, failure } = usePictureFile(page, image, pixelsAcross(shownWidth));
  const report = useEffectEvent((error: string) => props.onError?.({ error }));
  useEffect(() => void (failure && report(failure)), [failure, image.src]);
  if (!path) return <View style={props.style as StyleProp<ViewStyle>} />;
  const label = image.alt ?? '';
  return <FileImage path={path} accessible={!!label} accessibilityLabel={label} recyclingKey={image.src} {...props} />;
}
