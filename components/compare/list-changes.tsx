import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { readableAddress } from '~/lib/address/readable';
import type { Comparison, ListChanges } from '~/lib/compare/compare-versions';
import { altLabel, shortAddress, sizeLabel } from '~/lib/images/traits';
import { shownName } from '~/lib/links/tags';
import type { Extraction } from '~/types/extraction';
import { FramedPicture } from '../images/framed-picture';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { CardList } from '../ui/list';
import { Text } from '../ui/text';

const THUMBNAIL = { width: 72, height: 72 };

interface Description {
  name: string;
  detail: string;
  picture?: ReactNode;
}

export interface ChangeListProps<Item> extends Pick<Comparison, 'before' | 'after'> {
  changes: ListChanges<Item>;
  /** `page` is the version that has the item. */
  describe(item: Item, page: Extraction): Description;
}

function ChangeList<Item>({ before, after, changes, describe }: ChangeListProps<Item>): ReactElement {
  function renderChange({ item, index }: { item: Item; index: number }): ReactElement {
    const isAdded = index < changes.added.length;
    const { name, detail, picture } = describe(item, isAdded ? after : before);
    return (
      <Card className="grow flex-row items-center gap-3 p-3">
        {picture ? <View className="overflow-hidden rounded-md bg-muted">{picture}</View> : null}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-start gap-2">
            <Text variant="label" numberOfLines={2} className="flex-1 text-left">
              {name}
            </Text>
            <Badge label={isAdded ? 'Added' : 'Removed'} tone={isAdded ? 'success' : 'destructive'} />
          </View>
          <Text variant="detail" numberOfLines={3} selectable>
            {detail}
          </Text>
        </View>
      </Card>
    );
  }
  return <CardList data={[...changes.added, ...changes.removed]} renderItem={renderChange} />;
}

const shown = (address: string): string => readableAddress(shortAddress(address));

export function LinkChanges({ before, after, links }: Comparison): ReactElement {
  return (
    <ChangeList
      before={before}
      after={after}
      changes={links}
      describe={(link) => ({ name: shownName(link), detail: shown(link.href) })}
    />
  );
}

export function ImageChanges({ before, after, images }: Comparison): ReactElement {
  return (
    <ChangeList
      before={before}
      after={after}
      changes={images}
      describe={(image, page) => ({
        name: altLabel(image),
        detail: `${sizeLabel(image)}\n${shown(image.src)}`,
        picture: <FramedPicture page={page} image={image} frame={THUMBNAIL} shownWidth={THUMBNAIL.width} />,
      })}
    />
  );
}
