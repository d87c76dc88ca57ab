import Type from 'lucide-react-native/icons/type';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeFamily, groupByFamily, type FontFamily } from '~/lib/fonts/families';
import type { FontItem } from '~/types/details';
import { FaceRow } from '../fonts/face-row';
import { FontDialog } from '../fonts/font-dialog';
import { TextFontsCard } from '../fonts/text-fonts-card';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { Text } from '../ui/text';
import type { SectionProps } from './section';

function FamilyHeading({ family }: { family: FontFamily }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pt-5">
      <Text variant="heading" className="shrink text-base" numberOfLines={2}>
        {family.name}
      </Text>
      <Text variant="caption">{describeFamily(family)}</Text>
    </View>
  );
}

export function FontsSection({ extraction }: SectionProps): ReactElement {
  const { fonts, textFonts } = extraction;
  const rows = useMemo(() => groupByFamily(fonts).flatMap((family) => [family, ...family.faces]), [fonts]);
  const [opened, setOpened] = useState<FontItem | null>(null);
  const unrecorded = <Text variant="detail">Extract this page again to see which fonts its text is set in.</Text>;
  return (
    <>
      <List
        data={rows}
        getItemType={(row) => ('faces' in row ? 'family' : 'face')}
        renderItem={({ item }) =>
          'faces' in item ? <FamilyHeading family={item} /> : <FaceRow font={item} onPress={() => setOpened(item)} />
        }
        ListHeaderComponent={!textFonts ? unrecorded : textFonts.length ? <TextFontsCard fonts={textFonts} /> : null}
        ListEmptyComponent={
          <EmptyState icon={Type} title="No web fonts" description="This page uses the device’s own fonts." />
        }
      />
      {opened ? <FontDialog page={extraction} font={opened} onClose={() => setOpened(null)} /> : null}
    </>
  );
}
