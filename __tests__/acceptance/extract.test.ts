import { fontFile } from '../factories/font';
import { articlePage, PARAGRAPHS } from '../factories/page';
import { seriousFaults } from '../support/accessibility';
import { openApp, PHONE } from '../support/app';
import { certificateFor } from '../support/network';
import { readerOf } from '../support/reader';
import { heldRoute, startSite } from '../support/site';
import { until } from '../support/until';

let app, site, secureSite;
beforeAll(async () => {
  const tls = certificateFor('example.org');
  secureSite = await startSite({ '/': { body: articlePage(), headers: { 'x-served-by': 'orchard-1' } } }, tls);
  site = await startSite();
  app = await openApp({ hosts: { 'example.org': { port: secureSite.port, cert: tls.cert } } });
});
afterAll(() => Promise.all([app.close(), site.close(), secureSite.close()]));
beforeEach(async () => {
  site.requests.length = secureSite.requests.length = 0;
  await app.page.setViewportSize(PHONE);
  await app.restart();
});
afterEach(() => expect(app.pageErrors).toEqual([]));

const shows = (text) => app.text(text).first().waitFor();

test('check 1: a valid address gives its title, final address, headers and HTML', async () => {
  await app.extract('example.org');
  await app.page.getByRole('heading', { name: 'Notes from the orchard' }).first().waitFor();
  expect(
    await app
      .text(/^https:\/\//)
      .first()
      .innerText(),
  ).toBe('https://example.org/');
  await app.openTab('Headers');
  expect(await app.button(/x-served-by/).innerText()).toContain('orchard-1');
  await app.openTab('HTML');
  await app.viewer('HTML').getByText('<!DOCTYPE html>').waitFor();
  await app.button('Copy').click();
  await app.toast('HTML copied');
  expect(await app.clipboard()).toContain(`<p>${PARAGRAPHS[0]}</p>`);
});

test('check 2: an invalid address is refused, and nothing is requested', async () => {
  const sent = [];
  app.page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(String(payload))));
  await app.page.reload();
  await app.submit('not a url');
  await shows('Enter a valid web address.');
  expect(await app.field('Web address').inputValue()).toBe('not a url');
  // Shows that the line to the host is being listened to.
  await until(() => sent.some((frame) => frame.includes('query')));
  expect(sent.filter((frame) => /startRequest|openView/.test(frame))).toEqual([]);
});

test('the host’s secret does not stay in the address', async () => {
  await app.openTab('Library');
  await app.page.goBack();
  await app.button('Extract').waitFor();
  expect(app.page.url()).not.toContain('secret');
});

test('Paste fills the field, and going offline disables Extract', async () => {
  await app.page.evaluate('navigator.clipboard.writeText(" Pears – Field Journal example.org/pears\\n")');
  await app.button('Paste').click();
  await app.button('Clear').waitFor();
  expect(await app.field('Web address').inputValue()).toBe('https://example.org/pears');
  await app.setOffline(true);
  await shows('Offline — library still available.');
  expect(await app.button('Extract').isDisabled()).toBe(true);
});

test('a failure names its cause, and Retry gives the result with its status badge', async () => {
  site.routes['/flaky'] = { type: 'application/pdf' };
  await app.submit(site.at('/flaky'));
  await shows('This address is not a web page (type: application/pdf).');
  site.routes['/flaky'] = { status: 410, body: articlePage() };
  await app.button('Retry').click();
  await shows('Status 410');
  await readerOf(app).getByText(PARAGRAPHS[0]).waitFor();
});

test('with no room for the header, its warning and facts are behind the title', async () => {
  site.routes['/moved'] = { status: 302, headers: { location: '/gone' } };
  site.routes['/gone'] = { status: 410, body: articlePage() };
  await app.extract(site.at('/moved'));
  await app.page.setViewportSize({ width: PHONE.height, height: PHONE.width });
  await app.button('Details of Notes from the orchard. Status 410').click();
  for (const fact of [site.at('/moved'), site.at('/gone'), 'Status 410']) await shows(fact);
  expect(await seriousFaults(app.page)).toEqual([]);
  await app.button('Copy address').click();
  await app.toast('Address copied');
  expect(await app.clipboard()).toBe(site.at('/gone'));
});

test('progress shows while a page loads, and leaving cancels it', async () => {
  let closed = 0;
  site.routes['/slow'] = (_, response) => void response.on('close', () => closed++);
  await app.submit(site.at('/slow'));
  await app.page.getByRole('progressbar', { name: /Fetching|Rendering/ }).waitFor();
  const requestsForPage = () => site.requests.filter(({ path }) => path === '/slow');
  await until(() => requestsForPage().length > 0);
  await app.back();
  await until(() => closed === requestsForPage().length);
  expect(requestsForPage()[0].method).toBe('HEAD');
});

test('the article shows before a slow third party, and saving meanwhile saves the final result', async () => {
  const script = { type: 'text/javascript', body: `late.textContent = 'The last pear fell in November.'` };
  const { release } = (site.routes['/ad.js'] = heldRoute(script));
  site.routes['/story'] = articlePage('<p id="late"></p><script async src="/ad.js"></script>');
  await app.submit(site.at('/story'));
  await shows('Still loading');
  await readerOf(app).getByText(PARAGRAPHS[0]).waitFor();
  await app.button('Save to Library').click();
  release();
  await app.button('Saved ✓').waitFor();
  await app.page.reload();
  await readerOf(app).getByText('The last pear fell in November.').waitFor();
  await app.button('Saved ✓').waitFor();
});

test('fonts, metadata and sources show, and a 5 MB line opens with only a screenful drawn', async () => {
  const script = `var pears = [${'"Conference",'.repeat(400_000)}];`;
  site.routes['/big.js'] = { type: 'text/javascript', body: script };
  site.routes['/field.woff2'] = { type: 'font/woff2', body: fontFile() };
  const head = `<meta property="og:site_name" content="Field Journal"><script src="/big.js"></script>
    <script type="application/ld+json">{"author":{"email":"ada@journal.example"}}</script>
    <style>@font-face { font-family: "Field Serif"; font-weight: 700; src: url(/field.woff2) }
    @media (min-width: 1280px) { h1 { font-family: "Field Serif" } }</style>`;
  site.routes['/parts'] = { body: articlePage('', { head }), headers: { 'set-cookie': 'visit=autumn' } };
  await app.page.getByRole('switch', { name: 'Ask for the desktop version' }).click();
  await app.extract(site.at('/parts'));
  await shows(/^Desktop version$/);

  await app.openTab('Fonts');
  await app.button('Field Serif, Weight 700 · normal, woff2, Used').click();
  await app.viewer('Specimen').getByText('The quick brown fox').waitFor();
  await app.button('Close').click();
  await app.openTab('Metadata');
  expect(await app.button(/og:site_name/).innerText()).toContain('Field Journal');
  await app.field('Search metadata').fill('email');
  await shows('ada@journal.example');
  await app.openTab('Headers');
  await shows('visit=autumn');
  await app.openTab('Sources');
  await app.button(/big\.js.*5,078 KB/).click();
  expect((await app.viewer('JS').getByText('var pears').innerText()).length).toBeLessThan(30_000);
  await app.button('Copy').click();
  await app.toast('JS copied');
  expect((await app.clipboard()).length).toBe(script.length);

  await app.back();
  await app.page.reload();
  await app.openTab('Headers');
  await shows('visit=•••');
});
