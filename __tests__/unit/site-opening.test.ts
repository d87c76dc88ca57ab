import { createDesktopBrowser } from '~/desktop/services/browser';
import { isAboutList, NotAPage } from '~/lib/extraction/refusals';
import { fetchListedPages } from '~/lib/import/fetch-pages';
import { openSite } from '~/lib/site/open-site';
import { sitemapOf, startTangledSite } from '../factories/tangled-site';
import { loopbackOnly } from '../support/network';

const browser = { ...createDesktopBrowser(loopbackOnly()), userAgent: async () => 'Test' };
let site;
beforeEach(async () => (site = await startTangledSite()));
afterEach(() => site.close());

const open = (path) => openSite(browser, site.at(path), { maxPages: 10, timeoutSec: 30 });
const redirect = (location) => ({ status: 301, headers: { location } });

test.each([
  ['/docs/intro.html', null, '/docs/'],
  ['/docs/', null, '/docs/'],
  ['/docs', '/docs/', '/docs/'],
  ['/docs', '/docs/v2/intro/', '/docs/'],
  ['/docs/', '/docs', '/docs/'],
  ['/', '/en/start/', '/'],
  ['/latest/', '/v3/intro.html', '/v3/'],
])('%s, leading to %s, is the site %s', async (typed, target, root) => {
  if (target) site.routes[typed] = redirect(target);
  expect((await open(typed)).site).toMatchObject({ root: site.at(root), start: site.at(target ?? typed) });
});

test('a site that has moved is crawled by its new host’s rules', async () => {
  site.routes['/old'] = redirect(site.elsewhere('/guide/'));
  expect((await open('/old')).site).toMatchObject({
    root: site.elsewhere('/guide/'),
    robots: { url: site.elsewhere('/robots.txt') },
  });
});

test('sitemaps are found through robots.txt, an index and gzip, or in the usual places', async () => {
  expect((await open('/guide/')).seeds).toEqual(['/guide/', '/guide/listed', '/guide/private/plans'].map(site.at));
  site.routes['/map.xml.gz'] = { status: 500 };
  site.routes['/guide/sitemap.xml'] = sitemapOf([`\n  ${site.at('/guide/a?b=1&amp;c=2')}\n`]);
  expect(await open('/guide/')).toMatchObject({
    seeds: ['/guide/', '/guide/a?b=1&c=2'].map(site.at),
    warnings: [expect.stringMatching(/map.xml.gz was not read.*500/)],
  });
  expect((await open('/guide/sitemap.xml')).seeds).toEqual(['/guide/', '/guide/a?b=1&c=2'].map(site.at));
});

test.each([
  [{ body: '\ufeffUser-agent: *\r\nDisallow: /gui*/$' }, 'does not allow crawling'],
  [{ body: 'User-agent: pageextractor\nDisallow: /' }, 'does not allow crawling'],
  [{ status: 500 }, 'its rules are unknown'],
  [{ status: 429, headers: { 'retry-after': '3600' } }, 'its rules are unknown'],
])('with the robots.txt %j, nothing else is asked for', async (reply, message) => {
  site.routes['/robots.txt'] = reply;
  await expect(open('/guide/')).rejects.toThrow(message);
  expect(site.requests.map(({ path }) => path)).toEqual(['/robots.txt']);
});

test('the pages of a sitemap index or a feed are read from its address', async () => {
  const types = [
    'application/xml',
    'text/xml',
    'application/rss+xml',
    'application/gzip',
    'image/svg+xml',
    'application/pdf',
  ];
  expect(types.filter((type) => isAboutList(new NotAPage(type).message))).toEqual(types.slice(0, 4));
  expect((await fetchListedPages(browser, site.at('/maps.xml'))).pages).toHaveLength(3);
  site.routes['/feed'] = '<feed><entry><title>Frost</title><link href="frost"/></entry></feed>';
  expect(await fetchListedPages(browser, site.at('/feed'))).toMatchObject({
    format: 'feed',
    pages: [{ url: site.at('/frost'), title: 'Frost' }],
  });
  await expect(fetchListedPages(browser, site.at('/guide/'))).rejects.toThrow('not a sitemap or a feed');
});
