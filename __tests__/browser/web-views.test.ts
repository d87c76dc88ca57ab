import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ensureChromium } from '~/desktop/chromium/find';
import { createDesktopBrowser } from '~/desktop/services/browser';
import { extractPage } from '~/lib/extraction/extract-page';
import { articlePage, PARAGRAPHS } from '../factories/page';
import { loopbackOnly } from '../support/network';
import { setUpPipeline } from '../support/pipeline';
import { tempFolder } from '../support/temp-folder';

const pipeline = setUpPipeline();
const { extract } = pipeline;

const titleOf = ({ html }) => /<title>(.*?)</.exec(html)[1];
const failureOf = (page, options?) => extract(page, options).catch(({ message }) => message);

test('no job sees the cookies, storage or cache of another', async () => {
  const script = `document.title = JSON.stringify([document.cookie, localStorage.length, sessionStorage.length, name]);
    document.cookie = 'seen=1'; localStorage.seen = sessionStorage.seen = name = 'seen'`;
  const page = articlePage(`<script>${script}</script><img src="/cached-9x9.png">`);
  const routes = { '/cached-9x9.png': { headers: { 'cache-control': 'max-age=1000' } } };
  const results = [...(await Promise.all([extract(page, { routes }), extract(page)])), await extract(page)];
  expect(results.map(titleOf)).toEqual(Array(3).fill('["",0,0,""]'));
  const byViews = pipeline.site.requests.filter(({ headers }) => headers['sec-fetch-dest'] === 'image');
  expect(byViews.filter(({ path }) => path === '/cached-9x9.png')).toHaveLength(3);
});

test('a view is a phone, in frames of other sites too', async () => {
  const frame = `<iframe src="${pipeline.site.elsewhere('/frame')}"></iframe>`;
  const page = articlePage(`${frame}<script>document.title = [innerWidth, innerHeight, document.hidden]</script>`);
  const result = await extract(page, { routes: { '/frame': '<img src="/inner-9x9.png">' } });
  expect(titleOf(result)).toBe('390,844,false');
  expect(pipeline.site.requests.find(({ path }) => path === '/inner-9x9.png').headers['user-agent']).toMatch(/Mobile/);
});

test('a dialog that gets past the early script holds nothing up, and a link opens no popup', async () => {
  const services = {
    openWebView: (options, onEvent) => pipeline.browser.openWebView({ ...options, earlyScript: '' }, onEvent),
  };
  const script = `popup.click(); open('/popup'); document.title = confirm('Sure?')`;
  const page = articlePage(`<a id="popup" href="/popup" target="_blank"></a><script>${script}</script>`);
  expect(titleOf(await extract(page, { services }))).toBe('false');
  expect(pipeline.site.requests.map(({ path }) => path)).not.toContain('/popup');
});

test('a page that asks for a password is read as it comes', async () => {
  const page = { status: 401, headers: { 'www-authenticate': 'Basic realm="Orchard"' }, body: articlePage() };
  expect(await extract(page)).toMatchObject({ statusCode: 401, articleText: expect.stringContaining(PARAGRAPHS[0]) });
});

test('a page whose connection is cut is not passed off as whole', async () => {
  const cut = (_request, response) => {
    response.writeHead(200, { 'content-type': 'text/html' });
    response.write(articlePage(), () => response.socket.end());
  };
  expect(await failureOf(cut)).toMatch(/was cut/);
});

describe('the engine', () => {
  const chosen = process.env.CHROME_PATH;
  afterEach(() => (chosen ? (process.env.CHROME_PATH = chosen) : delete process.env.CHROME_PATH));

  function useProgram(script) {
    const program = join(tempFolder(), 'chromium');
    writeFileSync(program, `#!/bin/sh\n${script}`, { mode: 0o755 });
    process.env.CHROME_PATH = program;
    return program;
  }

  test('fails the running job when it dies, and starts again for the next', async () => {
    const program = useProgram(`echo $$ > "$0.pid"; exec "${ensureChromium()}" "$@"`);
    const browser = createDesktopBrowser(loopbackOnly());
    const kill = () => void process.kill(Number(readFileSync(`${program}.pid`, 'utf8')), 'SIGKILL');
    const run = (path) => extractPage(browser, pipeline.site.at(path), { timeoutSec: 60 });
    Object.assign(pipeline.site.routes, {
      '/fatal': articlePage('<script src="/kill.js"></script>'),
      '/kill.js': kill,
      '/next': articlePage(),
    });
    await expect(run('/fatal')).rejects.toThrow('The web engine stopped');
    expect((await run('/next')).extraction.articleFound).toBe(true);
    await browser.close();
  });

  test('says why it did not start', async () => {
    useProgram('echo "A library is missing" >&2; exit 1');
    await expect(createDesktopBrowser().userAgent()).rejects.toThrow('did not start. A library is missing');
  });
});
