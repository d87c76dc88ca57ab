/** Hides the app's tab, as going to the background does. */
export function leaveApp({ page }) {
  return setVisibility(page, 'hidden');
}

/** Shows it again, with the clock moved on by so many seconds. */
export async function returnToApp({ page }, seconds = 0) {
  await page.evaluate(`{ const now = Date.now; Date.now = () => now() + ${seconds * 1000} }`);
  await setVisibility(page, 'visible');
}

function setVisibility(page, state) {
  return page.evaluate(`Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'))`);
}

/** Starts the app anew at one of its own links. */
export async function openLink({ page, host }, path) {
  // The first start stores the host's secret, and takes it out of the address.
  await page.waitForFunction('!location.hash');
  await page.goto(new URL(path, host.appUrl).href);
}

export function share(app, text) {
  return openLink(app, `/share?text=${encodeURIComponent(text)}`);
}
