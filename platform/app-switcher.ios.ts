import { disableAppSwitcherProtectionAsync, enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

/** The default, half strength, leaves headlines readable. */
const FULL_BLUR = 1;

export function hideFromAppSwitcher(hidden: boolean): Promise<void> {
  return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
}
