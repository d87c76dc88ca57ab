import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { articlePage, PARAGRAPHS } from '../factories/page';
import { openApp } from '../support/app';
import { filesUnder } from '../support/files-under';
import { startSite } from '../support/site';
import { eventually } from '../support/until';

let app, site;
beforeEach(async () => {
  const page = `<title>Quince harvest</title><h1>Quince harvest</h1><p>${PARAGRAPHS[0]}</p><img src="/300x200.png">`;
  site = await startSite({ '/': articlePage(), '/pictured': page, '/hanging': () => undefined });
  app = await openApp();
  await app.openTab('Settings');
});
afterEach(async () => {
  await Promise.all([app.close(), site.close()]);
  expect(app.pageErrors).toEqual([]);
});

const toggle = (name) => app.page.getByRole('switch', { name });
const groundOf = (locator) =>
  locator.evaluate((element) => element.ownerDocument.defaultView.getComputedStyle(element).backgroundColor);
const storedFiles = () => filesUnder(app.dataFolder).map((name) => join(app.dataFolder, name));
const pictures = () => storedFiles().filter((path) => /items.*\.png$/.test(path));

async function savePicturedPage(assets = '1 asset') {
  await app.openTab('Extract');
  await app.extract(site.at('/pictured'));
  await app.save();
  await app.text(assets).waitFor();
  await app.back();
  await app.openTab('Settings');
}

test('every setting survives a restart, and is in effect', async () => {
  for (const choice of ['Dark', 'Blue', 'Moss', 'Plain']) await app.radio(choice).click();
  await toggle('Download images when saving').click();
  await app.page.getByRole('slider').click({ position: { x: 2, y: 22 } });
  await app.text('10 s').waitFor();
  await app.button('Longer timeout').press('Enter');
  await app.text('15 s').waitFor();
  await app.button('Shorter timeout').press('Enter');
  await app.text('10 s').waitFor();
  await savePicturedPage('0 assets');
  await app.page.reload();

  for (const choice of ['Dark', 'Blue', 'Moss', 'Plain']) expect(await app.radio(choice).isChecked()).toBe(true);
  expect(await toggle('Download images when saving').isChecked()).toBe(false);
  expect(pictures()).toEqual([]);
  await eventually(async () =>
    expect(await app.page.locator('link[rel~=icon]').getAttribute('href')).toContain('14532d'),
  );
  await eventually(async () => expect(await groundOf(app.page.locator('html'))).toBe('rgb(9, 9, 11)'));

  await app.openTab('Extract');
  expect(await groundOf(app.button('Extract'))).toBe('rgb(107, 171, 250)');
  await app.extract(site.at('/'));
  expect(await app.radio('Plain').isChecked()).toBe(true);
  await app.back();
  await app.submit(site.at('/hanging'));
  await app.text('more than 10 seconds').waitFor();
});

test('System follows the device’s theme, and the desktop host says that it has no biometrics', async () => {
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await app.page.waitForFunction('document.documentElement.style.colorScheme === "dark"');
  await app.radio('Light').click();
  await eventually(async () => expect(await groundOf(app.page.locator('html'))).toBe('rgb(255, 255, 255)'));

  await app.text('The desktop host has no biometrics').waitFor();
  expect(await toggle('Biometric lock').isDisabled()).toBe(true);
});

test('Delete all data asks, stops the batch and leaves nothing on the device', async () => {
  await app.radio('Dark').click();
  await savePicturedPage();
  await app.openTab('Batch');
  await app.field(/^Web addresses/).fill(site.at('/hanging'));
  await app.button('Add').click();
  await app.button('Start').click();
  await app.button(/Running/).waitFor();

  await app.openTab('Settings');
  // "Delete everything" opens under the finger.
  await app.button('Delete all data').dblclick();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  expect(pictures()).toHaveLength(1);
  await app.button('Delete all data').click();
  await app.button('Delete everything').click();
  await app.toast('All data deleted');

  expect(await app.radio('System').isChecked()).toBe(true);
  expect(storedFiles().filter((path) => /quince|hanging|IHDR/i.test(readFileSync(path, 'latin1')))).toEqual([]);
  await app.openTab('Batch');
  await app.text('The queue is empty').waitFor();
  await app.openTab('Extract');
  await app.text('Take a page apart').waitFor();
});
