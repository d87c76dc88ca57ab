import { chromium } from 'playwright-core';
import { ensureChromium } from '~/desktop/chromium/find';
import { QUIET_FLAGS } from '~/desktop/chromium/flags';
import { isRoot } from '~/desktop/services/install';
import { shakenPause } from './shake';

/** The host's Chromium, under Playwright. */
export function launchChromium(extraFlags: string[] = []) {
  return chromium.launch({
    executablePath: ensureChromium(),
    args: [...QUIET_FLAGS, ...extraFlags],
    ignoreDefaultArgs: ['--disable-popup-blocking'],
    chromiumSandbox: !isRoot,
    slowMo: shakenPause(),
  });
}
