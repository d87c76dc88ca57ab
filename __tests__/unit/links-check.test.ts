import { setTimeout as sleep } from 'node:timers/promises';
import { Cancelled } from '~/lib/async/scope';
import { checkLinks, checkLinksOfPages } from '~/lib/links/check-links';
import { pauseAskedBy } from '~/lib/links/polite-fetch';
import { summariseCheck } from '~/lib/links/summaries';
import { readExtraction } from '~/lib/storage/extractions';
import { openDevice, storeExtraction } from '../support/device';
import { closedAddress, startSite } from '../support/site';
import { PATIENCE_MS, until } from '../support/until';

let site;
beforeEach(async () => (site = await startSite()));
afterEach(() => site.close());

const redirect = (location, headers = {}) => ({ status: 302, headers: { location, ...headers } });
const numbered = (count, prefix) => Array.from({ length: count }, (_, index) => `${prefix}${index}`);
const asked = () => site.requests.map(({ method, path }) => `${method} ${path}`);
const never = () => undefined;

async function prepare(addresses, { finalUrl = site.at('/'), html = '', adapt = undefined } = {}) {
  const device = openDevice({ adapt });
  const links = addresses.map((link) => (typeof link === 'string' ? { href: site.at(link) } : link));
  const page = await storeExtraction(device, { finalUrl, html, links });
  return {
    device,
    page,
    run: (options = {}) =>
      checkLinks(device, page, page.links, { timeoutMs: PATIENCE_MS, isOffline: async () => false, ...options }),
    stored: async () => (await readExtraction(device, page.id)).links.map(({ checkResult }) => checkResult),
  };
}

async function check(addresses, options = {}) {
  const { run, stored } = await prepare(addresses, options);
  await run(options);
  return stored();
}

test('stores the status and final address of each web link, and asks once for each page', async () => {
  Object.assign(site.routes, { '/a': 'A', '/old': redirect('/new'), '/new': 'New' });
  const others = [
    { href: 'mailto:a@b.example', type: 'mailto' },
    { href: site.at('/#top'), type: 'fragment' },
  ];
  const { run, stored } = await prepare(['/a#one', '/a#two', '/old', '/gone', ...others]);
  const onProgress = jest.fn();
  expect(await run({ onProgress })).toEqual({ ok: 4, broken: 1, unchecked: 0 });
  expect(await stored()).toMatchObject([
    { outcome: 'ok', status: 200, finalUrl: site.at('/a'), checkedAt: expect.any(String) },
    { outcome: 'ok' },
    { outcome: 'ok', status: 200, finalUrl: site.at('/new') },
    { outcome: 'broken', status: 404 },
    null,
    { outcome: 'ok', status: null },
  ]);
  expect(onProgress).toHaveBeenLastCalledWith(5);
  expect(asked().sort()).toEqual(['GET /a', 'GET /gone', 'GET /new', 'GET /old']);
});

test('tells broken links from those that could not be checked', async () => {
  const outcomes = { 204: 'ok', 401: 'unchecked', 403: 'unchecked', 410: 'broken', 503: 'broken', 999: 'unchecked' };
  for (const status of Object.keys(outcomes)) site.routes[`/${status}`] = { status: Number(status) };
  const results = await check(Object.keys(outcomes));
  expect(Object.fromEntries(results.map(({ status, outcome }) => [status, outcome]))).toEqual(outcomes);
});

test('a missing server and a loop are broken, also one that sets cookies', async () => {
  Object.assign(site.routes, { '/loop': redirect('/loop'), '/wall': redirect('/wall', { 'set-cookie': 'seen=1' }) });
  expect(await check([await closedAddress(), 'http://nowhere.invalid/', '/loop', '/wall'])).toMatchObject([
    { outcome: 'broken', status: null, reason: expect.stringContaining('refused') },
    { outcome: 'broken', reason: expect.stringContaining('Could not find') },
    { outcome: 'broken', reason: expect.stringContaining('loop') },
    { outcome: 'broken' },
  ]);
});

test('a server that never answers could not be checked', async () => {
  site.routes['/slow'] = never;
  expect(await check(['/slow'], { timeoutMs: 50 })).toMatchObject([{ outcome: 'unchecked', status: null }]);
});

test('GET decides, and its body is not read', async () => {
  let transferEnded;
  site.routes['/film'] = (_, response) => {
    transferEnded = new Promise((resolve) => response.on('close', resolve));
    response.write('A body without end');
  };
  expect(await check(['/film'])).toMatchObject([{ outcome: 'ok', status: 200 }]);
  await transferEnded;
  expect(asked()).toEqual(['GET /film']);
});

test('sends no Referer or password, and only the cookies that a link’s own redirects set', async () => {
  Object.assign(site.routes, { '/in': redirect('/on', { 'set-cookie': 'id=2' }), '/on': 'On' });
  const { device, page, run, stored } = await prepare(['/in', site.at('/desk').replace('//', '//me:secret@')]);
  device.live.set(page.id, { cookies: [{ name: 'id', value: '1', host: 'localhost', path: '/', secure: false }] });
  await run();
  await run();
  const sent = [undefined, 'id=2', undefined, 'id=2'].map((cookie) => [cookie, undefined, page.userAgent]);
  expect(site.requests.map(({ headers }) => [headers.cookie, headers.referer, headers['user-agent']])).toEqual(sent);
  expect((await stored())[1]).toMatchObject({ outcome: 'unchecked', reason: expect.stringContaining('password') });
});

test('looks for a fragment among the ids of the page, without a request', async () => {
  const html = `<h2 title="a > b" id="梨">Pears</h2><a name="old"></a><p id="q&amp;a" data-id="data"></p><input name="field">
    <h2 id="user-content-use"></h2><code>&lt;p id="code"&gt;</code><!-- <p id="comment"> --><script>'<p id="script">'</script>`;
  const outcomes = {
    ok: ['%E6%A2%A8', 'old', 'q&a', 'use', '', 'Top', ':~:text=Pears', 'old:~:text=a'],
    broken: ['OLD', 'data', 'field', 'code', 'comment', 'script', '100%'],
    unchecked: ['/inbox', '!inbox', 'page=2'],
  };
  for (const [outcome, names] of Object.entries(outcomes)) {
    const links = names.map((name) => ({ href: site.at(`/#${name}`), type: 'fragment' }));
    expect(await check(links, { html })).toMatchObject(names.map(() => ({ outcome })));
  }
  expect(site.requests).toEqual([]);
});

test('the summary calls a check clean only if every link was checked', () => {
  expect(summariseCheck({ ok: 1, broken: 0, unchecked: 9 }).title).toBe('9 links could not be checked');
  expect(summariseCheck({ ok: 9, broken: 0, unchecked: 0 }).title).toBe('No broken links found');
});

test('makes at most two requests at a time to a host, also when redirects lead there', async () => {
  let [open, most] = [0, 0];
  site.routes['/away'] = redirect(site.at('/page'));
  site.routes['/page'] = async () => {
    most = Math.max(most, ++open);
    await until(() => most > 1);
    // Time for a third to show itself. No pass depends on it.
    await sleep(40);
    open--;
    return 'Page';
  };
  const results = await check([...numbered(6, '/page?'), ...numbered(6, site.elsewhere('/away?'))]);
  expect(results.map(({ outcome }) => outcome)).toEqual(Array(12).fill('ok'));
  expect(most).toBe(2);
});

test("a public page's links are not followed to a private address", async () => {
  // The public host is played by the loopback site.
  const adapt = ({ fetch }) => ({
    fetch: (request, signal) =>
      fetch({ ...request, url: request.url.replace('https://journal.example/', site.at('/')) }, signal),
  });
  site.routes['/out'] = redirect(site.at('/private'));
  const results = await check(['/private', site.elsewhere('/private'), 'https://journal.example/out'], {
    finalUrl: 'https://journal.example/',
    adapt,
  });
  expect(results).toMatchObject(Array(3).fill({ outcome: 'unchecked', reason: expect.stringContaining('private') }));
  expect(asked()).toEqual(['GET /out']);
});

describe('Retry-After', () => {
  const busy = (after, status = 429) => ({ status, headers: { 'retry-after': after } });

  test('is waited for, and the link is asked for again', async () => {
    const times = [];
    site.routes['/a'] = () => (times.push(Date.now()) === 1 ? busy('1') : 'A');
    expect(await check(['/a'])).toMatchObject([{ outcome: 'ok' }]);
    expect(times[1] - times[0]).toBeGreaterThanOrEqual(1000);
  });

  test('with 503 concerns only its own link, which is asked for again if the wait is short', async () => {
    let tries = 0;
    const once = () => (tries++ ? 'Back' : busy('0', 503));
    Object.assign(site.routes, { '/once': once, '/hour': busy('3600', 503), '/minute': busy('59', 503) });
    const results = await check(['/once', '/minute', ...numbered(10, '/hour?'), '/gone']);
    expect(results.map(({ status }) => status)).toEqual([200, ...Array(11).fill(503), 404]);
  });

  test('of an hour with 429 ends the requests to that host alone', async () => {
    Object.assign(site.routes, { '/busy': busy('3600'), '/fine': 'Fine' });
    const results = await check([...numbered(10, '/busy?'), site.elsewhere('/fine')]);
    expect(results.map(({ outcome }) => outcome)).toEqual([...Array(10).fill('unchecked'), 'ok']);
    expect(site.requests.length).toBeLessThanOrEqual(3);
  });

  test('that never ends makes the check give the host up', async () => {
    site.routes['/busy'] = busy('0');
    const results = await check(numbered(50, '/busy?'));
    expect(results.map(({ outcome }) => outcome)).toEqual(Array(50).fill('unchecked'));
    expect(site.requests.length).toBeLessThan(10);
  });

  test("as a date is read on the server's clock", () => {
    const headers = [
      { name: 'date', value: 'Mon, 01 Jan 2001 10:00:00 GMT' },
      { name: 'retry-after', value: 'Mon, 01 Jan 2001 10:00:07 GMT' },
    ];
    expect(pauseAskedBy({ status: 503, headers })).toBe(7000);
    expect(pauseAskedBy({ status: 200, headers })).toBeNull();
    expect(pauseAskedBy({ status: 429, headers: [{ name: 'retry-after', value: 'soon' }] })).toBe(2000);
  });
});

describe('a check that stops', () => {
  test('by Cancel keeps its results so far, and asks for no more', async () => {
    const controller = new AbortController();
    Object.assign(site.routes, { '/a': 'A', '/slow': never });
    const { run, stored } = await prepare(['/a', ...numbered(9, '/slow?')]);
    await expect(run({ signal: controller.signal, onProgress: () => controller.abort() })).rejects.toThrow(Cancelled);
    expect(await stored()).toMatchObject([{ outcome: 'ok' }, ...Array(9).fill(null)]);
    expect(site.requests.length).toBeLessThanOrEqual(3);
  });

  test('because the device is offline calls nothing broken', async () => {
    const { run, stored } = await prepare(['http://nowhere.invalid/']);
    await expect(run({ isOffline: async () => true })).rejects.toThrow('offline');
    expect(await stored()).toEqual([null]);
  });

  test('because its page was deleted ends quietly', async () => {
    Object.assign(site.routes, { '/a': 'A', '/slow': never });
    const { device, run } = await prepare(['/a', '/slow']);
    await device.db.transaction((sql) => sql.query('DELETE FROM extractions'));
    await expect(run()).rejects.toThrow(Cancelled);
  });
});

test('many pages ask once for each address, and a second run asks for nothing', async () => {
  site.routes['/a'] = 'A';
  const { device, page, stored } = await prepare(['/a', '/gone']);
  const other = await storeExtraction(device, { finalUrl: site.at('/b'), links: [{ href: site.at('/gone#top') }] });
  const ids = [other.id, 'deleted', page.id];
  for (let run = 0; run < 2; run++)
    await checkLinksOfPages(device, ids, { timeoutMs: PATIENCE_MS, isOffline: async () => false });
  expect(asked()).toEqual(['GET /gone', 'GET /a']);
  expect(await stored()).toMatchObject([{ outcome: 'ok' }, { outcome: 'broken', status: 404 }]);
});
