import { extractPage } from '~/lib/extraction/extract-page';
import { articlePage, htmlPage, PARAGRAPHS, paragraphs } from '../factories/page';
import { certificateFor } from '../support/network';
import { setUpPipeline } from '../support/pipeline';
import { closedAddress, startSite } from '../support/site';
import { until } from '../support/until';

const pipeline = setUpPipeline();
const { extract, browser } = pipeline;

const LAST = PARAGRAPHS.at(-1);
const NEVER = () => undefined;
const ARTICLE = `<article><h1>Notes from the orchard</h1>${paragraphs()}</article>`;
const unfinished = (script) =>
  htmlPage(
    `<article><h1>Notes from the orchard</h1>${paragraphs(0, 2)}<div id="rest"></div></article><script>${script}</script>`,
  );
const finish = `rest.innerHTML = ${JSON.stringify(paragraphs(2))}`;
const REST = { '/rest': { body: paragraphs(2), delayMs: 700 } };
/** As on Android, where the early script can be late or missing. */
const withoutEarlyScript = {
  openWebView: (options, onEvent) => browser.openWebView({ ...options, earlyScript: '' }, onEvent),
};

test('reports its stages in order, and gives the page with its status and headers', async () => {
  const stages = [];
  const page = {
    status: 404,
    body: articlePage(),
    headers: { 'set-cookie': ['a=1; Expires=Wed, 1 Jan 2070 00:00:00 GMT', 'b=2'] },
  };
  const result = await extract(page, { onStage: (stage) => stages.push(stage) });
  expect(stages).toEqual(['fetching', 'rendering', 'parsing']);
  expect(result).toMatchObject({
    title: 'Notes from the orchard',
    statusCode: 404,
    partial: false,
    articleFound: true,
  });
  expect(result.headers.filter(({ name }) => name === 'set-cookie')).toHaveLength(2);
  expect(result.meta).toContainEqual(expect.objectContaining({ group: 'property', key: 'status', value: '404' }));
});

test.each([
  ['HTTP', { status: 302, headers: { location: '/moved' } }],
  ['a refresh tag', htmlPage('Moved', { head: '<meta http-equiv="refresh" content="1; url=/moved">' })],
  ['a Refresh header', { body: 'Moved', headers: { refresh: '1; url=/moved' } }],
  [
    'a script after loading',
    htmlPage(`${ARTICLE}<script>onload = () => setTimeout(() => location.assign('/moved'), 300)</script>`),
  ],
])('follows a redirect by %s, and takes the headers of where it ends', async (_, page) => {
  const moved = { body: articlePage('', { headline: 'Moved here' }), headers: { 'x-edition': 'final' }, delayMs: 300 };
  const result = await extract(page, { routes: { '/moved': moved } });
  expect(result).toMatchObject({
    requestedUrl: pipeline.site.at('/'),
    finalUrl: pipeline.site.at('/moved'),
    title: 'Moved here',
  });
  expect(result.headers).toContainEqual({ name: 'x-edition', value: 'final' });
});

test.each([
  ['fetch', unfinished(`onload = async () => (rest.innerHTML = await (await fetch('/rest')).text())`)],
  [
    'XMLHttpRequest',
    unfinished(
      `var x = new XMLHttpRequest(); x.open('GET', '/rest'); x.onload = () => (rest.innerHTML = x.response); x.send()`,
    ),
  ],
  [
    'a frame',
    unfinished(`const next = requestAnimationFrame; onload = () => next(() => next(() => next(() => (${finish}))))`),
  ],
  ['an idle moment', unfinished(`onload = () => requestIdleCallback(() => setTimeout(() => (${finish}), 300))`)],
  ['a timer', unfinished(`onload = () => setTimeout(() => (${finish}), 800)`)],
  [
    'an added script',
    unfinished(
      `onload = () => setTimeout(() => document.body.append(Object.assign(document.createElement('script'), { src: '/more.js' })))`,
    ),
  ],
  ['a module into an empty shell', htmlPage(`<div id="rest"></div><script>onload = () => import('/more.js')</script>`)],
])('waits for content brought by %s', async (_, page) => {
  const routes = { ...REST, '/more.js': { type: 'text/javascript', body: finish, delayMs: 700 } };
  expect((await extract(page, { routes })).articleText).toContain(LAST);
});

test.each([
  ['a Copy button', false, '<button>Copy</button>'],
  ['a style', false, '<style>.consent-banner { position: fixed; bottom: 0 }</style>'],
  ['a sentence', true, '<div>The first of the pears were picked today.</div>'],
  ['a short row', true, '<ul><li>Comice</li></ul>'],
  ['a word', true, 'Comice'],
])('a script that adds %s is given time to add more: %s', async (_, isAwaited, markup) => {
  const reports = [];
  const openWebView = (options, onEvent) =>
    browser.openWebView(options, (event) => {
      reports.push(event.data);
      onEvent(event);
    });
  await extract(unfinished(`onload = () => (rest.innerHTML = '${markup}')`), { services: { openWebView } });
  expect(reports.findLast((report) => report?.includes('grewByScript'))).toContain(`"grewByScript":${isAwaited}`);
});

test('finishes on a page that never stops changing', async () => {
  const script = `setInterval(() => { clock.textContent += '.'; fetch('/level') }, 30)`;
  expect(await extract(htmlPage(`<header id="clock"></header>${ARTICLE}<script>${script}</script>`))).toMatchObject({
    partial: false,
  });
});

test('shows the article while a third party holds the page up, and then gives the final one under the same id', async () => {
  let release;
  const shown = new Promise((resolve) => (release = resolve));
  const routes = { '/ad.js': () => shown.then(() => ({ type: 'text/javascript', body: finish })) };
  const page = unfinished('').replace('<script>', '<script async src="/ad.js">');
  const result = await extract(page, { routes, onProvisional: release });
  expect(await shown).toMatchObject({ id: result.id, articleText: expect.not.stringContaining(LAST) });
  expect(result.articleText).toContain(LAST);
});

test('shows the article once it is parsed, after a script has blocked the parser in its middle', async () => {
  const shown = [];
  const afterShowing = (count) => async () => {
    await until(() => shown.length >= count);
    return { type: 'text/javascript' };
  };
  const body = `${paragraphs(0, 2)}<script src="/blocking.js"></script>${paragraphs(2)}`;
  await extract(htmlPage(`<article><h1>Notes</h1>${body}</article><script async src="/ad.js"></script>`), {
    routes: { '/blocking.js': afterShowing(1), '/ad.js': afterShowing(2) },
    onProvisional: ({ articleText }) => shown.push(articleText.includes(LAST)),
  });
  // The finished article shows once more if its headers are slow.
  expect(shown.slice(0, 2)).toEqual([false, true]);
});

test('a call that reaches the next document is made again once that has settled', async () => {
  let hasMoved = false;
  const openWebView = (options, onEvent) => {
    const view = browser.openWebView(options, onEvent);
    let isHolding = false;
    async function inject(script) {
      if (isHolding) return;
      if (!hasMoved && script.includes('pageCollector.collect')) {
        isHolding = true;
        view.inject(`location.href = '/moved'`);
        await until(() => pipeline.site.requests.some(({ path }) => path === '/rest'));
        [hasMoved, isHolding] = [true, false];
      }
      view.inject(script);
    }
    return { ...view, inject };
  };
  const moved = unfinished(`fetch('/rest').then((reply) => reply.text()).then((html) => (rest.innerHTML = html))`);
  const result = await extract(articlePage(), { routes: { ...REST, '/moved': moved }, services: { openWebView } });
  expect(result).toMatchObject({ finalUrl: pipeline.site.at('/moved'), articleText: expect.stringContaining(LAST) });
});

test('keeps the content, marked partial, when time runs out', async () => {
  const result = await extract(htmlPage(`${ARTICLE}<iframe src="/never"></iframe>`), {
    routes: { '/never': NEVER },
    timeoutSec: 8,
  });
  expect(result).toMatchObject({ partial: true, articleText: expect.stringContaining(LAST) });
});

describe.each([
  ['on time', {}],
  ['missing', withoutEarlyScript],
])('with the early script %s', (_, services) => {
  test('reads a page that replaces built-ins and fetches its ending', async () => {
    const oldLibrary = `Array.prototype.toJSON = () => 'old'; Array.from = () => []; JSON.stringify = String; var URL = 'x'; function Map() {}
      fetch('/rest').then((reply) => reply.text()).then((html) => (rest.innerHTML = html + '<a href="/next">Next</a><img src="/a-9x9.png">'))`;
    const result = await extract(unfinished(oldLibrary), { routes: REST, services });
    expect(result.articleText).toContain(LAST);
    expect(result).toMatchObject({ links: [{ href: pipeline.site.at('/next') }], images: [{ width: 9 }] });
    expect(result.html).not.toContain('<iframe');
  });

  test('reads a page under a strict content policy', async () => {
    const headers = {
      'content-security-policy': `default-src 'none'; require-trusted-types-for 'script'; trusted-types 'none'`,
    };
    expect((await extract({ body: articlePage('<script></script>'), headers }, { services })).articleText).toContain(
      LAST,
    );
  });
});

test('reads a page that is sandboxed by its own policy', async () => {
  const result = await extract({
    body: articlePage('<script></script><style>@font-face { font-family: Quay; src: local(Arial) }</style>'),
    headers: { 'content-security-policy': 'sandbox' },
  });
  expect(result.articleText).toContain(LAST);
});

test('opens no dialog, popup, app or download, and takes no result from a frame', async () => {
  const script = `alert('Hello'); document.title = confirm('Sure?') + ' ' + open('/popup');
    onload = () => { location.href = 'app://open'; setTimeout(() => (location.href = '/file'), 100) }`;
  const forgery = `<script>ReactNativeWebView.postMessage('guess 1 0 1 {"error":"forged"}')</script>`;
  const routes = { '/file': { headers: { 'content-disposition': 'attachment' } }, '/frame': forgery };
  const result = await extract(
    articlePage(`<script>${script}</script><iframe src="${pipeline.site.elsewhere('/frame')}"></iframe>`),
    { routes },
  );
  expect(result).toMatchObject({
    finalUrl: pipeline.site.at('/'),
    unreadFrames: 1,
    html: expect.stringContaining('<title>false null'),
  });
  expect(pipeline.site.requests.map(({ path }) => path)).not.toContain('/popup');
});

describe('a failure names its cause', () => {
  const failureAt = (address) => extractPage(browser, address, { timeoutSec: 60 }).catch(({ message }) => message);
  const failureOf = (page, options?) => extract(page, options).catch(({ message }) => message);

  test('unknown host', async () =>
    expect(await failureAt('nowhere.example')).toMatch(/^Could not find the server nowhere\.example\./));
  test('refusal', async () => expect(await failureAt(await closedAddress())).toMatch(/refused the connection/));
  test('timeout', async () => expect(await failureOf(NEVER, { timeoutSec: 1 })).toMatch(/^Timed out/));
  test('redirect loop', async () =>
    expect(await failureOf({ status: 302, headers: { location: '/' } })).toMatch(/endless loop/));

  test('an error status with no page', async () => expect(await failureOf({ status: 503 })).toMatch(/status 503/));

  test('untrusted certificate', async () => {
    const secure = await startSite({ '/': articlePage() }, certificateFor('localhost'));
    expect(await failureAt(secure.at('/'))).toMatch(/^Could not connect securely/);
    await secure.close();
  });

  test('a script redirect to a dead address', async () => {
    expect(await failureOf(`<script>location.href = '${await closedAddress()}'</script>`)).toMatch(
      /refused the connection/,
    );
  });

  test('not a page, which never reaches the view', async () => {
    expect(await failureOf({ type: 'application/pdf', body: '%PDF' })).toBe(
      'This address is not a web page (type: application/pdf).',
    );
    expect(pipeline.site.requests).toHaveLength(1);
  });
});
