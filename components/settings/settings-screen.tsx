import type { ReactElement } from 'react';
import { useSettings } from '~/stores/settings';
import { MAX_FILE_BYTES, MEGABYTE } from '~/types/limits';
import type { Settings } from '~/types/settings';
import { LockRow } from '../lock/lock-row';
import { SignInsCard } from '../sign-in/sign-ins-card';
import { SyncCard } from '../sync/sync-card';
import type { Choice } from '../ui/choice';
import { ScreenScroll, TabScreen } from '../ui/screen';
import { Segmented } from '../ui/segmented';
import { AccentRow } from './accent-row';
import { BackupCard } from './backup-card';
import { DataCard } from './data-card';
import { IconRow } from './icon-row';
import { saveSetting } from './save-setting';
import { SettingRow } from './setting-row';
import { SettingSwitch } from './setting-switch';
import { SettingsCard } from './settings-card';
import { TimeoutRow } from './timeout-row';

const APPEARANCES: Choice<Settings['appearance']>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

const FORMATS: Choice<Settings['defaultFormat']>[] = [
  { value: 'plain', label: 'Plain' },
  { value: 'markdown', label: 'Markdown' },
];

interface ChoiceRowProps<Name extends 'appearance' | 'defaultFormat'> {
  name: Name;
  label: string;
  choices: Choice<Settings[Name]>[];
}

function ChoiceRow<Name extends 'appearance' | 'defaultFormat'>(props: ChoiceRowProps<Name>): ReactElement {
  const { name, label, choices } = props;
  const value = useSettings((settings) => settings[name]);
  return (
    <SettingRow label={label}>
      <Segmented
        label={label}
        choices={choices}
        value={value}
        onChange={(chosen) => saveSetting({ [name]: chosen })}
        className="max-w-sm"
      />
    </SettingRow>
  );
}

export function SettingsScreen(): ReactElement {
  return (
    <TabScreen title="Settings" isForm>
      <ScreenScroll>
        <SettingsCard title="Look">
          <ChoiceRow name="appearance" label="Appearance" choices={APPEARANCES} />
          <AccentRow />
          <IconRow />
        </SettingsCard>
        <SettingsCard title="Extraction">
          <ChoiceRow name="defaultFormat" label="Default article format" choices={FORMATS} />
          <SettingSwitch
            name="autoDownloadImages"
            label="Download images when saving"
            description={`Keeps images and source files of up to ${MAX_FILE_BYTES / MEGABYTE} MB each for reading offline.`}
          />
          <TimeoutRow />
        </SettingsCard>
        <SettingsCard title="Privacy">
          <LockRow />
        </SettingsCard>
        <SignInsCard />
        <SyncCard />
        <BackupCard />
        <DataCard />
      </ScreenScroll>
    </TabScreen>
  );
}
