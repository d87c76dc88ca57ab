import { chromium, type Browser } from 'playwright-core';
import { ensureChromium } from '../chromium/find';
import { QUIET_FLAGS } from '../chromium/flags';
import { isRoot } from './install';

export { ensureChromium };

/** The same Chromium under Playwright, for tests, benchmarks and scripts. */
export function launchChromium(extraFlags: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: ensureChromium(),
    args: [...QUIET_FLAGS, ...extraFlags],
    ignoreDefaultArgs: ['--disable-popup-blocking'],
    chromiumSandbox: !isRoot,
  });
}
