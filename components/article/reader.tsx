import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { imagesByAddress } from '~/lib/article/pictures';
import type { PictureInfo } from '~/lib/images/variants';
import { linkDestination } from '~/lib/text/markdown-escape';
import { device } from '~/platform/device';
import { usePictureFile } from '~/stores/use-picture-file';
import type { Extraction } from '~/types/extraction';
import {
  readerEventSchema,
  type ReaderCommand,
  type ReaderEvent,
  type ReaderForm,
  type ReaderState,
} from '~/types/reader';
import bundle from '~/viewer/dist/reader.json';
import { pixelsAcross } from '../images/picture';
import type { SectionProps } from '../result/section';
import { ContentView, type ContentViewHandle } from '../viewer/content-view';
import { followLink } from './follow-link';
import { useReaderContent } from './use-reader-content';

/** In points. */
const WIDEST_PICTURE = 680;

export type ReaderRef = RefObject<ContentViewHandle<ReaderCommand> | null>;

export interface ReaderProps extends SectionProps {
  view: ReaderRef;
  form: ReaderForm;
  state: Pick<ReaderState, 'opening' | 'bars' | 'highlights' | 'search' | 'listsHeadings'>;
  /** Hears all but what concerns pictures and links. */
  onEvent(event: ReaderEvent): void;
}

/** Fetches a picture while it is near the screen, and hands its file to the view. */
function PictureSupply(props: { view: ReaderRef; page: Extraction; src: string; image: PictureInfo }): null {
  const { view, page, src, image } = props;
  const width = Math.min(useWindowDimensions().width, WIDEST_PICTURE);
  const { path, failure } = usePictureFile(page, image, pixelsAcross(width));
  useEffect(() => {
    if (path || failure) view.current?.run({ type: 'picture', src, uri: path && device.platform.files.uri(path) });
  }, [view, src, path, failure]);
  return null;
}

export function Reader({ view, extraction, provisional, form, state, onEvent }: ReaderProps): ReactElement {
  const content = useReaderContent(extraction, form);
  const images = useMemo(() => imagesByAddress(extraction.images), [extraction.images]);
  const [wanted, setWanted] = useState<string[]>([]);
  const isOwnPicture = (src: string): boolean =>
    images.has(src) || extraction.articleMarkdown.includes(`](${linkDestination(src)}`);

  function showPicture(src: string): void {
    const image = images.get(src);
    if (image && !provisional) router.push({ pathname: '/image', params: { id: extraction.id, image: image.id } });
  }

  function receive(event: ReaderEvent): void {
    if (event.type === 'wantPictures') setWanted(event.addresses.filter(isOwnPicture));
    else if (event.type === 'openPicture') showPicture(event.src);
    else if (event.type === 'openLink') void followLink(event.href, extraction.id);
    else onEvent(event);
  }

  return (
    <>
      <ContentView
        ref={view}
        label="Article"
        bundle={bundle}
        state={{ ...content, ...state }}
        events={readerEventSchema}
        onEvent={receive}
      />
      {wanted.map((src) => (
        <PictureSupply key={src} view={view} page={extraction} src={src} image={images.get(src) ?? { src }} />
      ))}
    </>
  );
}
