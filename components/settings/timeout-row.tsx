import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useSettings } from '~/stores/settings';
import { TIMEOUT_SECONDS } from '~/types/settings';
import { useTheme } from '../theme/use-theme';
import { Badge } from '../ui/badge';
import { saveSetting } from './save-setting';
import { SettingRow } from './setting-row';

const LABEL = 'Fetch timeout';

export function TimeoutRow(): ReactElement {
  const { color } = useTheme();
  const seconds = useSettings((settings) => settings.timeoutSec);
  return (
    <SettingRow
      label={LABEL}
      description="How long a page may take to load."
      control={<Badge label={`${seconds} s`} />}
    >
      <Slider
        aria-label={LABEL}
        aria-valuemin={TIMEOUT_SECONDS.min}
        aria-valuemax={TIMEOUT_SECONDS.max}
        aria-valuenow={seconds}
        minimumValue={TIMEOUT_SECONDS.min}
        maximumValue={TIMEOUT_SECONDS.max}
        step={5}
        value={seconds}
        // A screen reader moves it without ever sliding, so each step is stored.
        onValueChange={(value) => saveSetting({ timeoutSec: Math.round(value) })}
        tapToSeek
        minimumTrackTintColor={color('primary')}
        maximumTrackTintColor={color('input')}
        thumbTintColor={color('primary')}
        style={{ height: 44, marginVertical: -8 }}
      />
    </SettingRow>
  );
}
