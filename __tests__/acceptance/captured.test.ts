import { readFileSync } from 'node:fs';
import { drawnSite } from '../factories/drawn-site';
import { openApp } from '../support/app';
import { startSite } from '../support/site';
import { eventually } from '../support/until';

let [app, site] = [];
beforeAll(async () => {
  [app, site] = await Promise.all([openApp(), startSite()]);
  Object.assign(site.routes, drawnSite(site.elsewhere));
});
afterAll(() => Promise.all([app.close(), site.close()]));

const captured = () => app.viewer('"The page as captured"');
const loadedFonts = () =>
  captured()
    .locator('body')
    .evaluate(() => Array.from(document.fonts).flatMap((face) => (face.status === 'loaded' ? face.family : [])));
const expectFonts = (families) => eventually(async () => expect((await loadedFonts()).sort()).toEqual(families));

async function openCaptured() {
  await app.openTab('HTML');
  await app.radio('As captured').click();
  await captured().getByRole('heading', { name: 'Tide tables' }).waitFor();
}

test('a page shows as captured before it is saved, and offline after; its links open saved copies', async () => {
  await app.extract(site.at('/next.html'));
  await app.save();
  await app.back();
  await app.extract(site.at('/'));
  await openCaptured();
  await expectFonts(['Foreign', 'Own', 'Scripted']);
  await app.save();

  await app.page.reload();
  await app.setOffline(true);
  site.requests.length = 0;
  await openCaptured();
  await expectFonts(['Foreign', 'Own', 'Scripted']);
  await app.text('Shown without 1 file').waitFor();
  await captured().getByRole('link', { name: 'Next' }).click();
  await eventually(async () =>
    expect(
      await captured()
        .locator('#low')
        .evaluate(() => scrollY),
    ).toBeGreaterThan(1900),
  );
  await app.back();
  expect([site.requests, app.pageErrors]).toEqual([[], []]);
  await app.setOffline(false);

  await app.button('Share').click();
  await app.page.getByRole('dialog').getByRole('radio', { name: 'As captured' }).click();
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.button('Share .html').click()]);
  expect(download.suggestedFilename()).toBe('Tide tables.html');
  expect(readFileSync(await download.path(), 'utf8').match(/data:font\/woff2/g)).toHaveLength(3);
  await app.toast('1 file could not be included.');
});

test('an item that lacks its files asks for none until it is told to, and then shows them', async () => {
  await app.restart();
  await app.extract(site.at('/'));
  await app.save();
  await app.query('DELETE FROM downloads');
  await app.page.reload();
  site.requests.length = 0;
  await openCaptured();
  expect([site.requests, await loadedFonts()]).toEqual([[], []]);
  await app.button('Download').click();
  await expectFonts(['Foreign', 'Own', 'Scripted']);
});
