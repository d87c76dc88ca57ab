import { execFile, execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve as absolute } from 'node:path';
import packing from '~/clean-package.config';
import { version } from '~/package.json';
import { articlePage, PARAGRAPHS } from '../factories/page';
import { startSite } from '../support/site';
import { tempFolder } from '../support/temp-folder';
import { until } from '../support/until';

let site;
beforeAll(async () => {
  site = await startSite({
    '/slow': { body: articlePage('', { headline: 'Slow' }), delayMs: 500 },
    '/policy': { body: articlePage(), headers: { 'x-policy': 'a'.repeat(40_000) } },
    '/quick': articlePage('', { headline: 'Quick' }),
  });
});
afterAll(() => site.close());

const COMMAND = 'desktop/dist/extract.mjs';
const run = (...args) =>
  new Promise((resolve) =>
    execFile('node', args, (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr })),
  );
const extract = (...args) => run(COMMAND, ...args);

test('prints one line for each address in the order given, and fails if any did', async () => {
  const { status, stdout } = await extract(site.at('/slow'), 'not a url', site.at('/quick'));
  expect(
    stdout
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    expect.objectContaining({ requestedUrl: site.at('/slow'), title: 'Slow' }),
    { requestedUrl: 'not a url', error: 'Enter a valid web address.' },
    expect.objectContaining({ title: 'Quick' }),
  ]);
  expect(status).toBe(1);
});

test('--format html prints one file, and with --out writes files that link to each other', async () => {
  site.routes['/drawn'] = articlePage('<img src="/9x9.png"><a href="quick#a&amp;b">On</a><script>1</script>', {
    headline: 'Drawn',
  });
  const { stdout } = await extract('--format', 'html', site.at('/drawn'));
  expect(stdout).toMatch(/^<!DOCTYPE html>[^]*<img src="data:image\/png;base64,/);
  expect(stdout).not.toContain('<script');

  const folder = tempFolder();
  await extract('--format', 'html', '--out', folder, site.at('/drawn'), site.at('/quick'));
  expect(readFileSync(join(folder, 'Drawn.html'), 'utf8')).toMatch(/<a href="Quick.html#a&#38;b" [^<>]*>On</);
});

test('--desktop asks as a computer in every request, in a view 1,280 wide', async () => {
  site.routes['/wide.js'] = { type: 'text/javascript', body: 'document.documentElement.id = `w${innerWidth}`' };
  site.routes['/wide'] = articlePage('', { head: '<script src="/wide.js"></script>' });
  const { stdout } = await extract('--desktop', site.at('/wide'));
  expect(JSON.parse(stdout)).toMatchObject({ desktop: true, html: expect.stringContaining('id="w1280"') });
  const agents = site.requests
    .filter(({ path }) => path.startsWith('/wide'))
    .map(({ headers }) => headers['user-agent']);
  expect([...new Set(agents)]).toEqual([expect.not.stringMatching(/Mobile|Android/)]);
});

test('--input adds a file’s pages, which --list prints with their titles, tags and dates', async () => {
  const [url, file] = [site.at('/quick'), join(tempFolder(), 'export.csv')];
  const input = `URL;Title;Tags;Timestamp\r\n${url};Mine;a|b;1700000000\r\n${url}#again;;;\r\n`;
  expect((await extract('--input', file)).stderr).toMatch(/export.csv: There is no such file.\n$/);
  writeFileSync(file, input);
  expect(JSON.parse((await extract('--input', file)).stdout).title).toBe('Quick');
  const listed = execFileSync('node', [COMMAND, '--input', '-', '--list'], { input, stdio: 'pipe' });
  expect(JSON.parse(listed)).toEqual({ url, title: 'Mine', tags: ['a', 'b'], addedAt: '2023-11-14T22:13:20.000Z' });
});

test('runs elsewhere with only the dependencies that its package lists', async () => {
  const folder = tempFolder();
  copyFileSync(COMMAND, join(folder, 'extract.mjs'));
  mkdirSync(join(folder, 'node_modules'));
  for (const name of Object.keys(packing.replace.dependencies))
    symlinkSync(absolute('node_modules', name), join(folder, 'node_modules', name));
  const { stdout } = await run(join(folder, 'extract.mjs'), site.at('/quick'));
  expect(JSON.parse(stdout).title).toBe('Quick');
});

test('checks links when asked to, and names the broken ones', async () => {
  site.routes['/links'] = '<a href="/quick">Quick</a><a href="/gone">Gone</a><a href="#nowhere">Nowhere</a>';
  const { status, stdout, stderr } = await extract('--check-links', site.at('/links'));
  expect(JSON.parse(stdout).links.map(({ checkResult }) => checkResult.outcome)).toEqual(['ok', 'broken', 'broken']);
  expect([status, stderr]).toEqual([0, expect.stringContaining(`${site.at('/gone')} (404)`)]);
});

test('prints its version', async () => expect((await extract('--version')).stdout).toBe(`${version}\n`));

test('reads a page whose headers are large', async () => {
  const { headers } = JSON.parse((await extract(site.at('/policy'))).stdout);
  expect(headers.find(({ name }) => name === 'x-policy').value).toHaveLength(40_000);
});

test('has two pages open at a time, and loads the next while details fill in', async () => {
  const paths = ['/1', '/2', '/3', '/4'];
  const byView = (request) => request.headers['sec-fetch-dest'] === 'script';
  let [open, mostOpen, loaded] = [0, 0, 0];
  for (const path of paths) site.routes[path] = articlePage(`<script src="/held.js"></script>`);
  site.routes['/held.js'] = async (request) => {
    if (byView(request)) {
      mostOpen = Math.max(mostOpen, ++open);
      await until(() => mostOpen >= 2);
      [open, loaded] = [open - 1, loaded + 1];
    } else {
      await until(() => loaded === paths.length);
    }
    return { type: 'text/javascript', body: '// four' };
  };
  const { stdout } = await extract(...paths.map(site.at));
  const results = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(results.map(({ sources }) => sources[0].sizeBytes)).toEqual([7, 7, 7, 7]);
  expect(mostOpen).toBe(2);
});

test.each([
  ['markdown', '# Quick'],
  ['text', 'Quick'],
])('prints the article as %s', async (format, headline) => {
  const { status, stdout } = await extract('--format', format, site.at('/quick'));
  expect([status, stdout.trimEnd()]).toEqual([0, [headline, ...PARAGRAPHS].join('\n\n')]);
});

test.each([
  [[], /at least one address/],
  [['--timeout', 'soon', 'localhost'], /--timeout takes a number/],
  [['--format', 'html', 'localhost', 'localhost/a'], /give --out/],
  [['--format', 'pdf', 'localhost'], /--format takes/],
])('explains the wrong arguments %j', async (args, message) => {
  expect(await extract(...args)).toEqual({ status: 2, stdout: '', stderr: expect.stringMatching(message) });
});
