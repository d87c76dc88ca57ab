// A small site with each of the things that trip a crawler.
import { gzipSync } from 'node:zlib';
import { startSite } from '../support/site';
import { articlePage, paragraphs } from './page';

export const linksTo = (...hrefs) =>
  `<p>Read on in ${hrefs.map((href) => `<a href="${href}">this chapter</a>`).join(' and ')}.</p>`;

export const sitemapOf = (addresses, root = 'urlset', entry = 'url') => ({
  type: 'application/xml',
  body: `<?xml version="1.0"?><${root}>${addresses.map((address) => `<${entry}><loc>${address}</loc></${entry}>`).join('')}</${root}>`,
});

export const TANGLED_TITLES = ['Allowed', 'Grafting', 'Guide', 'Listed', 'Pruning', 'Scripted'];
export const FORBIDDEN = /^\/(blog|guide\/(private\/(?!open)|logout|leave))/;

export async function startTangledSite() {
  const site = await startSite();
  const head = '<link rel="stylesheet" href="/site.css">';
  const page = (headline, middle = '') =>
    articlePage(`<img src="/rows-320x200.png" alt="The orchard">${paragraphs(0, 1)}${middle}`, { headline, head });
  const redirect = (location) => ({ status: 302, headers: { location } });
  Object.assign(site.routes, {
    '/robots.txt': {
      type: 'text/plain',
      body: `User-agent: other\nDisallow: /\n\nUser-agent: *\nDisallow: /guide/private/\nAllow: /guide/private/open\nSitemap: ${site.at('/maps.xml')}`,
    },
    '/maps.xml': sitemapOf([site.at('/map.xml.gz'), site.at('/maps.xml')], 'sitemapindex', 'sitemap'),
    '/map.xml.gz': {
      type: 'application/gzip',
      body: gzipSync(sitemapOf(['/guide/listed', '/guide/private/plans', '/blog/'].map(site.at)).body),
    },
    '/site.css': { type: 'text/css', body: 'body { margin: 0 }' },
    '/guide': redirect('/guide/'),
    '/guide/': page(
      'Guide',
      linksTo(
        'index.html',
        'pruning?utm_source=x#winter',
        'old',
        'moved',
        'out',
        'sneak',
        'stub',
        'notes.txt',
        'gone',
      ) +
        linksTo('private/plans', 'private/open', 'logout?next=/', '/blog/', '/guidebook') +
        '<a href="leave">Sign out</a>',
    ),
    '/guide/pruning': page(
      'Pruning',
      `${linksTo('index.html', 'moved')}<script>document.querySelector('nav').innerHTML += '<a href="scrip' + 'ted">More</a>'</script>`,
    ),
    '/guide/old': redirect('/guide/pruning'),
    '/guide/moved': redirect('/guide/grafting/'),
    '/guide/out': redirect('/blog/'),
    '/guide/sneak': redirect('/guide/private/plans'),
    '/guide/stub': '<meta http-equiv="refresh" content="0; url=private/plans">Moved',
    '/guide/notes.txt': { type: 'text/plain', body: 'Notes. '.repeat(100), headers: { 'content-length': '700' } },
    '/guide/grafting/': page('Grafting', linksTo('../old', 'index.html')),
    '/guide/scripted': page('Scripted', '<iframe src="private/plans"></iframe>'),
    '/guide/listed': page('Listed'),
    '/guide/private/open': page('Allowed'),
  });
  return site;
}
