import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import which from 'which';
import { PlainError } from '~/lib/errors';
import { canInstallPackages, installPackages, runInstaller } from '../services/install';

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

function playwrightsChromium(): string {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- It takes half a second to load, so only if need be.
  return (require('playwright-core') as typeof import('playwright-core')).chromium.executablePath();
}

function findChromium(): string | undefined {
  const chosen = process.env.CHROME_PATH;
  if (chosen && !existsSync(chosen)) throw new PlainError(`CHROME_PATH names ${chosen}, which does not exist.`);
  const onPath = COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? []);
  return chosen || [...onPath, ...USUAL_PLACES].find(existsSync) || [playwrightsChromium()].find(existsSync);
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
