import type { Page } from 'playwright-core';
import type { App } from './app';

/** Turns the lock on in Settings. Its switch moves at once, and is disabled until the change is stored. */
export async function turnLockOn({ page }: App) {
  await page.getByRole('switch', { name: 'Biometric lock' }).click();
  await page.getByRole('switch', { name: 'Biometric lock', checked: true, disabled: false }).waitFor();
}

/** Hides the app's tab, as going to the background does. */
export function leaveApp({ page }: App) {
  return setVisibility(page, 'hidden');
}

/** Shows it again, with the clock moved on by so many seconds. */
export async function returnToApp({ page }: App, seconds = 0) {
  await page.evaluate(`{ const now = Date.now; Date.now = () => now() + ${seconds * 1000} }`);
  await setVisibility(page, 'visible');
}

function setVisibility(page: Page, state: string) {
  return page.evaluate(`Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'))`);
}

/** Starts the app anew at one of its own links. */
export async function openLink({ page, host }: App, path: string) {
  // The first start stores the host's secret, and takes it out of the address.
  await page.waitForFunction('!location.hash');
  await page.goto(new URL(path, host.appUrl).href);
}

export function share(app: App, text: string) {
  return openLink(app, `/share?text=${encodeURIComponent(text)}`);
}
