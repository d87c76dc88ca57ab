import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { readableAddress } from '~/lib/address/readable';
import type { FontItem } from '~/types/details';
import { copyText } from '../share/copy-text';
import { Badge } from '../ui/badge';
import { CardButton } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { CardList } from '../ui/list';
import { Text } from '../ui/text';
import type { SectionProps } from './section';

function renderFont({ item: { family, weight, style, sourceUrl, format } }: { item: FontItem }): ReactElement {
  const origin = sourceUrl?.startsWith('data:')
    ? 'Embedded in its stylesheet'
    : sourceUrl && readableAddress(sourceUrl);
  return (
    <CardButton
      accessibilityHint={sourceUrl ? 'Copies the address of the font file' : 'Copies the family name'}
      className="gap-1"
      onPress={() => copyText(sourceUrl ? 'Address' : 'Family', sourceUrl ?? family)}
    >
      <View className="flex-row items-center gap-2">
        <Text className="flex-1 font-medium" numberOfLines={2}>
          {family}
        </Text>
        {format ? <Badge label={format} /> : null}
      </View>
      <Text variant="detail">{`Weight ${weight.replace(' ', '–')} · ${style}`}</Text>
      <Text variant="caption" numberOfLines={3}>
        {origin ?? 'No file named: installed, or added by a script'}
      </Text>
    </CardButton>
  );
}

export function FontsSection({ extraction }: SectionProps): ReactElement {
  return (
    <CardList
      data={extraction.fonts}
      renderItem={renderFont}
      ListEmptyComponent={
        <EmptyState icon={Type} title="No web fonts" description="This page uses the device’s own fonts." />
      }
    />
  );
}
