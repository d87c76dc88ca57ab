import { execFile } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { articlePage } from '../factories/page';
import { FORBIDDEN, linksTo, startTangledSite, TANGLED_TITLES } from '../factories/tangled-site';
import { inspectExport } from '../support/exported-folder';
import { filesUnder } from '../support/files-under';
import { heldRoute } from '../support/site';
import { tempFolder } from '../support/temp-folder';
import { until } from '../support/until';

let site, out;
beforeEach(async () => ([site, out] = [await startTangledSite(), tempFolder()]));
afterEach(() => site.close());

function extract(...args) {
  let child;
  const ended = new Promise((resolve) => {
    child = execFile('node', ['desktop/dist/extract.mjs', ...args], (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });
  return Object.assign(ended, { child });
}
const toMarkdown = (...args) => extract('--site', '--format', 'markdown', '--out', out, ...args, site.at('/guide'));
const gets = (path) => site.requests.filter((request) => request.method === 'GET' && request.path === path);
const WHOLE = [...TANGLED_TITLES.map((title) => `${title}.md`), 'images/rows-320x200.png', 'manifest.json'];

test('a site becomes Markdown: each page and picture once, links that resolve, and no forbidden request', async () => {
  const { status, stdout, stderr } = await toMarkdown();
  const { manifest, links, pictures, faults } = inspectExport(out);
  expect([filesUnder(out), faults, stdout, status]).toEqual([WHOLE, [], '', 1]);
  expect(manifest.failed).toEqual([{ requestedUrl: site.at('/guide/gone'), error: expect.stringContaining('404') }]);
  expect(links.filter((link) => !link.startsWith('http')).sort()).toEqual([
    'Allowed.md',
    'Grafting.md',
    'Grafting.md',
    'Grafting.md',
    'Guide.md',
    'Guide.md',
    'Pruning.md',
    'Pruning.md',
    'Pruning.md#winter',
  ]);
  expect(pictures).toEqual(TANGLED_TITLES.map(() => 'images/rows-320x200.png'));
  expect(site.requests.map(({ path }) => path).filter((path) => FORBIDDEN.test(path))).toEqual([]);
  for (const { finalUrl } of manifest.pages) expect(gets(new URL(finalUrl).pathname)).toHaveLength(1);
  expect(gets('/rows-320x200.png').filter(({ headers }) => headers['sec-fetch-dest'] !== 'image')).toHaveLength(1);
  expect(stderr).toContain(
    '7 found · 6 done · 1 failed\nLeft out: 3 addresses that robots.txt forbids; 2 sign-out links',
  );
});

test('a second run goes on after the limit, a kill or a deleted file, and replaces nothing of the user’s', async () => {
  writeFileSync(join(out, 'guide.md'), 'Mine');
  expect((await toMarkdown('--max-pages', '2')).stderr).toContain('Reached the limit of 2 pages');
  expect(
    inspectExport(out)
      .manifest.pages.map(({ path }) => path)
      .sort(),
  ).toEqual(['Guide-2.md', 'Listed.md']);

  const held = (site.routes['/guide/scripted'] = heldRoute(site.routes['/guide/scripted']));
  const killed = toMarkdown();
  await until(() => filesUnder(out).includes('Pruning.md'));
  expect(await toMarkdown()).toMatchObject({ status: 2, stderr: expect.stringContaining('Another run') });
  killed.child.kill('SIGKILL');
  await killed;
  held.release();
  rmSync(join(out, 'Listed.md'));
  await toMarkdown();

  const { manifest, links, faults } = inspectExport(out);
  expect([manifest.pages.length, faults, readFileSync(join(out, 'guide.md'), 'utf8')]).toEqual([
    6,
    ['guide.md'],
    'Mine',
  ]);
  expect(links.filter((link) => !link.startsWith('http'))).toHaveLength(9);
  expect(['/guide/', '/guide/pruning', '/guide/listed'].map((path) => gets(path).length)).toEqual([1, 1, 2]);
});

test('it keeps to Crawl-delay and Retry-After, and prints a line for each page', async () => {
  const times = [];
  const timed = (reply) => (request) => {
    times.push({ path: request.url, at: Date.now() });
    return times.filter(({ path }) => path === '/b').length === 1
      ? { status: 429, headers: { 'retry-after': '2' } }
      : reply;
  };
  site.routes['/robots.txt'].body = 'User-agent: *\nCrawl-delay: 0.7\nDisallow: /archive';
  for (const path of ['/', '/a', '/b']) site.routes[path] = timed(articlePage(linksTo('a', 'b')));
  const { status, stdout } = await extract('--site', site.at('/'));
  const pages = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect([status, pages.map(({ finalUrl }) => finalUrl)]).toEqual([0, ['/', '/a', '/b'].map(site.at)]);
  expect(pages[0].headers).toContainEqual(expect.objectContaining({ name: 'content-type' }));
  const gapBefore = (index) => times[index].at - times[index - 1].at;
  const [a, b] = ['/a', '/b'].map((wanted) => times.findIndex(({ path }) => path === wanted));
  expect(Math.min(gapBefore(a), gapBefore(b))).toBeGreaterThanOrEqual(700);
  expect(gapBefore(b + 1)).toBeGreaterThanOrEqual(2000);
});

test('a page that only its view is refused comes back later, and --download keeps a shared picture once', async () => {
  const times = [];
  const page = site.routes['/guide/listed'];
  site.routes['/guide/listed'] = ({ method }) =>
    method === 'GET' && times.push(Date.now()) === 1
      ? { status: 429, body: 'Later', headers: { 'retry-after': '1' } }
      : page;
  const { status } = await extract('--site', '--max-pages', '2', '--download', out, site.at('/guide/'));
  expect([status, times.length, filesUnder(out)]).toEqual([0, 2, ['rows-320x200.png']]);
  expect(times[1] - times[0]).toBeGreaterThanOrEqual(1000);
});

test('a list goes into a folder too, where two addresses of a page share its file, and a lost picture comes later', async () => {
  const addresses = ['/guide/old', '/guide/pruning'].map(site.at);
  site.routes['/rows-320x200.png'] = (request) => void request.destroy();
  expect((await extract('--format', 'text', '--out', out, ...addresses)).stderr).toContain('1 file not downloaded');
  delete site.routes['/rows-320x200.png'];
  expect((await extract('--format', 'text', '--out', out, ...addresses)).status).toBe(0);
  expect(filesUnder(out)).toEqual(['Pruning.txt', 'images/rows-320x200.png', 'manifest.json']);
  site.requests.length = 0;
  await extract('--format', 'text', '--out', out, ...addresses);
  expect([inspectExport(out).manifest.pages.length, site.requests]).toEqual([2, []]);
  expect(await extract('--out', out, ...addresses)).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('--format text'),
  });
});

test.each([
  [['--max-pages', '5'], 'needs --site'],
  [['--site', '--max-pages', '0'], 'whole number from 1'],
  [['--out', 'package.json'], "Can't write into"],
])('%j is refused', async (args, message) => {
  expect(await extract(...args, site.at('/'))).toMatchObject({ status: 2, stderr: expect.stringContaining(message) });
});

test('another program’s manifest is left alone', async () => {
  writeFileSync(join(out, 'manifest.json'), '{"name":"An app"}');
  expect((await toMarkdown()).status).toBe(2);
  expect(readFileSync(join(out, 'manifest.json'), 'utf8')).toBe('{"name":"An app"}');
});
