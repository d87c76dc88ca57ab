// Work that is cut short goes on by itself, and a result that is not whole never passes for whole.
import { readFileSync } from 'node:fs';
import { articlePage } from '../factories/page';
import { numberedParagraphs } from '../factories/reader-pages';
import { openApp } from '../support/app';
import { heldRoute, png, startSite } from '../support/site';

let app, site;
beforeAll(async () => ([app, site] = await Promise.all([openApp(), startSite()])));
beforeEach(() => app.restart());
afterEach(() => expect(app.pageErrors).toEqual([]));
afterAll(() => Promise.all([app.close(), site.close()]));

test('sizes and files arrive after a restart and a lost network, and the screens say that they are coming', async () => {
  const picture = heldRoute({ type: 'image/png', body: png(300, 200) });
  site.routes['/lazy.png'] = picture;
  site.routes['/site.css'] = { type: 'text/css', body: 'p { margin: 0 }' };
  const pictures = [1, 2, 3].map((number) => `<img data-src="/lazy.png?${number}" alt="Pear ${number}">`);
  site.routes['/lazy'] = articlePage(`<link rel="stylesheet" href="/site.css">${pictures.join('')}`);
  await app.extract(site.at('/lazy'));
  await app.restart();
  await app.button(/^Notes from the orchard/).click();
  await app.openTab('Images');
  await app.text('Measuring 3 images…').waitFor();
  await app.button('Export').click();
  await app.button(/as CSV$/).click();
  await app.text('0 of 3').waitFor();
  const [csv] = await Promise.all([app.page.waitForEvent('download'), picture.release()]);
  expect(readFileSync(await csv.path(), 'utf8').match(/,300,200,/g)).toHaveLength(3);

  await app.setOffline(true);
  await app.button('Save to Library').click();
  await app.button('Saved ✓').waitFor();
  await app.back();
  await app.openTab('Library');
  await app.text('Offline copy incomplete: files to follow').waitFor();
  await app.setOffline(false);
  await app.text('4 assets').waitFor();
  expect(await app.text('Offline copy incomplete').count()).toBe(0);
});

test('Copy waits for the final article', async () => {
  const ending = 'The last pears were picked in the first frost of the year, and stored in the loft.';
  const script = heldRoute({ type: 'text/javascript', body: `late.textContent = '${ending}'` });
  site.routes['/late.js'] = script;
  site.routes['/slow'] = articlePage(
    `${numberedParagraphs(20)}<p id="late"></p><script async src="/late.js"></script>`,
  );
  await app.submit(site.at('/slow'));
  await app.text('Still loading').waitFor();
  await app.button('Copy').click();
  script.release();
  await app.toast('copied');
  expect(await app.clipboard()).toContain(ending);
});

test('a busy page is not auto-saved, and its row and its Result both offer another try', async () => {
  site.routes['/busy'] = { status: 429, headers: { 'retry-after': '0' }, body: '<h1>Slow down</h1>' };
  await app.openTab('Batch');
  await app.field(/^Web addresses/).fill(site.at('/busy'));
  await app.button('Add').dblclick();
  await app.text('Added 1 address.').waitFor();
  await app.page.getByRole('switch', { name: 'Auto-save results to Library' }).click();
  await app.button('Start').dblclick();
  await app.button('Extract again').waitFor();
  await app.text('Status 429 · Slow down').click();
  await app.button('Retry').waitFor();
  site.routes['/busy'] = articlePage();
  await app.button('Retry').click();
  await app.button('Details of Notes from the orchard').waitFor();

  await app.back();
  await app.button('Extract again').click();
  await app.button('Start').click();
  await app.text('Saved · Notes from the orchard').waitFor();
});
