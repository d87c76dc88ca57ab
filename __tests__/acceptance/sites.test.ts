import { FORBIDDEN, startTangledSite, TANGLED_TITLES } from '../factories/tangled-site';
import { openApp } from '../support/app';
import { downloadedZip } from '../support/downloaded-zip';
import { heldRoute } from '../support/site';

let app, site;
beforeAll(async () => ([site, app] = [await startTangledSite(), await openApp({ isKillable: true })]));
afterAll(() => Promise.all([app.close(), site.close()]));

test('a whole site is saved through its limit and a kill, and exports with a manifest', async () => {
  await app.openTab('Batch');
  await app.button('Add a whole site').click();
  await app.field('Site address').fill(site.at('/guide'));
  await app.field('Page limit').fill('none');
  await app.button('Add site').click();
  await app.text('Enter a whole number').waitFor();
  await app.field('Page limit').fill('2');
  await app.field('Tags').fill('trees');
  await app.field('Tags').press('Enter');
  await app.button('Start').click();
  await app.text('Reached the limit of 2 pages').first().waitFor();

  const held = (site.routes['/guide/scripted'] = heldRoute(site.routes['/guide/scripted']));
  await app.button('Raise the limit').click();
  await app.button('Add site').click();
  await app.button('Start').click();
  await app.text('7 found · 5 done · 1 failed').waitFor();
  await app.restartHost();
  held.release();
  await app.openTab('Batch');
  await app.button('Start').click();
  await app.text('7 found · 6 done · 1 failed').waitFor();

  await app.button('Export').click();
  const files = await downloadedZip(app, () => app.button(/^Markdown vault/).click());
  const { pages, failed } = JSON.parse(files['manifest.json']);
  expect(pages.map(({ path }) => path).sort()).toEqual(TANGLED_TITLES.map((title) => `${title}.md`));
  expect(failed).toMatchObject([{ requestedUrl: site.at('/guide/gone') }]);
  expect(files['Scripted.md']).toContain('tags: ["trees"]');
  expect(site.requests.filter(({ path }) => FORBIDDEN.test(path))).toEqual([]);
  await app.button('Queue options').click();
  await app.button('Remove all').click();
  await app.text('The queue is empty').waitFor();
});

test('a sitemap’s address is not a web page, and its pages are offered', async () => {
  await app.openTab('Extract');
  await app.submit(site.at('/maps.xml'));
  await app.text('This address is not a web page (type: application/xml).').first().waitFor();
  await app.button('Add its pages to Batch').click();
  await app.button('Add 2 addresses').click();
  await app.text('0 of 2 done').waitFor();
  expect(app.pageErrors).toEqual([]);
});
