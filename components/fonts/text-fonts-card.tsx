import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeTextShare } from '~/lib/fonts/families';
import type { TextFont } from '~/types/details';
import { Card } from '../ui/card';
import { Progress } from '../ui/progress';
import { Text } from '../ui/text';

export function TextFontsCard({ fonts }: { fonts: TextFont[] }): ReactElement {
  return (
    <Card className="gap-3">
      <Text variant="heading" className="text-base">
        The text is set in
      </Text>
      {fonts.map(({ family, system, share }) => (
        <View key={family} className="gap-1.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="label" className="shrink" numberOfLines={2}>
              {family}
            </Text>
            <Text variant="caption">{`${system ? 'System' : 'Web'} font · ${describeTextShare(share)}`}</Text>
          </View>
          <Progress label={`Share of ${family}`} fraction={share} />
        </View>
      ))}
      <Text variant="caption">Shares are estimates. System fonts are those of the device that loaded the page.</Text>
    </Card>
  );
}
