import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { readableAddress } from '~/lib/address/readable';
import { altState, KIND_NAMES, shortAddress, sizeLabel } from '~/lib/images/traits';
import { otherSizes, type OtherSize } from '~/lib/images/variants';
import { formatByteCount } from '~/lib/text/format';
import { usePictureFile } from '~/stores/use-picture-file';
import type { ExtractionSummary } from '~/types/extraction';
import type { ImageItem } from '~/types/image';
import { copyText } from '../share/copy-text';
import { Alert } from '../ui/alert';
import { Badge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const ALT_NOTES = {
  decorative: 'The page gives it empty alt text, so screen readers skip it.',
  missing: 'The page shows it without alt text, so screen readers can’t describe it.',
  'not needed': 'It needs none: screen readers skip it, or the page names it another way.',
};

function Fact({ name, children, className }: { name: string; children: ReactNode; className?: string }): ReactElement {
  return (
    <View className={className}>
      <Text variant="caption" className="pb-0.5">
        {name}
      </Text>
      {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
    </View>
  );
}

function OtherSizeRow({ src, width, density, linked }: OtherSize): ReactElement {
  const size = width ? `${width} wide` : density ? `${density}×` : linked ? 'Linked file' : 'Fallback';
  return (
    <Pressable
      role="button"
      accessibilityHint="Copies its address"
      className="-mx-2 min-h-11 flex-row items-center gap-3 rounded-md px-2 active:bg-muted"
      onPress={() => copyText('Address', src)}
    >
      <Text variant="label" style={{ minWidth: 80 }}>
        {size}
      </Text>
      <Text variant="detail" className="flex-1" numberOfLines={1} ellipsizeMode="middle">
        {shortAddress(src).replace(/^https?:\/\/[^?]*\/(?=[^/?])/, '')}
      </Text>
      <Icon as={Copy} size={16} tone="muted-foreground" />
    </Pressable>
  );
}

export function ImageFacts({ page, image }: { page: ExtractionSummary; image: ImageItem }): ReactElement {
  const { original } = usePictureFile(page, image);
  const known = original ?? image;
  const alt = altState(image);
  const others = otherSizes(image);

  return (
    <View className="gap-4 p-4">
      {image.downloadError && !image.localPath ? (
        <Alert icon={TriangleAlert} tone="warning" title="not downloaded" description={image.downloadError} />
      ) : null}
      <View className="flex-row flex-wrap gap-x-8 gap-y-3">
        <Fact name="Dimensions">{sizeLabel({ ...(image.width ? image : known), errorStatus: null })}</Fact>
        {image.errorStatus && !known.bytes ? <Fact name="Status">{String(image.errorStatus)}</Fact> : null}
        {known.format ? <Fact name="Format">{known.format}</Fact> : null}
        {known.bytes ? <Fact name="File size">{formatByteCount(known.bytes)}</Fact> : null}
      </View>
      <Fact name="Alt text">
        {image.alt?.trim() ? <Text selectable>{image.alt}</Text> : null}
        {alt === 'written' ? null : (
          <View className="flex-row items-center gap-2 pt-0.5">
            <Badge label={alt === 'decorative' ? alt : 'no alt'} tone={alt === 'missing' ? 'warning' : 'neutral'} />
            <Text variant="detail" className="flex-1">
              {image.altMissing && image.alt !== null ? 'The page also shows it without alt text.' : ALT_NOTES[alt]}
            </Text>
          </View>
        )}
      </Fact>
      {image.caption ? <Fact name="Caption">{image.caption}</Fact> : null}
      <Fact name="Kind">{`${KIND_NAMES[image.kind]}, ${image.inArticle ? 'in' : 'outside'} the article`}</Fact>
      <Fact name="Address">
        <Text variant="code" selectable>
          {readableAddress(shortAddress(image.src))}
        </Text>
      </Fact>
      {others.length ? (
        <Fact name="Other sizes on offer">
          {others.map((other, index) => (
            <OtherSizeRow key={index} {...other} />
          ))}
        </Fact>
      ) : null}
    </View>
  );
}
