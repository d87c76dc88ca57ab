// Takes a picture of every screen. Build the web app first. Usage: npx tsx scripts/screenshots.ts FOLDER [light|dark] [tablet]
import { join } from 'node:path';
import { openApp, PHONE, TABLET } from '~/__tests__/support/app';
import { tour } from '~/__tests__/support/tour';

const ANIMATION_MS = 500;

async function main(folder = 'dist/screenshots', scheme = 'light', size = 'phone'): Promise<void> {
  const app = await openApp({
    colorScheme: scheme === 'dark' ? 'dark' : 'light',
    viewport: size === 'tablet' ? TABLET : PHONE,
  });
  await tour(app, async (screen) => {
    await app.page.waitForTimeout(ANIMATION_MS);
    await app.page.screenshot({ path: join(folder, `${screen}-${scheme}.png`) });
  }).finally(app.close);
}

void main(...process.argv.slice(2));
