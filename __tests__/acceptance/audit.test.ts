import { readFileSync } from 'node:fs';
import { faultyRoutes, soundPage } from '../factories/audited-site';
import { seriousFaults } from '../support/accessibility';
import { openApp } from '../support/app';
import { startSite } from '../support/site';

let app, site;
beforeAll(async () => {
  [app, site] = await Promise.all([openApp(), startSite()]);
  Object.assign(site.routes, faultyRoutes(site.elsewhere('/collect')));
});
afterAll(() => Promise.all([app.close(), site.close()]));

test('an auditor checks links, follows the evidence, and shares the audit', async () => {
  await app.extract(site.at('/start'));
  await app.openTab('Audit 15');
  await app.text('3 errors').waitFor();
  expect(await seriousFaults(app.page)).toEqual([]);

  await app.button(/Broken files/).click();
  await app.button(/^http.*lost\.js /).click();
  await app.back();
  await app.button('Check links').dblclick();
  await app.button(/Broken links/).click();
  await app.text(/^1 link$/).waitFor();
  await app.openTab('Audit 16');

  await app.button('Share').click();
  await app.radio('Audit').click();
  await app.radio('.md').click();
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.button('Share .md').click()]);
  expect(download.suggestedFilename()).toBe('Audit of Notes from the orchard.md');
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/4 errors[^]*Status 404 · Old notebooks/);
  expect(app.pageErrors).toEqual([]);
});

test('the audit of a batch checks its links first, and says where each broken one stands', async () => {
  site.routes['/other'] = soundPage({ body: '<a href="/gone">Old notebooks</a>' });
  await app.restart();
  await app.openTab('Batch');
  await app.field(/^Web addresses/).fill(['/faulty', '/other'].map(site.at).join('\n'));
  await app.button('Add').click();
  await app.button('Start').click();
  await app.button(/ Done/).nth(1).waitFor();
  await app.button(/^Export/).click();
  await app.page.getByRole('switch', { name: 'Check links first' }).click();
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.button('Audit as .md').dblclick()]);
  const report = readFileSync(await download.path(), 'utf8');
  expect(report).toMatch(/gone · Status 404 · Old notebooks · On .*faulty, .*other/);
  expect(report).toContain('| Error: Broken links | 2 pages |');
});
