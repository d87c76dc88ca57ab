import { articlePage, PARAGRAPHS } from '../factories/page';
import { numberedParagraphs } from '../factories/reader-pages';
import { seriousFaults } from '../support/accessibility';
import { openApp } from '../support/app';
import { readerOf, selectInReader } from '../support/reader';
import { startSite } from '../support/site';
import { eventually } from '../support/until';

const LOFT = 'Pears keep for ten weeks in a dry loft.';
const APPLE = 'Apples go to the cellar, wrapped one by one in newspaper.';
const QUINCE = 'Nobody has yet thought of a use for the quinces.';
const story = (...sentences) =>
  articlePage(
    `<p>See <a href="/ledger?utm_source=story#top">the ledger</a>.</p>${numberedParagraphs(30)}${sentences.map((one) => `<p>${one}</p>`).join('')}`,
  );

let app;
let site;
beforeAll(async () => {
  site = await startSite({ '/': story(LOFT, APPLE, QUINCE), '/ledger': articlePage('', { headline: 'The ledger' }) });
  app = await openApp();
});
afterAll(async () => {
  await app.close();
  await site.close();
  expect(app.pageErrors).toEqual([]);
});

const marks = (colour = '') => readerOf(app).locator(`mark${colour}`);
const marked = (texts, colour?) => eventually(async () => expect(await marks(colour).allTextContents()).toEqual(texts));
const isInView = (locator) =>
  eventually(async () =>
    expect(await locator.evaluate((one) => Math.abs(one.getBoundingClientRect().top - 400))).toBeLessThan(400),
  );

test('a researcher follows a link to a saved page, then cites, marks, notes and tags', async () => {
  await app.extract(site.at('/ledger'));
  await app.save();
  await app.back();
  await app.extract(site.at('/'));
  await readerOf(app).getByRole('link', { name: 'the ledger' }).click();
  await app.button('Details of The ledger').waitFor();
  await app.back();

  await selectInReader(app, 'ten weeks', 'dry lo');
  await app.button('Copy with citation').click();
  await app.toast('Quotation copied');
  const [quotation, , source, address] = (await app.clipboard()).split('\n');
  expect([quotation, source]).toEqual(['“ten weeks in a dry lo”', expect.stringContaining('Notes from the orchard')]);
  const tab = await app.page.context().browser().newPage();
  await tab.goto(address);
  await isInView(tab.getByText(LOFT));
  await tab.close();

  await selectInReader(app, LOFT);
  await app.button('Highlight green').dblclick();
  await app.toast('The page is now in your library.');
  await marked([LOFT], '.green');
  await selectInReader(app, QUINCE);
  await app.button('Note').click();
  await app.field('Note').fill('Try membrillo');
  await app.button('Close').click();
  await marked([LOFT, QUINCE]);

  await marks('.green').click();
  await app.radio('Highlight pink').click();
  expect(await seriousFaults(app.page)).toEqual([]);
  await app.button('Remove highlight').click();
  await marked([QUINCE]);
  await app.button('Undo').click();
  await marked([LOFT], '.pink');
  await app.button('Tags').click();
  await app.field(/^Tags/).fill('pears, to cite');
  await app.button('Save tags').click();
  await app.button('Share').click();
  await app.radio('Highlights only').click();
  await app.button('Close').click();
});

test('after a restart, that work is found, shared, and met again in a newer version of the page', async () => {
  await app.restart();
  await app.openTab('Library');
  await app.page.getByLabel(/^Search/).fill('membrillo');
  await app.button(/^The ledger/).waitFor({ state: 'hidden' });
  await app.button(/^Notes from the orchard/).click();
  await isInView(marks('.pink'));
  await app.button('Share').click();
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.button('Share .md').click()]);
  const shared = Buffer.concat(await (await download.createReadStream()).toArray()).toString();
  expect(shared).toMatch(/tags: \["pears", "to cite"\][^]*> ==Pears keep[^]*> ==Nobody[^]*Try membrillo/);
  expect(shared).not.toContain(PARAGRAPHS[0]);

  site.routes['/'] = story(LOFT.replace('ten', 'twelve'), APPLE);
  await app.back();
  await app.openTab('Extract');
  await app.extract(site.at('/'));
  await marked([LOFT.replace('ten', 'twelve')]);
  await app.button('2 highlights').click();
  await app.button(/^Nobody.*Not found in this text/).waitFor();
  await app.button(/^Pears keep/).click();
  await isInView(marks());
});
