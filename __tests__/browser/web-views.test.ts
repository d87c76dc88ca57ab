import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ensureChromium } from '~/desktop/chromium/find';
import { createDesktopBrowser } from '~/desktop/services/browser';
import { extractPage } from '~/lib/extraction/extract-page';
import { articlePage, htmlPage, PARAGRAPHS, paragraphs } from '../factories/page';
import { certificateFor, loopbackOnly } from '../support/network';
import { setUpPipeline } from '../support/pipeline';
import { startSite } from '../support/site';
import { tempFolder } from '../support/temp-folder';
import { until } from '../support/until';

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

test('a frame of another site has a process of its own, and the early script, and workers run', async () => {
  const messages = [];
  const worker = `new Worker(URL.createObjectURL(new Blob(['postMessage(1)'])))`;
  Object.assign(pipeline.site.routes, {
    '/': `<iframe src="${pipeline.site.elsewhere('/frame')}"></iframe>`,
    '/frame': `<script>const call = new XMLHttpRequest(); call.open('GET', '/stuck?' + early, false); call.send()</script>`,
    '/stuck': () => undefined,
  });
  const options = { url: pipeline.site.at('/'), earlyScript: 'var early = 1' };
  const view = pipeline.browser.openWebView(options, ({ data }) => messages.push(data));
  await until(() => pipeline.site.requests.some(({ url }) => url === '/stuck?1'));
  view.inject(`${worker}.onmessage = () => ReactNativeWebView.postMessage('free')`);
  await until(() => messages.includes('free'));
  view.close();
});

test('a view has frames, so what waits for them or for the screen goes on', async () => {
  const body = `<p id="fading">Note</p><img loading="lazy" src="/near-9x9.png" id="near"><div style="height: 50vh" id="half"></div>`;
  const script = `Promise.all([
      fading.animate({ opacity: [0, 1] }, 50).finished.then(() => 'animated'),
      new Promise((done) => (near.onload = () => done('loaded'))),
      new Promise((done) => new ResizeObserver(([{ contentRect }]) => done(contentRect.height)).observe(half)),
      new Promise((done) => new IntersectionObserver(([{ isIntersecting }]) => done(isIntersecting)).observe(fading)),
      matchMedia('(width: 390px)').matches,
    ]).then((seen) => { document.title = seen; fetch('/seen') })`;
  const held = () => until(() => pipeline.site.requests.some(({ path }) => path === '/seen')).then(() => '');
  const page = htmlPage(`${body}<script>${script}</script><script async src="/held"></script>${paragraphs()}`);
  expect(titleOf(await extract(page, { routes: { '/held': held } }))).toBe('animated,loaded,422,true,true');
});

test('a page that asks for what a browser’s window would offer is still read', async () => {
  const body = `<form><input name="user" autofocus><input type="password" id="secret"><input type="file" id="file"></form>
    <embed src="/a.pdf"><iframe src="/a.pdf"></iframe><video src="/a.mp4" autoplay></video><link rel="manifest" href="/m.json">`;
  const script = `for (const ask of [
    () => Notification.requestPermission(), () => navigator.geolocation.getCurrentPosition(() => {}),
    () => navigator.mediaDevices.getUserMedia({ video: true }), () => navigator.credentials.get({ password: true }),
    () => navigator.clipboard.readText(), () => navigator.storage.persist(), () => navigator.wakeLock.request(),
    () => navigator.serviceWorker.register('/worker.js'), () => document.body.requestFullscreen(), () => file.click(),
    () => secret.focus(), () => document.createElement('canvas').getContext('webgl'), () => speechSynthesis.getVoices(),
  ]) Promise.resolve().then(ask).catch(() => {}); setTimeout(() => {}, 300)`;
  const routes = { '/a.pdf': { type: 'application/pdf', body: '%PDF' }, '/worker.js': { type: 'text/javascript' } };
  expect((await extract(articlePage(`${body}<script>${script}</script>`), { routes })).partial).toBe(false);
});

test('a script that leads to an untrusted certificate is a failure that says so', async () => {
  const secure = await startSite({ '/': articlePage() }, certificateFor('localhost'));
  expect(await failureOf(`<script>location.href = '${secure.at('/')}'</script>`)).toMatch(
    /^Could not connect securely/,
  );
  await secure.close();
});

test('closing a view ends its page, even one that is stuck or asks to stay', async () => {
  let ended = 0;
  const routes = {
    '/': `<script>onbeforeunload = () => 'Stay'; fetch('/line' + location.search).then(() => { if (location.search) for (;;); })</script>`,
    '/line': (_request, response) => void response.on('close', () => ended++).write(' '.repeat(2048)),
  };
  Object.assign(pipeline.site.routes, routes);
  const views = ['/', '/?stuck'].map((path) =>
    pipeline.browser.openWebView({ url: pipeline.site.at(path), earlyScript: '' }, () => undefined),
  );
  await until(() => pipeline.site.requests.filter(({ path }) => path === '/line').length === 2);
  views.forEach((view) => view.close());
  await until(() => ended === 2);
  expect((await extract(articlePage())).articleFound).toBe(true);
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

  test('lets no page open the mail app', async () => {
    const program = useProgram(`PATH="$(dirname "$0"):$PATH" exec "${ensureChromium()}" "$@"`);
    writeFileSync(join(program, '../xdg-email'), `#!/bin/sh\ntouch "${program}.mailed"`, { mode: 0o755 });
    pipeline.site.routes['/'] = articlePage(
      `<iframe src="mailto:keeper@localhost"></iframe><script>setTimeout('', 500)</script>`,
    );
    const browser = createDesktopBrowser(loopbackOnly());
    await extractPage(browser, pipeline.site.at('/'), { timeoutSec: 60 });
    await browser.close();
    expect(existsSync(`${program}.mailed`)).toBe(false);
  });

  test('says why it did not start', async () => {
    useProgram('echo "A library is missing" >&2; exit 1');
    await expect(createDesktopBrowser().userAgent()).rejects.toThrow('did not start. A library is missing');
  });
});
