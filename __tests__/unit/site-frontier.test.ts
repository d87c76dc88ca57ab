import fc from 'fast-check';
import { atOnce } from '~/lib/async/steps';
import { crawlKey, inSite } from '~/lib/site/addresses';
import { describeLimit } from '~/lib/site/describe';
import { siteFormSchema } from '~/lib/site/form';
import { createFrontier } from '~/lib/site/frontier';
import { isSignOutAddress, isSignOutLabel } from '~/lib/site/sign-out';

const ROOT = 'https://orchard.test/guide/';
const SITE = { root: ROOT, start: ROOT, robots: { url: 'https://orchard.test/robots.txt', text: '' } };
const upTo = (count) => Array.from({ length: count }, (_, index) => index);

/** Crawls `pageAt(path)`, two at a time. Every `restartEvery` pages it goes on from what it has stored. */
function crawl(pageAt, maxPages, restartEvery = Infinity) {
  const stored = new Map();
  const [paths, running] = [[], []];
  let frontier = createFrontier(SITE, maxPages);
  atOnce(frontier.seed([ROOT]));
  for (let step = 1; ; step++) {
    for (let url; running.length < 2 && (url = frontier.take());) running.push(url);
    const url = running.shift();
    if (!url) return { paths, counts: frontier.counts() };
    const { links = [], text = '', movesTo = url, html = '', rel } = pageAt(url.slice(ROOT.length));
    const finalUrl = new URL(movesTo, ROOT).href;
    const listed = links.map((href) => ({ href: new URL(href, ROOT).href, internal: true, texts: [], rel }));
    const survey = atOnce(frontier.survey({ finalUrl, links: listed, articleText: text, html, images: [] }));
    if (atOnce(frontier.complete(url, survey))) paths.push(finalUrl.slice(ROOT.length));
    for (const entry of frontier.drainChanges()) stored.set(entry.key, JSON.parse(JSON.stringify(entry)));
    if (step % restartEvery) continue;
    frontier = createFrontier(SITE, maxPages);
    stored.forEach((entry) => frontier.restore(entry));
  }
}

test('whatever its links, redirects and restarts, each page that can be reached is taken once, up to the limit', () => {
  const link = fc.tuple(fc.nat(11), fc.constantFrom('/', '/index.html', '/#top', '/?utm_source=x', '-old'));
  const graph = fc.array(fc.array(link, { maxLength: 4 }), { minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(graph, fc.integer({ min: 1, max: 15 }), fc.integer({ min: 1, max: 5 }), (pages, limit, every) => {
      const pageAt = (path) => {
        const number = /\d+/.exec(path)?.[0];
        return number
          ? { movesTo: `p${number}/`, links: pages[number].map(([to, form]) => `p${to}${form}`) }
          : { links: ['p0/'] };
      };
      const reached = new Set([0]);
      for (const page of reached) for (const [to] of pages[page]) reached.add(to);
      const { paths, counts } = crawl(pageAt, limit, every);
      expect([paths.length, new Set(paths).size, counts.done]).toEqual(
        Array(3).fill(Math.min(limit, reached.size + 1)),
      );
      if (limit <= reached.size) expect(describeLimit(counts)).toMatch(/^Reached the limit/);
    }),
  );
});

const FACETS = ['red', 'blue', 'large', 'small', 'new', 'used', 'local', 'boxed'];
const numberIn = (path) => Number(/\d+$/.exec(path)?.[0] ?? 0);
const monthAt = (count) => `${2000 + Math.floor(count / 12)}/${(count % 12) + 1}`;
const TRAPS = {
  'a calendar by path': (path) => {
    const [year = 2020, month = 1] = path.match(/\d+/g) ?? [];
    const now = (year - 2000) * 12 + (month - 1);
    return [monthAt(now + 1), ...upTo(28).map((day) => `${monthAt(now)}/${day + 1}`)].map((date) => `trap/${date}`);
  },
  'a calendar by query': (path) => [`trap?month=${numberIn(path) + 1}`],
  'an unnamed counter': (path) => [`trap?n=${numberIn(path) + 1}`],
  'a counter by path': (path) => [`trap/${numberIn(path) + 1}`],
  'filters by query': (path) => FACETS.map((facet) => `${path}${path.includes('?') ? '&' : '?'}${facet}=1`),
  'filters by path': (path) => FACETS.map((facet) => `${path}/${facet}`),
  'a relative link': (path) => [`${path}/more`],
};

describe.each(Object.entries(TRAPS))('%s', (_name, trapLinks) => {
  test.each([
    ['a chain', (number) => `chapter-${number}`, (number) => [number + 1]],
    ['a wiki', (number) => `wiki.php?id=topic${number}`, (number) => [2 * number + 1, 2 * number + 2]],
    ['a blog', (number) => `2021/05/post-${number}`, (number) => [number + 1]],
  ])('does not crowd out %s', (_kind, pathOf, next) => {
    const pageAt = (path) => {
      if (path.startsWith('trap')) return { links: trapLinks(path), text: `Nothing found for ${path}` };
      const number = numberIn(path);
      return {
        links: path
          ? next(number)
              .filter((to) => to < 200)
              .map(pathOf)
          : ['trap', pathOf(0)],
        text: `About variety${number}`,
      };
    };
    expect(crawl(pageAt, 260).paths.filter((path) => !path.startsWith('trap'))).toHaveLength(201);
  });
});

test('a page number is not taken for a year', () => {
  expect(crawl((path) => ({ links: [`page-${numberIn(path) + 1}`] }), 2100).paths).toHaveLength(2100);
});

test('an empty calendar is given up, and a dated series with something to say is not', () => {
  const withText = (textOf) => (path) => ({
    links: path ? TRAPS['a calendar by path'](path) : ['trap'],
    text: textOf(path),
  });
  const empty = crawl(
    withText((path) => `No events on Monday, ${path}`),
    1000,
  );
  expect([empty.paths.length < 60, empty.counts.waiting, empty.counts.skipped.repeats > 0]).toEqual([true, 0, true]);
  expect(
    crawl(
      withText((path) => `Strip${path.replaceAll('/', 'x')}`),
      500,
    ).paths,
  ).toHaveLength(500);
});

test.each([
  ['places in a route', { links: ['#/?id=frost', '#/pears?id=ripe'], html: '<h2 id="frost">' }, ['#/pears']],
  ['routes with a query', { links: ['#/?id=frost', '#/pears?id=7'] }, ['#/?id=frost', '#/pears?id=7']],
  ['one text under three spellings', { links: ['pears', 'pears/', 'pears.html'] }, ['pears']],
  ['a wiki’s tools', { links: ['?id=a', '?id=a&do=edit', 'plums'], rel: 'nofollow' }, ['?id=a', 'plums']],
])('the pages among %s', (_name, page, expected) => {
  expect(
    crawl(() => page, 100)
      .paths.slice(1)
      .sort(),
  ).toEqual(expected);
});

test.each([
  'https://orchard.test/guide/(a)~/index.html#top',
  'http://www.orchard.test/guide/%28a%29%7e/?utm_source=x',
  'https://orchard.test/guide/(a)~/;jsessionid=12AB?PHPSESSID=77',
])('%s is a page that is known already', (address) => {
  expect(crawlKey(inSite(SITE, address))).toBe(crawlKey(`${ROOT}(a)~/`));
});

test.each([
  'https://orchard.test/guidebook',
  'https://orchard.test:8443/guide/',
  'https://a.orchard.test/guide/',
  'ftp://orchard.test/guide/',
  `${ROOT}%2e%2e/blog`,
])('%s is outside the site', (address) => expect(inSite(SITE, address)).toBeNull());

test('links that sign out are told from pages about it', () => {
  const signingOut = [
    'logout',
    'users/sign_out',
    'Account/LogOff',
    'wp-login.php?action=logout&n=1',
    'index.php?title=Special:UserLogout',
    'doku.php?do=logout',
    'logout.php',
    'd%C3%A9connexion',
    'session/destroy',
    '#/signout',
    'index.php?title=Special%3AUserLogout',
  ];
  const others = ['how-to-log-out', 'catalogout', 'api#logout', 'logo', 'signoff-process'];
  expect([...signingOut, ...others].filter((path) => isSignOutAddress(ROOT + path))).toEqual(signingOut);
  const labels = ['Sign out', 'Log-off', '⏻ Logout (ann)', 'Sign out of your account', 'Abmelden', 'ログアウト'];
  expect([...labels, 'How to log out', 'Logout hooks'].filter(isSignOutLabel)).toEqual(labels);
});

test('the form takes a limit as people type it, and names each fault', () => {
  const parse = (form) => siteFormSchema.safeParse({ address: 'a.org', tags: 'a, b', ...form });
  for (const maxPages of ['3000', ' 3,000 ', '3.000', '3 000', '３０００']) {
    expect(parse({ maxPages }).data).toMatchObject({ maxPages: 3000, tags: ['a', 'b'] });
  }
  for (const maxPages of ['', '0', '2.5', '-1', '100001', 'all']) {
    expect(parse({ maxPages, address: 'no', tags: 'x'.repeat(41) }).error.issues.map(({ path }) => path[0])).toEqual([
      'address',
      'maxPages',
      'tags',
    ]);
  }
});
