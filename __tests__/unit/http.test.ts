import fc from 'fast-check';
import { TimedOut, withScope } from '~/lib/async/scope';
import { httpFallback } from '~/lib/extraction/http-fallback';
import { adaptFetch } from '~/lib/http/adapt-fetch';
import { readBody } from '~/lib/http/body';
import { cookieHeader, pageCookies, receiveCookies, splitJoinedCookies } from '~/lib/http/cookies';
import { networkError } from '~/lib/http/failure';
import { referrerFor, referrerPolicyOf } from '~/lib/http/referrer';
import { accessForFile, request } from '~/lib/http/request';
import { maskCookies, maskSplitCookies } from '~/lib/text/cookie-mask';
import { cannedFetch } from '../support/canned-page';
import { startSite } from '../support/site';

const PAGE = new URL('https://journal.example/notes/today?x=1#top');
const setCookies = (...values) => values.map((value) => ({ name: 'set-cookie', value }));
const get = (url, access, send = adaptFetch(fetch)) =>
  withScope(30_000, undefined, async (scope) =>
    readBody(
      await request(send, url, {
        scope,
        access: { userAgent: 'Test', referrerPolicy: referrerPolicyOf(), cookies: [], ...access },
      }),
    ),
  );

describe('cookies', () => {
  test('go only to their host and path, and secure ones only over https', () => {
    const jar = receiveCookies([], PAGE, setCookies('a=1; Path=/', 'b=2', 'c=3; Path=/; Secure', 'd=4; Max-Age=0'));
    const sent = ['https://journal.example/notes/x', 'http://journal.example/notesy', 'https://cdn.journal.example/'];
    expect(sent.map((url) => cookieHeader(jar, new URL(url)))).toEqual(['a=1; b=2; c=3', 'a=1', '']);
  });

  test('with a Domain reach its hosts, if it is the sender’s own, but a page’s files only on its host', () => {
    const from = new URL('https://login.journal.example/');
    const domains = ['.Journal.example', 'example', 'other.example', 'nal.example'];
    const jar = receiveCookies([], from, setCookies(...domains.map((domain, n) => `c${n}=1; Domain=${domain}`)));
    const sent = (cookies) =>
      ['www.journal.example', 'journal.example', 'other.example', 'myjournal.example'].map((host) =>
        cookieHeader(cookies, new URL(`https://${host}`)),
      );
    expect(sent(jar)).toEqual(['c0=1', 'c0=1', '', '']);
    expect(sent(pageCookies(jar, PAGE, ''))).toEqual(['', 'c0=1', '', '']);
  });

  test('keep no part of a value with commas, and keep their attributes, whether the engine joins or not', () => {
    const values = fc.array(fc.constantFrom('secret', ',', ', ', '=', '"', ':'), { maxLength: 12 });
    fc.assert(
      fc.property(values, (parts) => {
        const cookie = `id=${parts.join('')}; Secure`;
        expect(maskCookies(setCookies(cookie))).toEqual(setCookies('id=•••; Secure'));
        const joined = maskCookies(splitJoinedCookies(setCookies(`${cookie}, theme=secret`)));
        expect(joined.map(({ value }) => value).join('|')).toMatch(/^id=•••(\|•••)*; Secure\|theme=•••$/);
      }),
    );
  });

  test('that 1.0.0 split inside a value lose that part, and others keep their names', () => {
    expect(maskSplitCookies(setCookies('id=•••', 'secret=•••; Secure', 'theme=•••'))).toEqual(
      setCookies('id=•••', '•••; Secure', 'theme=•••'),
    );
  });

  test('of a page are its own host’s, as its scripts last saw them', () => {
    const jar = receiveCookies(
      receiveCookies([], new URL('https://login.example/'), setCookies('x=9')),
      PAGE,
      setCookies('a=old', 'h=1; HttpOnly'),
    );
    expect(pageCookies(jar, PAGE, 'a=new; s=2').map(({ name, value }) => name + value)).toEqual(['h1', 'anew', 's2']);
  });

  test('are all masked, also where the engine has joined them', () => {
    fc.assert(
      fc.property(fc.array(fc.stringMatching(/^secret[\w=.%-]{0,20}$/), { minLength: 1 }), (values) => {
        const joined = values
          .map((value, index) => `c${index}=${value}; Expires=Wed, 01 Jan 2070 00:00:00 GMT`)
          .join(', ');
        const masked = maskCookies(splitJoinedCookies(setCookies(joined)));
        expect(masked.map(({ value }) => value.split(';')[0])).toEqual(values.map((_, index) => `c${index}=•••`));
      }),
    );
  });
});

test.each([
  [null, 'https://journal.example/a.png', 'https://journal.example/notes/today?x=1'],
  [null, 'https://cdn.example/a.png', 'https://journal.example/'],
  [null, 'http://cdn.example/a.png', ''],
  ['origin, unknown, NO-REFERRER', 'https://journal.example/a.png', ''],
  ['unsafe-url', 'http://cdn.example/a.png', 'https://journal.example/notes/today?x=1'],
])('under policy %s the Referer for %s is %j', (policy, target, referrer) => {
  expect(referrerFor(PAGE, new URL(target), referrerPolicyOf(policy))).toBe(referrer);
});

test.each([
  [null, 'never', null, 'no-referrer'],
  ['no-referrer', 'Always', null, 'unsafe-url'],
  ['same-origin, always', null, null, 'same-origin'],
  [null, 'never,misspelt', '', 'no-referrer'],
  ['unsafe-url', 'origin', 'no-referrer', 'no-referrer'],
])('header %j, tags %j and attribute %j give the policy %s', (header, tags, referrerPolicy, policy) => {
  const access = { referrerPolicy: referrerPolicyOf(header, tags) };
  expect(accessForFile(access, { referrerPolicy }).referrerPolicy).toBe(policy);
});

test.each([
  ['EAI_AGAIN getaddrinfo EAI_AGAIN ssl.example', 'dns-unavailable'],
  ['java.net.UnknownHostException: Unable to resolve host "ssl.example"', 'dns'],
  ['java.net.ConnectException: Failed to connect to ssl.example/203.0.113.1:443', 'refused'],
  ['javax.net.ssl.SSLHandshakeException: Trust anchor for certification path not found.', 'tls'],
  ['Could not connect to the server.', 'refused'],
  ['The Internet connection appears to be offline.', 'offline'],
  ['Zeitüberschreitung bei der Anforderung. (-1001)', 'timeout'],
  ['net::ERR_CONNECTION_RESET (-6)', 'cut'],
  ['something new', 'other'],
])('%s is a failure of kind %s', (wording, kind) =>
  expect(networkError(new Error(wording), new URL('https://ssl.example/')).kind).toBe(kind),
);

test('http:// is offered only where the user typed no scheme, and that very server could not be connected to', () => {
  const failure = (wording, at = 'https://old.example/') => networkError(new Error(wording), new URL(at));
  const failures = [failure('ECONNREFUSED'), failure('ERR_SSL_PROTOCOL_ERROR'), new TimedOut(1)];
  expect(failures.map((error) => httpFallback(' old.example/a', error))).toEqual(Array(3).fill('http://old.example/a'));
  expect(httpFallback('"HTTPS://old.example/a"', failures[0])).toBeNull();
  expect(httpFallback('old.example', failure('ENOTFOUND'))).toBeNull();
  expect(httpFallback('old.example', failure('ECONNREFUSED', 'https://next.example/'))).toBeNull();
});

describe('a request', () => {
  let site;
  beforeEach(async () => (site = await startSite()));
  afterEach(() => site.close());

  test('chooses cookies and Referer again at each redirect', async () => {
    site.routes['/hop'] = { status: 302, headers: { location: site.elsewhere('/end') } };
    await get(site.at('/hop'), {
      pageUrl: site.at('/page'),
      cookies: pageCookies([], new URL(site.at('/')), 'visit=1'),
    });
    expect(site.requests.map(({ headers }) => [headers.cookie, headers.referer])).toEqual([
      ['visit=1', site.at('/page')],
      [undefined, site.at('/')],
    ]);
  });

  test('obeys a redirect’s Referrer-Policy, and never tells a later hop more', async () => {
    site.routes['/a'] = { status: 302, headers: { location: '/b', 'referrer-policy': 'no-referrer' } };
    site.routes['/b'] = { status: 302, headers: { location: '/c', 'referrer-policy': 'unsafe-url' } };
    await get(site.at('/a'), { pageUrl: site.at('/page') });
    expect(site.requests.map(({ headers }) => headers.referer)).toEqual([site.at('/page'), undefined, undefined]);
  });

  test.each([
    [['ok', 'ok'], '/ok'],
    [['/ok', '/other'], '/ok'],
    [['/Smith, John'], '/Smith,%20John'],
  ])('follows the Location headers %j to %s', async (location, path) => {
    site.routes['/hop'] = { status: 302, headers: { location } };
    await get(site.at('/hop'), { pageUrl: site.at('/') });
    expect(site.requests[1].path).toBe(path);
  });

  test('gives header values in UTF-8 or Latin-1 as text, and a cookie with commas whole', async () => {
    const headers = {
      'x-a': Buffer.from('café 港 100%').toString('latin1'),
      'x-b': 'café',
      'set-cookie': 'a=1, b=2; Secure',
    };
    site.routes['/'] = { headers };
    const response = await adaptFetch(fetch)(
      { url: site.at('/'), method: 'HEAD', headers: {} },
      new AbortController().signal,
    );
    expect(response.headers.map(({ value }) => value)).toEqual(
      expect.arrayContaining(['café 港 100%', 'café', 'a=1, b=2; Secure']),
    );
  });

  test('for a public page is not redirected to a private address or a file', async () => {
    for (const [location, reason] of [
      [site.at('/'), /private address/],
      ['file:///a', /Only http/],
    ]) {
      const send = jest.fn(cannedFetch(() => ({ status: 302, headers: { location } })));
      await expect(get(PAGE.href, { pageUrl: PAGE.href }, send)).rejects.toThrow(reason);
      expect(send).toHaveBeenCalledTimes(1);
    }
  });

  test('follows a Location that is bare UTF-8', async () => {
    site.routes['/hop'] = { status: 302, headers: { location: Buffer.from('/café/港').toString('latin1') } };
    await get(site.at('/hop'), { pageUrl: site.at('/') });
    expect(decodeURI(site.requests[1].path)).toBe('/café/港');
  });

  test('rejects a short body that the engine passes off as whole', async () => {
    const send = cannedFetch(() => ({ status: 200, headers: { 'content-length': '99' } }));
    await expect(get(PAGE.href, { pageUrl: PAGE.href }, send)).rejects.toThrow(/was cut/);
  });

  test('rejects a body that is cut short', async () => {
    site.routes['/cut'] = (_, response) =>
      void response.writeHead(200, { 'content-length': 99 }).write('half', () => response.destroy());
    await expect(get(site.at('/cut'), { pageUrl: site.at('/') })).rejects.toThrow(/was cut/);
  });
});
