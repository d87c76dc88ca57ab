// Takes a picture of every screen. Build the web app first. Usage: npx tsx scripts/screenshots.ts FOLDER [light|dark] [tablet]
import { join } from 'node:path';
import { PHONE, TABLET } from '~/__tests__/support/app';
import { tour } from '~/__tests__/support/tour';

const ANIMATION_MS = 500;

async function main(folder = 'dist/screenshots', scheme = 'light', size = 'phone'): Promise<void> {
  const colorScheme = scheme === 'dark' ? 'dark' : 'light';
  await tour({ colorScheme, viewport: size === 'tablet' ? TABLET : PHONE }, async (screen, { page }) => {
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: join(folder, `${screen}-${scheme}.png`) });
  });
}

void main(...process.argv.slice(2));
