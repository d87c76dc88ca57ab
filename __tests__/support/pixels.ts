import type { Browser, Page } from 'playwright-core';
import { phoneUserAgent } from '~/desktop/services/web-views';
import { VIEW_SIZES } from '~/types/platform';

const COPY = 'http://localhost/copy.html';

export interface Viewing {
  viewport?: typeof VIEW_SIZES.phone;
  javaScriptEnabled?: boolean;
}

export const userAgentOf = (browser: Browser): string =>
  phoneUserAgent({ majorVersion: browser.version().split('.')[0]! });

async function firstScreens(page: Page): Promise<Buffer> {
  const { width, height } = page.viewportSize()!;
  return page.screenshot({ fullPage: true, animations: 'disabled', clip: { x: 0, y: 0, width, height: 3 * height } });
}

/** The first three screens of a live page, as a PNG. */
export async function viewLive(browser: Browser, url: string, viewing: Viewing = {}): Promise<Buffer> {
  const page = await browser.newPage({ viewport: VIEW_SIZES.phone, userAgent: userAgentOf(browser), ...viewing });
  await page.goto(url, { waitUntil: 'networkidle' });
  return firstScreens(page).finally(() => page.close());
}

/** The same of a copy, with the requests that it tried, even those that its policy stopped, and its active content. */
export async function viewCopy(browser: Browser, html: string, viewing: Viewing = {}) {
  const page = await browser.newPage({ viewport: VIEW_SIZES.phone, ...viewing });
  const faults: string[] = [];
  page.on('console', (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()));
  await page.route('**', (route, request) => {
    if (request.url() === COPY) return route.fulfill({ contentType: 'text/html', body: html });
    faults.push(request.url());
    return route.abort();
  });
  await page.goto(COPY);
  for (const frame of viewing.javaScriptEnabled === false ? [] : page.frames()) {
    const active = await frame
      .locator('*')
      .evaluateAll((elements) =>
        elements
          .filter(
            ({ localName, attributes }) =>
              localName === 'script' ||
              [...attributes].some(({ name, value }) => /^on./.test(name) || /^\s*javascript:/i.test(value)),
          )
          .map(({ outerHTML }) => outerHTML.slice(0, 100)),
      );
    faults.push(...active);
  }
  return { picture: await firstScreens(page).finally(() => page.close()), faults };
}

/** The share of pixels in which a colour differs by more than 16 of 255. Where one is shorter, the rest all differs. */
export async function differingShare(browser: Browser, ...pictures: [Buffer, Buffer]): Promise<number> {
  const page = await browser.newPage();
  const addresses = pictures.map((picture) => `data:image/png;base64,${picture.toString('base64')}`);
  const share = await page.evaluate(async (addresses) => {
    const bitmaps = await Promise.all(addresses.map(async (one) => createImageBitmap(await (await fetch(one)).blob())));
    const [width, height] = (['width', 'height'] as const).map((side) => Math.max(...bitmaps.map((one) => one[side])));
    const [first, second] = bitmaps.map((bitmap) => {
      const context = new OffscreenCanvas(width!, height!).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      return context.getImageData(0, 0, width!, height!).data;
    });
    let count = 0;
    for (let at = 0; at < first!.length; at += 4) {
      if ([0, 1, 2, 3].some((part) => Math.abs(first![at + part]! - second![at + part]!) > 16)) count++;
    }
    return count / (width! * height!);
  }, addresses);
  await page.close();
  return share;
}
