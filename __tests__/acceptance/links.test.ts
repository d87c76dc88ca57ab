import { readFileSync } from 'node:fs';
import { articlePage, htmlPage } from '../factories/page';
import { seriousFaults } from '../support/accessibility';
import { openApp } from '../support/app';
import { startSite } from '../support/site';
import { eventually } from '../support/until';

let app;
let site;
beforeAll(async () => {
  [app, site] = await Promise.all([openApp(), startSite()]);
  const middle = `<p>The keepers buy their <a href="${site.elsewhere('/seeds')}" rel="sponsored">rootstock</a> nearby, and
    publish <a href="/gone.pdf">the weights</a> each year. <a href="mailto:a@b.example">Write</a> to them or
    <a href="javascript:print()">print</a> this.</p><iframe src="${site.elsewhere('/seeds')}"></iframe>`;
  const index = Array.from({ length: 3000 }, (_, tree) => `<li><a href="/tree/${tree}">Tree ${tree}</a>`).join('');
  Object.assign(site.routes, {
    '/': 'Home',
    '/archive': { status: 403 },
    '/seeds': htmlPage('<h1>Seed list</h1>', { title: 'Seed list' }),
    '/story': articlePage(middle),
    '/index': htmlPage(`<ul>${index}</ul>`),
  });
});
afterAll(() => Promise.all([app.close(), site.close()]));
afterEach(() => expect(app.pageErrors).toEqual([]));

const rows = () => app.page.getByTestId('link-row').filter({ visible: true });

async function openLinks(path = '/story') {
  await app.restart();
  await app.extract(site.at(path));
  await app.openTab('Links');
  await rows().first().waitFor();
}

/** Recycled rows are in no order in the document, so the names are compared sorted. */
async function expectRows(...names) {
  await app.text(new RegExp(`^${names.length} links?$`)).waitFor();
  const read = async () => (await rows().allInnerTexts()).map((text) => text.split('\n')[0]);
  await eventually(async () => expect((await read()).sort()).toEqual(names.sort()));
}

async function onList(action) {
  await app.button('Copy, share or check these links').click();
  await app.button(action).click();
}

test('check 5: choosing Internal lists only same-host links', async () => {
  await openLinks();
  await app.text('1 cross-origin frame could not be read.').waitFor();
  await app.radio(/^Internal/).click();
  await expectRows('Home', 'Archive', 'the weights');
  await app.radio(/^External/).click();
  await expectRows('rootstock', 'Write', 'print');
  expect(await seriousFaults(app.page)).toEqual([]);
});

test('the filtered list is copied, shared and queued', async () => {
  await openLinks();
  await app.checkbox('In article').click();
  await app.button('Search links').click();
  await app.field('Search links').fill('HTTP');
  await expectRows('rootstock', 'the weights');
  await onList('Copy all');
  await app.toast('2 addresses copied');
  expect(await app.clipboard()).toBe(`${site.elsewhere('/seeds')}\n${site.at('/gone.pdf')}`);
  const [download] = await Promise.all([app.page.waitForEvent('download'), onList('Share as CSV')]);
  expect(
    readFileSync(await download.path(), 'utf8')
      .trim()
      .split('\n'),
  ).toHaveLength(3);
  await onList('Add to Batch');
  await app.toast('Added 1 address. Skipped 1 link that cannot be extracted.');
});

test('a script can only be copied, and a page can be extracted', async () => {
  await openLinks();
  await app.button(/^print/).click();
  await app.button('Close').waitFor();
  expect(await app.page.getByRole('dialog').getByRole('button').allInnerTexts()).toEqual([
    '',
    'Copy address',
    'Copy as Markdown',
  ]);
  await app.button('Close').click();
  await app.button(/^rootstock/).click();
  await app.button('Extract this page').click();
  await app.page.getByRole('heading', { name: 'Seed list' }).first().waitFor();
});

test('links are checked only when asked, and the results stay with the item', async () => {
  await openLinks();
  expect(site.requests.filter(({ path }) => path === '/gone.pdf')).toEqual([]);
  await onList('Check links');
  await app.toast('1 broken link');
  await app.restart();
  await app
    .button(/Notes from the orchard/)
    .first()
    .click();
  await app.openTab('Links');
  await app.checkbox('Broken 1').click();
  await expectRows('the weights');
  await app.checkbox('Could not check 1').click();
  await expectRows('Archive');
});

test('a long list mounts few rows, and its check can be cancelled', async () => {
  site.routes['/tree/3'] = site.routes['/tree/4'] = () => undefined;
  await openLinks('/index');
  await rows().first().hover();
  await app.page.mouse.wheel(0, 50_000);
  await app
    .button(/^Tree \d{3}/)
    .first()
    .waitFor();
  expect(await rows().count()).toBeLessThan(60);
  await onList('Check links');
  await app.text('Checked 3 of 3,000 links').waitFor();
  await app.button('Cancel').click();
  await app.page.getByRole('progressbar', { name: 'Checking links' }).waitFor({ state: 'detached' });
  await app.button('Copy, share or check these links').click();
  await app.button('Check the remaining 2,997').waitFor();
});
