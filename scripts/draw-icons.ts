// Draws every PNG in assets/icons. Run it with `npx tsx scripts/draw-icons.ts` after changing the mark or its colours.
import { launchChromium } from '~/__tests__/support/chromium';
import { APP_ICONS, appIconNamed, drawAppIcon, type IconColours } from '~/lib/app-icons';

/** Android may cut an adaptive icon down to a circle of 66 in 108, and does the same to the splash. */
const INSIDE_ANDROID_MASK = { scale: 0.6 };

const clear = (colours: IconColours): IconColours => ({ ...colours, ground: 'none' });
const [usual] = APP_ICONS;

const PICTURES: [file: string, pixels: number, svg: string][] = [
  ['monochrome', 432, drawAppIcon({ ground: 'none', page: '#000', part: '#000' }, INSIDE_ANDROID_MASK)],
  ['favicon', 48, drawAppIcon(usual, { scale: 1 })],
  ['splash-light', 512, drawAppIcon({ ...clear(usual), page: appIconNamed('Paper').page }, { scale: 1 })],
  ['splash-dark', 512, drawAppIcon(clear(usual), { scale: 1 })],
];
for (const icon of APP_ICONS) {
  const name = icon.name.toLowerCase();
  // iOS rounds the corners itself, and refuses an icon that has clear pixels.
  PICTURES.push([name, 1024, drawAppIcon(icon, { corner: 0 })]);
  PICTURES.push([`${name}-foreground`, 432, drawAppIcon(clear(icon), INSIDE_ANDROID_MASK)]);
}

async function drawAll(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const [file, pixels, svg] of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path: `assets/icons/${file}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
