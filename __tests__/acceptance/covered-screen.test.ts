import { articlePage } from '../factories/page';
import { openApp } from '../support/app';
import { startSite } from '../support/site';

let app, site;
beforeAll(async () => {
  site = await startSite({ '/': articlePage() });
  app = await openApp();
});
afterAll(() => Promise.all([app.close(), site.close()]));

test('a dialog waits with its screen while the browser’s Forward covers it, and keeps what was typed', async () => {
  await app.extract(site.at('/'));
  await app.button('Save to Library').click();
  await app.text(/\d assets?/).waitFor();
  await app.back();
  await app.openTab('Library');
  await app.button(/^Actions for/).waitFor();
  await app.button(/^Notes from the orchard/).click();
  await app.button('Share').waitFor();
  await app.back();
  await app.button(/^Actions for/).click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Tag' }).click();
  await app.field(/^Tags/).fill('to re');

  await app.page.goForward({ waitUntil: 'commit' });
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.openTab('Links');
  await app.back();
  expect(await app.field(/^Tags/).inputValue()).toBe('to re');
  expect(app.pageErrors).toEqual([]);
});
