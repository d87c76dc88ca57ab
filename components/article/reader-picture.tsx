import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { Span } from '~/lib/article/spans';
import type { ImageItem } from '~/types/image';
import { Picture } from '../images/picture';
import { useLook } from '../theme/use-look';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { MEASURE } from './measure';
import { useReading } from './reading-context';

const LINE_HEIGHT = 18;
const HIGHEST_INLINE = 40;
const HIGHEST = 560;
const UNKNOWN_SIZE = { width: MEASURE, height: MEASURE / 2 };
const EMOJI = /^[\p{Extended_Pictographic}\p{Regional_Indicator}][^\p{L}]{0,10}$/u;

/** Icons and emoji stay within their sentence. */
export function isInlinePicture({ text, caption }: Span, image: ImageItem | undefined): boolean {
  const [width, height] = [image?.width ?? Infinity, image?.height ?? Infinity];
  return !caption && (EMOJI.test(text) || (height <= HIGHEST_INLINE && width <= 4 * HIGHEST_INLINE));
}

export function InlinePicture({ span: { text, picture = '' } }: { span: Span }): ReactElement {
  const { page, images } = useReading();
  const image = images.get(picture);
  if (!image?.width || !image.height || EMOJI.test(text)) return <>{text}</>;
  const height = Math.min(image.height, LINE_HEIGHT);
  const size = { height, width: (image.width / image.height) * height };
  return (
    <View style={size}>
      <Picture page={page} image={image} shownWidth={size.width} style={size} />
    </View>
  );
}

function MissingPicture({ alt }: { alt: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 self-stretch rounded-lg border border-dashed border-border p-3">
      <Icon as={ImageOff} tone="muted-foreground" />
      <Text variant="detail" className="flex-1">
        {alt || 'This picture could not be loaded.'}
      </Text>
    </View>
  );
}

export function ReaderPicture({ span }: { span: Span }): ReactElement {
  const { page, images, open } = useReading();
  const { scheme, color } = useLook();
  const window = useWindowDimensions();
  const src = span.picture ?? '';
  const image = images.get(src);
  const [loaded, setLoaded] = useState<typeof UNKNOWN_SIZE | null>(null);
  // By where it failed, so that it is tried again once it is downloaded.
  const [failedAt, setFailedAt] = useState<string | null>(null);
  const location = image?.localPath ?? src;

  const size = image?.width && image.height ? { width: image.width, height: image.height } : (loaded ?? UNKNOWN_SIZE);
  const aspectRatio = size.width / size.height;
  const width = Math.min(size.width, HIGHEST * aspectRatio, MEASURE);
  // Diagrams are mostly dark lines on nothing, drawn for a white page.
  const ground = !loaded ? color('muted') : scheme === 'dark' ? color('foreground', 0.92) : undefined;
  return (
    <Pressable
      role="button"
      aria-label={span.text || 'Picture'}
      disabled={!image && !span.href}
      onPress={() => open(span)}
      className="min-h-11 items-center justify-center active:opacity-80"
    >
      {failedAt === location ? (
        <MissingPicture alt={span.text} />
      ) : (
        <Picture
          page={page}
          image={image ?? { src, alt: span.text }}
          shownWidth={Math.min(width, window.width)}
          style={{ width, maxWidth: '100%', aspectRatio, borderRadius: 6, backgroundColor: ground }}
          onLoad={({ source }) => setLoaded(source.width && source.height ? source : UNKNOWN_SIZE)}
          onError={() => setFailedAt(location)}
        />
      )}
    </Pressable>
  );
}
