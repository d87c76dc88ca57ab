import { createDesktopBrowser } from '~/desktop/services/browser';
import { createDesktopPlatform } from '~/desktop/services/platform';
import { enqueue, listJobs } from '~/lib/batch/queue';
import { createBatchRunner } from '~/lib/batch/runner';
import { createDevice } from '~/lib/device';
import { extractAndStore, storeResult } from '~/lib/extraction/extract-and-store';
import { saveToLibrary } from '~/lib/library/save';
import { checkLinks } from '~/lib/links/check-links';
import { startWork } from '~/lib/pending/run';
import { extractOnDevice } from '~/lib/sign-in/extract';
import { listWalledSites } from '~/lib/sign-in/walls';
import { readExtraction } from '~/lib/storage/extractions';
import { insertRecent } from '~/lib/storage/recent';
import { filesUnder } from '../support/files-under';
import { openLive } from '../support/live-page';
import { loopbackOnly } from '../support/network';
import { tempFolder } from '../support/temp-folder';
import { eventually, until } from '../support/until';
import { article, CONTROLS, HEADLINE, PASSWORD, startWalledSite } from '../support/walled-site';

const OPTIONS = { timeoutSec: 60 };
const CLUB = 'http://club.example/minutes';

let site, browser, device, folder;

async function startApp(stays = false) {
  device?.platform.closeStorage();
  device = createDevice(createDesktopPlatform(browser, folder));
  await device.signIns.start(stays);
}

beforeAll(async () => {
  site = await startWalledSite();
  browser = createDesktopBrowser(loopbackOnly(site.hosts));
});
beforeEach(() => {
  site.requests.length = 0;
  folder = tempFolder();
  return startApp();
});
afterAll(() => Promise.all([browser.close(), site.close()]));

const extract = (url, options = {}) => extractAndStore(device, url, { ...OPTIONS, ...options });

async function save({ id }) {
  await saveToLibrary(device, id, { downloadFiles: true });
  await startWork(device, id);
  return readExtraction(device, id);
}

async function typePassword(user) {
  await user.sees('document.forms.length');
  await user.fill(CONTROLS[0], PASSWORD);
  await user.tap(CONTROLS[1]);
}

async function pressButton(user) {
  await user.sees('document.querySelector(".control")');
  await user.tap(CONTROLS[0]);
}

async function signIn(url = CLUB, getPast = typePassword) {
  const user = await openLive(device, url);
  await getPast(user);
  await user.sees('document.images[0]?.naturalWidth');
  return user;
}

test.each([
  ['a password form with an HttpOnly cookie', 'club', 'sign-in', typePassword],
  ['a sign-in through a second host', 'company', 'sign-in', typePassword],
  ['a token in localStorage', 'app', 'sign-in', typePassword],
  ['a consent wall', 'news', 'consent', pressButton],
  ['a script challenge', 'guarded', 'bot-check', pressButton],
])('gets past %s, now and later, with the pictures', async (_kind, name, wall, getPast) => {
  const url = `http://${name}.example/minutes`;
  expect(await extract(url)).toMatchObject({ wall, signIn: null });
  const { page } = await signIn(url, getPast);
  const loads = () => site.requests.filter(({ path, method }) => path === '/minutes' && method === 'GET').length;
  const before = loads();
  const live = await page.extract(OPTIONS);
  expect(loads()).toBe(before);
  page.close();
  await storeResult(device, live, insertRecent);

  for (const saved of [await save(live.extraction), await save(await extract(url))]) {
    expect(saved).toMatchObject({
      title: HEADLINE,
      finalUrl: url,
      statusCode: 200,
      headersStatus: null,
      wall: null,
      signIn: 'used',
      redirects: [],
    });
    expect(saved.headers).toContainEqual({ name: 'content-type', value: 'text/html; charset=utf-8' });
    expect(saved.images[0]).toMatchObject({ width: 320, format: 'PNG', localPath: expect.any(String) });
    expect(site.secrets().filter((secret) => JSON.stringify(saved).includes(secret))).toEqual([]);
  }
  expect(site.requests.filter(({ path }) => path === '/callback')).toHaveLength(name === 'company' ? 1 : 0);
  expect(site.requestsTo('other.example').filter(({ headers }) => headers.cookie)).toEqual([]);
  expect(device.signIns.visits.getState().sites).toEqual([`${name}.example`]);
});

test('link checks, crawls and other sites’ pages go without the sign-in', async () => {
  (await signIn()).page.close();
  const page = await save(await extract(CLUB));
  (await signIn('http://news.example/minutes', pressButton)).page.close();
  site.requests.length = 0;
  site.routes['/bait'] = article('<img src="http://club.example/logout">');
  site.routes['/lure'] = { status: 302, headers: { location: 'http://club.example/logout' } };

  await checkLinks(device, page, page.links, { timeoutMs: 60_000, isOffline: async () => false });
  site.routes['/public'] = article();
  expect((await save(await extract('http://club.example/public', { anonymous: true }))).images[0].localPath).toBeNull();
  for (const url of ['other.example/bait', 'other.example/lure', 'news.example/bait'])
    await save(await extract(`http://${url}`));

  const asked = site.requestsTo('club.example');
  expect(asked.filter(({ path }) => path === '/logout').length).toBeGreaterThan(3);
  expect(asked.filter(({ headers }) => headers.cookie)).toEqual([]);
});

test('a cookie of the whole domain reaches its picture host, and one that is renewed at each request lasts', async () => {
  site.routes['/enter'] = () => ({ body: article(), headers: site.cookie('; Domain=club.example') });
  site.routes['/rolling'] = site.forMembers((session) => {
    site.sessions.delete(session);
    return {
      body: article().replace('/private', 'http://media.club.example/private'),
      headers: site.cookie('; Domain=club.example'),
    };
  });
  (await signIn('http://club.example/enter', () => {})).page.close();
  for (let visit = 0; visit < 2; visit++) {
    const saved = await save(await extract('http://club.example/rolling'));
    expect(saved).toMatchObject({ title: HEADLINE, images: [{ localPath: expect.any(String) }] });
  }
});

test('reads the document as the user left it, without what was typed, and leaves that in the page', async () => {
  site.routes['/form'] =
    article(`<p>Your code is <input class="control" oninput="this.setAttribute('value', this.value)"> today.</p>
    <input class="control" style="--row: 1" type="password" oninput="document.body.dataset.copy = this.value">
    <button class="control" style="--row: 2" onclick="this.outerHTML = '<p>The vote on the quinces was put off until the spring.</p>'">Read more</button>
    <textarea>An earlier draft</textarea>`);
  const user = await openLive(device, 'http://club.example/form?user=ann&password=pear+tree%21');
  await user.sees('document.images.length');
  await user.fill(CONTROLS[0], '737');
  await user.fill(CONTROLS[1], PASSWORD);
  await user.tap(CONTROLS[2]);
  await user.sees('!document.querySelector("button")');
  const { extraction } = await user.page.extract(OPTIONS);
  expect(extraction.articleText).toContain('The vote on the quinces');
  expect(extraction.html + extraction.articleText + extraction.pageText).not.toContain('737');
  expect(JSON.stringify(extraction)).not.toMatch(/Tr0ub4dor|earlier draft|pear.tree/);
  await user.sees('document.querySelector("[value=\'737\']") && document.querySelector("textarea").value');
});

test('a pop-up, another app and a dead address get a message, and dialogs, new tabs and Back work', async () => {
  site.routes['/tries'] = article(`<a class="control" href="/login" target="_blank">Tab</a>
    <a class="control" style="--row: 1" href="page-extractor-nothing:app">App</a>
    <a class="control" style="--row: 2" href="http://id.example/popup" target="named" onclick="return confirm('Sure?')">Window</a>`);
  const user = await openLive(device, 'http://club.example/tries');
  await user.sees('document.links.length');
  await user.tap(CONTROLS[1]);
  await until(() => user.state().notice?.kind === 'refused');
  await user.tap(CONTROLS[2]);
  await until(() => user.outputs.some(({ message }) => message === 'Sure?'));
  await user.send({ type: 'answer', text: '' });
  await until(() => user.state().notice?.kind === 'popup');
  expect(user.state().canGoBack).toBe(false);

  await user.sees('document.links.length');
  await user.tap(CONTROLS[0]);
  await user.sees('document.forms.length');
  await user.tap(CONTROLS[2]);
  await until(() => user.state().notice?.url === 'http://id.example/popup' && user.state().canGoBack);
  expect(site.requestsTo('id.example')).toEqual([]);
  user.page.goBack();
  await until(() => user.state().url === 'http://club.example/tries');
  expect(user.outputs.some(({ type }) => type === 'picture')).toBe(true);

  site.routes['/framed'] =
    '<iframe src="http://id.example/login" style="position: fixed; inset: 0; height: 300px; border: 0"></iframe>';
  user.page.open('http://club.example/framed');
  await eventually(() => user.tap(CONTROLS[2]).then(() => expect(user.state().notice?.kind).toBe('popup')));

  user.page.open('http://nowhere.example/');
  await expect(user.page.extract(OPTIONS)).rejects.toThrow('Could not find the server nowhere.example');
});

test('rows after a sign-in lapses are gathered by site, and one sign-in mends them', async () => {
  (await signIn()).page.close();
  const urls = [1, 2, 3, 4, 5].map((part) => `${CLUB}?part=${part}`);
  let [status, served] = ['idle', 0];
  const batch = createBatchRunner(device, {
    extract: (url, options) =>
      extractOnDevice(device, url, { ...OPTIONS, ...options }).finally(() => ++served === 1 && site.sessions.clear()),
    settings: () => ({ autoSave: true, downloadFiles: false }),
    onProgress: (progress) => ({ status } = progress),
  });
  async function run(addresses) {
    await enqueue(device, addresses);
    await batch.start();
    await until(() => status === 'idle');
    return listWalledSites(device);
  }

  const [club, news] = await run([...urls, 'http://news.example/minutes']);
  expect(club).toEqual({ site: 'club.example', obstacle: 'sign-in', urls: expect.arrayContaining(urls.slice(2)) });
  expect(club.urls.length).toBeLessThan(5);
  (await signIn(club.urls[0])).page.close();
  expect(await run(club.urls)).toEqual([news]);
  const saved = (await listJobs(device)).filter(({ result }) => result.saved);
  expect(saved.map(({ result }) => result.title)).toEqual([1, 2, 3, 4, 5].map((part) => `${HEADLINE} ${part}`));
});

test('a sign-in ends with the app unless it stays, and signing out ends it at once', async () => {
  const urls = [CLUB, 'http://app.example/minutes'];
  const walls = () => Promise.all(urls.map(async (url) => (await extract(url)).wall));
  /** The sites are named again, so that only an empty store can explain the walls. */
  async function expectSignedOut() {
    expect(device.signIns.visits.getState().sites).toEqual([]);
    expect(filesUnder(folder)).not.toContain('sign-ins.json');
    for (const url of urls) await device.signIns.add(url);
    expect(await walls()).toEqual(['sign-in', 'sign-in']);
  }

  for (const url of urls) (await signIn(url)).page.close();
  await startApp();
  await expectSignedOut();

  for (const url of urls) (await signIn(url)).page.close();
  await device.signIns.setStays(true);
  await startApp(true);
  expect(await walls()).toEqual([null, null]);
  const unsaved = await extract(CLUB);
  await startWork(device, unsaved.id);
  await device.signIns.signOut();
  site.requests.length = 0;
  await save(unsaved);
  expect(site.requests.filter(({ headers }) => headers.cookie)).toEqual([]);
  await expectSignedOut();
});
