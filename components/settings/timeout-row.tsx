import Slider from '@react-native-community/slider';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '~/stores/settings';
import { TIMEOUT_SECONDS } from '~/types/settings';
import { useTheme } from '../theme/use-theme';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { saveSetting } from './save-setting';
import { SettingRow } from './setting-row';

const LABEL = 'Fetch timeout';
const STEP = 5;
const { min, max } = TIMEOUT_SECONDS;

export function TimeoutRow(): ReactElement {
  const { color } = useTheme();
  const seconds = useSettings((settings) => settings.timeoutSec);

  // The slider itself takes no keys. A button at the end of the range stays enabled, so that it keeps the focus.
  const stepButton = (label: string, icon: LucideIcon, by: number): ReactElement => (
    <Button
      label={label}
      icon={icon}
      variant="ghost"
      size="icon"
      repeats
      onPress={() => saveSetting({ timeoutSec: Math.min(max, Math.max(min, seconds + by)) })}
    />
  );

  return (
    <SettingRow
      label={LABEL}
      description="How long a page may take to load."
      control={<Badge label={`${seconds} s`} />}
    >
      <View className="-my-2 flex-row items-center gap-1">
        {stepButton('Shorter timeout', Minus, -STEP)}
        <Slider
          aria-label={LABEL}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={seconds}
          minimumValue={min}
          maximumValue={max}
          step={STEP}
          value={seconds}
          // A screen reader moves it without ever sliding, so each step is stored.
          onValueChange={(value) => saveSetting({ timeoutSec: Math.round(value) })}
          tapToSeek
          minimumTrackTintColor={color('primary')}
          maximumTrackTintColor={color('input')}
          thumbTintColor={color('primary')}
          style={{ flex: 1, height: 44 }}
        />
        {stepButton('Longer timeout', Plus, STEP)}
      </View>
    </SettingRow>
  );
}
