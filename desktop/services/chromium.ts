import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import which from 'which';
import { PlainError } from '~/lib/errors';
import { canInstallPackages, installPackages, isRoot, runInstaller } from './install';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const USUAL_PLACES = [
  ...['/Applications', join(homedir(), 'Applications')].flatMap((folder) => [
    join(folder, 'Google Chrome.app/Contents/MacOS/Google Chrome'),
    join(folder, 'Chromium.app/Contents/MacOS/Chromium'),
  ]),
  ...[process.env.PROGRAMFILES, process.env['PROGRAMFILES(X86)'], process.env.LOCALAPPDATA].flatMap((folder) =>
    folder ? join(folder, 'Google/Chrome/Application/chrome.exe') : [],
  ),
];
const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];
/** Chromium heeds only the last such list, so this one repeats what matters of Playwright's. */
const DISABLED_FEATURES = [
  // Each view has a window, whose unseen address bar would cost more processor time than the page.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'SpareRendererForSitePerProcess'],
  // An http:// address is loaded as it was typed.
  ...['HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable'],
  // These contact the vendor.
  ...[
    'OptimizationHints',
    'NetworkTimeServiceQuerying',
    'PreconnectToSearch',
    'AimEnabled',
    'LensOverlay',
    'MediaRouter',
    'Translate',
  ],
  // Playwright relies on these being off.
  ...[
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'PaintHolding',
    'AvoidCorsURLLoaderRestartOnRedirect',
  ],
];

function findChromium(): string | undefined {
  const chosen = process.env.CHROME_PATH;
  if (chosen && !existsSync(chosen)) throw new PlainError(`CHROME_PATH names ${chosen}, which does not exist.`);
  const onPath = COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? []);
  return chosen || [...onPath, ...USUAL_PLACES, chromium.executablePath()].find((path) => existsSync(path));
}

function installChromium(): void {
  if (canInstallPackages) {
    console.error('No Chromium or Chrome was found. Installing Debian’s chromium package…');
    installPackages('chromium');
  } else {
    console.error('No Chromium or Chrome was found. Installing Playwright’s Chromium…');
    runInstaller(
      process.execPath,
      join(require.resolve('playwright-core/package.json'), '../cli.js'),
      'install',
      'chromium',
    );
  }
}

/** The path of this computer's Chromium or Chrome, after installing one if there is none. */
export function ensureChromium(): string {
  const present = findChromium();
  if (present) return present;
  installChromium();
  const installed = findChromium();
  if (!installed) throw new PlainError('Chromium could not be installed. Install it, or set CHROME_PATH.');
  return installed;
}

export function launchChromium(extraFlags: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: ensureChromium(),
    args: [...QUIET_FLAGS, `--disable-features=${DISABLED_FEATURES.join()}`, ...extraFlags],
    ignoreDefaultArgs: ['--disable-popup-blocking'],
    // It loads strangers' pages, but its sandbox won't start as root.
    chromiumSandbox: !isRoot,
  });
}
