import type { ReactElement } from 'react';
import type { SectionProps } from '../result/section';
import { List } from '../ui/list';
import { Text } from '../ui/text';

export function ArticleSection({ extraction }: SectionProps): ReactElement {
  return (
    <List data={extraction.articleText.split('\n\n')} renderItem={({ item }) => <Text className="pb-4">{item}</Text>} />
  );
}
