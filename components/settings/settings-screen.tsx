import type { ReactElement } from 'react';
import { TabScreen } from '../ui/screen';

export function SettingsScreen(): ReactElement {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
