import type { Browser } from 'playwright-core';

/** Prints with scripts and the network on, as a phone does: the document's own policy must hold them off. */
export async function printPdf(browser: Browser, html: string): Promise<Uint8Array> {
  const page = await browser.newPage();
  try {
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}
