import type { ReactElement } from 'react';
import type { SectionProps } from '../result/section';
import { Card } from '../ui/card';
import { CardList } from '../ui/list';
import { Text } from '../ui/text';
import { Picture } from './picture';

export function ImagesSection({ extraction }: SectionProps): ReactElement {
  return (
    <CardList
      data={extraction.images}
      numColumns={2}
      renderItem={({ item }) => (
        <Card className="p-2">
          <Picture page={extraction} image={item} style={{ height: 120 }} />
          <Text variant="label">{`${item.width ?? '?'}×${item.height ?? '?'}`}</Text>
          <Text variant="caption">{item.alt ?? 'no alt'}</Text>
        </Card>
      )}
    />
  );
}
