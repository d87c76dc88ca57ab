import { changeSettings } from '~/stores/settings';
import type { Settings } from '~/types/settings';
import { showFailure } from '../ui/toasts';

export function saveSetting(change: Partial<Settings>): void {
  changeSettings(change).catch(showFailure);
}
