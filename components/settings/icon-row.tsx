import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { APP_ICONS } from '~/lib/app-icons';
import { changeAppIcon, ICON_CHANGE_CLOSES_APP } from '~/platform/app-icon';
import { changeSettings, useSettings } from '~/stores/settings';
import { classes } from '../ui/classes';
import { GuardedPressable } from '../ui/press-guard';
import { Text } from '../ui/text';
import { showFailure } from '../ui/toasts';
import { AppIcon } from './app-icon';
import { ConfirmDialog } from './confirm-dialog';
import { SettingRow } from './setting-row';

const LABEL = 'App icon';

/** The choice is stored first, since the app may not outlive the change. */
async function switchIcon(iconName: string): Promise<void> {
  const before = useSettings.getState().iconName;
  await changeSettings({ iconName });
  try {
    await changeAppIcon(iconName);
  } catch (error) {
    await changeSettings({ iconName: before });
    throw error;
  }
}

export function IconRow(): ReactElement {
  const current = useSettings((settings) => settings.iconName);
  const [toConfirm, setToConfirm] = useState<string | null>(null);

  function choose(name: string): void {
    if (name === current) return;
    if (ICON_CHANGE_CLOSES_APP) setToConfirm(name);
    else switchIcon(name).catch(showFailure);
  }

  return (
    <SettingRow label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} className="max-w-sm flex-row justify-between">
        {APP_ICONS.map(({ name }) => (
          <GuardedPressable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={name === current}
            className="shrink items-center gap-1 active:opacity-70"
            onPress={() => choose(name)}
          >
            <View
              className={classes('rounded-2xl border-2 p-0.5', name === current ? 'border-primary' : 'border-card')}
            >
              <AppIcon name={name} size={50} />
            </View>
            <Text variant="caption" className={classes(name === current && 'font-medium text-foreground')}>
              {name}
            </Text>
          </GuardedPressable>
        ))}
      </View>
      {toConfirm ? (
        <ConfirmDialog
          title="Change the app icon?"
          description="Android closes the app to change its icon. Everything is kept. Open it again from the new icon."
          action="Change icon"
          onConfirm={() => switchIcon(toConfirm)}
          onClose={() => setToConfirm(null)}
        />
      ) : null}
    </SettingRow>
  );
}
