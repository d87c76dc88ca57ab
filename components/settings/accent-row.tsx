import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSettings } from '~/stores/settings';
import { accentFor, ACCENTS, toColor } from '../theme/palette';
import { useTheme } from '../theme/use-theme';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { saveSetting } from './save-setting';
import { SettingRow } from './setting-row';

const LABEL = 'Accent colour';

export function AccentRow(): ReactElement {
  const { scheme } = useTheme();
  const current = accentFor(useSettings((settings) => settings.accent));
  return (
    <SettingRow label={LABEL} control={<Text variant="detail">{current.name}</Text>}>
      <View role="radiogroup" aria-label={LABEL} className="max-w-sm flex-row flex-wrap gap-y-1">
        {ACCENTS.map((accent) => (
          <Pressable
            key={accent.hex}
            role="radio"
            aria-label={accent.name}
            aria-checked={accent === current}
            className="h-11 w-1/4 px-0.5 active:opacity-70"
            onPress={() => saveSetting({ accent: accent.hex })}
          >
            <View
              className="grow items-center justify-center rounded-md"
              style={{ backgroundColor: toColor(accent[scheme]) }}
            >
              {accent === current ? <Icon as={Check} size={20} tone="primary-foreground" /> : null}
            </View>
          </Pressable>
        ))}
      </View>
    </SettingRow>
  );
}
