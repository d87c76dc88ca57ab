import type { Page } from 'playwright-core';
import { eventually } from './until';

const RECORDER = `window.toastsShown = [];
  new MutationObserver((changes) => {
    for (const node of changes.flatMap(({ addedNodes }) => [...addedNodes])) {
      const live = node.matches?.('[aria-live]') ? [node] : (node.querySelectorAll?.('[aria-live]') ?? []);
      for (const toast of live) toastsShown.push(toast.textContent);
    }
  }).observe(document, { childList: true, subtree: true })`;

/** A toast can come and go while a slow test is busy, so each is noted. Returns the wait for the next with a text. */
export async function recordToasts(page: Page) {
  await page.addInitScript(RECORDER);
  return (text: string) =>
    eventually(async () => {
      const shown = await page.evaluate<string[]>('toastsShown');
      const index = shown.findIndex((toast) => toast.includes(text));
      if (index < 0) throw new Error(`No toast said "${text}", only: ${shown.join(' | ')}`);
      await page.evaluate(`toastsShown.splice(0, ${index + 1})`);
    });
}
