import type { ReactElement } from 'react';
import { useSettings } from '~/stores/settings';
import { Switch } from '../ui/switch';
import { saveSetting } from './save-setting';
import { SettingRow } from './setting-row';

export interface SettingSwitchProps {
  name: 'autoDownloadImages' | 'batchAutoSave';
  label: string;
  description?: string;
}

export function SettingSwitch({ name, label, description }: SettingSwitchProps): ReactElement {
  const checked = useSettings((settings) => settings[name]);
  const control = <Switch label={label} checked={checked} onChange={(value) => saveSetting({ [name]: value })} />;
  return <SettingRow label={label} description={description} control={control} />;
}
