import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { mayRequest } from '~/lib/address/reach';
import { device } from '~/platform/device';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';

export interface PictureProps extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad' | 'onError'> {
  page: ExtractionSummary;
  /** A listed picture, or at least its address. */
  image: Pick<ImageItem, 'src'> & Partial<ImageItem>;
  /** The width at which it is drawn, in points, so that the smallest adequate variant can be chosen. */
  shownWidth?: number;
}

/** One of a page's pictures: its local file if it has one, else from its origin. */
export function Picture({ page, image, shownWidth: _shownWidth, ...props }: PictureProps): ReactElement {
  const remote = image.src.startsWith('data:') || mayRequest(page.finalUrl, image.src) ? image.src : null;
  const source = image.localPath ? device.platform.files.uri(image.localPath) : remote;
  return <Image source={source} alt={image.alt ?? ''} recyclingKey={image.src} contentFit="contain" {...props} />;
}
