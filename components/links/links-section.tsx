import type { ReactElement } from 'react';
import type { SectionProps } from '../result/section';
import { Card } from '../ui/card';
import { CardList } from '../ui/list';
import { Text } from '../ui/text';

export function LinksSection({ extraction }: SectionProps): ReactElement {
  return (
    <CardList
      data={extraction.links}
      renderItem={({ item }) => (
        <Card>
          <Text variant="label">{item.text}</Text>
          <Text variant="caption">{item.href}</Text>
        </Card>
      )}
    />
  );
}
