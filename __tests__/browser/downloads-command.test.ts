import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { articlePage } from '../factories/page';
import { filesUnder } from '../support/files-under';
import { png, startSite } from '../support/site';
import { tempFolder } from '../support/temp-folder';
import { until } from '../support/until';

let site;
beforeAll(async () => (site = await startSite()));
afterAll(() => site.close());

const start = (folder, ...paths) =>
  promisify(execFile)(process.execPath, ['desktop/dist/extract.mjs', '--download', folder, ...paths.map(site.at)]);

async function imagesOf(run) {
  const lines = (await run).stdout.trim().split('\n');
  return lines.flatMap((line) => JSON.parse(line).images);
}

test('pages and runs that share a folder overwrite nothing and leave nothing unfinished', async () => {
  const folder = tempFolder();
  writeFileSync(join(folder, 'cover.png'), 'mine');
  for (const size of [41, 42, 43]) {
    site.routes[`/${size}/`] = articlePage('<img src="cover.png"><img src="gone.png">');
    site.routes[`/${size}/cover.png`] = { type: 'image/png', body: png(size, 30) };
  }
  const runs = [start(folder, '/41/', '/42/'), start(folder, '/43/')];
  const images = (await Promise.all(runs.map(imagesOf))).flat();

  const kept = images.filter(({ localPath }) => localPath);
  expect(kept.map(({ localPath }) => readFileSync(join(folder, localPath)))).toEqual(
    [41, 42, 43].map((size) => png(size, 30)),
  );
  expect(images.filter(({ downloadError }) => /404/.test(downloadError))).toHaveLength(3);
  expect(readdirSync(folder).sort()).toEqual(['cover-2.png', 'cover-3.png', 'cover-4.png', 'cover.png']);
  expect(readFileSync(join(folder, 'cover.png'), 'utf8')).toBe('mine');
});

test('pictures behind the page’s cookies and Referer are downloaded, and blob: ones', async () => {
  const script = `fetch('/radar-26x26.png').then((reply) => reply.blob()).then((blob) => (radar.src = URL.createObjectURL(blob)))`;
  const middle = `<script>document.cookie = 'seen=yes'</script><img src="/members"><img id="radar">
    <img src="${site.elsewhere('/badge-9x9.png')}"><script>${script}</script>`;
  site.routes['/club'] = { body: articlePage(middle), headers: { 'set-cookie': 'visit=tide; HttpOnly' } };
  site.routes['/members'] = ({ headers: { cookie, referer } }) =>
    /visit=tide/.test(cookie) && /seen=yes/.test(cookie) && referer === site.at('/club')
      ? { type: 'image/png', body: png(42, 30) }
      : { status: 403 };

  const folder = join(tempFolder(), 'new', 'folder');
  const images = await imagesOf(start(folder, '/club'));
  const contents = images.map(({ localPath }) => localPath && readFileSync(join(folder, localPath)));
  expect(contents).toEqual([png(42, 30), png(26, 26), png(9, 9)]);
  expect(site.requests.filter(({ path, headers }) => path.includes('badge') && headers.cookie)).toEqual([]);
});

test('the file downloaded is the one that measuring found to be the largest', async () => {
  site.routes['/sizes'] = articlePage(
    '<picture><source media="(min-width: 1px)" srcset="/mole-48x32.png"><img src="/mole-150x100.png"></picture>' +
      '<picture><source media="print" srcset="/bay-280x140.png"><img src="/bay-35x17.png"></picture>',
  );
  const folder = tempFolder();
  const images = await imagesOf(start(folder, '/sizes'));
  expect(images.map(({ localPath }) => readFileSync(join(folder, localPath)))).toEqual([png(150, 100), png(280, 140)]);
});

test.each(['SIGINT', 'SIGTERM'])('%s leaves no unfinished file', async (signal) => {
  site.routes['/slow'] = articlePage('', { head: `<meta property="og:image" content="${site.at('/endless.png')}">` });
  site.routes['/endless.png'] = (_request, response) =>
    void response.write(Buffer.concat([png(9, 9), Buffer.alloc(1_000_000)]));
  const folder = tempFolder();
  const run = start(folder, '/slow');
  await until(() => filesUnder(folder).length);
  run.child.kill(signal);
  await expect(run).rejects.toThrow();
  expect(readdirSync(folder)).toEqual([]);
});

test('a folder that can’t be used is refused before any page is fetched', async () => {
  const file = join(tempFolder(), 'notes.txt');
  writeFileSync(file, 'mine');
  await expect(start(file, '/never')).rejects.toMatchObject({
    code: 2,
    stderr: expect.stringMatching(/^Can.t download/),
  });
  expect(site.requests.map(({ path }) => path)).not.toContain('/never');
});
