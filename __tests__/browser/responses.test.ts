// What a result says of its response, on servers that treat the view and our own requests differently.
import { extractPage } from '~/lib/extraction/extract-page';
import { articlePage, htmlPage, PARAGRAPHS, paragraphs } from '../factories/page';
import { setUpPipeline } from '../support/pipeline';

const pipeline = setUpPipeline();
const { extract } = pipeline;

const NEVER = () => undefined;
const EDITION = { name: 'x-edition', value: 'morning' };
const story = (markup = '') => ({ body: articlePage(markup), headers: { [EDITION.name]: EDITION.value } });
const moved = (status, location, headers = {}) => ({ status, headers: { location, ...headers } });
const isView = ({ headers }) => headers['sec-fetch-dest'] === 'document';
const WHOLE = { articleText: expect.stringContaining(PARAGRAPHS.at(-1)) };

function once(reply) {
  let gets = 0;
  return ({ method }) => (method === 'GET' && ++gets > 1 ? { status: 410, body: 'Link expired' } : reply);
}

test('a link that works once is left for the view, also behind a redirect that works once', async () => {
  const result = await extract(once(moved(303, '/letter')), { routes: { '/letter': once(story()) } });
  expect(result).toMatchObject({ ...WHOLE, statusCode: 200, headersStatus: null, redirects: [{ status: 303 }] });
  expect(result.headers).toContainEqual(EDITION);
});

test.each([
  ['refuses only the view', { ...story(), status: 429 }, story, { statusCode: 429, headersStatus: 200 }],
  ['refuses only us', story(), () => ({ status: 403 }), { statusCode: 200, headersStatus: 403 }],
  ['sends only us in a loop', story(), () => moved(302, '/'), { statusCode: 200, headersStatus: 302, redirects: [] }],
  ['gives us a stock reply', story(), () => ({ type: 'text/plain', body: 'OK' }), { statusCode: 200 }],
  ['drops us', story(), ({ socket }) => void socket.destroy(), { statusCode: 200, headers: [] }],
  ['leaves us waiting', story(), NEVER, { statusCode: 200, headers: [], partial: false }],
])('the status is the view’s on a site that %s', async (_, toView, toUs, expected) => {
  expect(await extract((request) => (isView(request) ? toView : toUs(request)))).toMatchObject({
    ...WHOLE,
    ...expected,
  });
});

test('lists every redirect, and takes neither a change of history nor a refused download for one', async () => {
  const routes = {
    '/tag': htmlPage('', { head: '<meta http-equiv="refresh" content="0; url=/script">' }),
    '/script': `<script>location.replace('/last')</script>`,
    '/last': moved(307, '/story?from=a|b', { 'set-cookie': 'pass=1; HttpOnly' }),
    '/story': ({ headers }) =>
      headers.cookie
        ? story(`<script>history.replaceState(null, '', '/route'); onload = () => (location = '/file')</script>`)
        : { status: 400 },
    '/file': { headers: { 'content-disposition': 'attachment' } },
  };
  const { at } = pipeline.site;
  const result = await extract(moved(301, '/tag'), { routes });
  const redirects = Object.entries({ '/': 301, '/tag': null, '/script': null, '/last': 307 }).map(([path, status]) => ({
    url: at(path),
    status,
  }));
  expect(result).toMatchObject({ finalUrl: at('/route'), statusCode: 200, headersStatus: null, redirects });
  expect(result.headers).toContainEqual(EDITION);
});

test('a check that sets a cookie and reloads leaves no trace in the result', async () => {
  const check = {
    status: 503,
    body: `<script>document.cookie = 'ok=1'; setTimeout(() => location.reload(), 100)</script>`,
  };
  const result = await extract(({ headers }) => (headers.cookie ? story() : check));
  expect(result).toMatchObject({ ...WHOLE, statusCode: 200, headersStatus: null, redirects: [] });
});

test.each([
  [404, 'text/plain', /status 404\. This address is not a web page \(type: text\/plain\)/],
  [503, 'application/json', /status 503/],
  [410, 'application/octet-stream', /status 410/],
  [200, 'application/zip', /^This address is not a web page \(type: application\/zip\)/],
])('a %d of type %s is named, on a server with no HEAD', async (status, type, message) => {
  const page = ({ method }) => (method === 'HEAD' ? { status: 405 } : { status, type, body: '"Back soon"' });
  await expect(extract(page)).rejects.toMatchObject({ status, message: expect.stringMatching(message) });
});

test('HTML behind a script that never arrives is read, in its encoding and whatever its policy forbids', async () => {
  const script = '<script src="/never.js"></script>';
  const article = (middle = '') => `<article><h1>Marée</h1>${paragraphs(0, 2)}${middle}${paragraphs(2)}</article>`;
  const pages = {
    '/head': htmlPage(article(), { head: script }),
    '/policy': {
      type: 'text/html; charset=windows-1252',
      body: Buffer.from(htmlPage(article(script)), 'latin1'),
      headers: { 'content-security-policy': `connect-src 'none'; require-trusted-types-for 'script'` },
    },
    '/style': htmlPage(`<link rel="stylesheet" href="/never.js">${article()}`),
    '/shell': htmlPage('<div id="app"></div>', { head: script }),
  };
  Object.assign(pipeline.site.routes, pages, { '/never.js': NEVER });
  const results = Object.keys(pages).map((path) =>
    extractPage(pipeline.browser, pipeline.site.at(path), { timeoutSec: 6 }).catch(({ message }) => message),
  );
  const partial = { extraction: { ...WHOLE, title: 'Marée', partial: true, statusCode: 200 } };
  expect(await Promise.all(results)).toMatchObject([
    ...Array(3).fill(partial),
    expect.stringMatching(/arrived but stayed blank/),
  ]);
});
