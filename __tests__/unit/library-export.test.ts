import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import MarkdownIt from 'markdown-it';
import Papa from 'papaparse';
import { sha256 } from '~/desktop/services/sha256';
import { Cancelled } from '~/lib/async/scope';
import { exportPages } from '~/lib/bulk-export/export-pages';
import { createVault } from '~/lib/bulk-export/vault';
import { indexAsMarkdown } from '~/lib/bulk-export/vault-index';
import { putHighlight } from '~/lib/library/highlights';
import { makeExtraction } from '../factories/extraction';
import { makeHighlight } from '../factories/highlight';
import { storeExtraction } from '../support/device';
import { filesIn } from '../support/library';
import { beforeEachWithLibrary, saveWithFiles } from '../support/library-set-up';

let site, device, ids;
beforeEachWithLibrary((made) => ({ site, device } = made));
beforeEach(async () => {
  const picture = `![A pear](${site.at('/pear-40x30.png')})`;
  const pears = await saveWithFiles(device, site, {
    title: 'Pears (ripe): a guide',
    tags: ['to read'],
    articleMarkdown: `# Pears\n\nPick them hard.\n\n[${picture}](${site.at('/moved?utm_source=x#frost')}) [Out](https://z.zz/)`,
  });
  const other = await saveWithFiles(device, site, {
    title: 'Index',
    requestedUrl: site.at('/moved'),
    finalUrl: site.at('/index'),
    articleMarkdown: `# Index\n\n${picture} [Back](${site.at('/orchard')})`,
  });
  await putHighlight(device, makeHighlight(pears.id, { exact: 'them hard', prefix: 'Pick ', suffix: '.', start: 5 }));
  ids = [pears.id, other.id];
});

async function exported(format, options) {
  const { path, missingPictures } = await exportPages(device, ids, { format, name: 'Pages', ...options });
  const bytes = await device.platform.files.read(path);
  if (format === 'csv') return strFromU8(bytes);
  const files = Object.entries(unzipSync(bytes)).map(([name, content]) => [name, strFromU8(content)]);
  return { files: Object.fromEntries(files), missingPictures };
}

test('a vault has each page with its highlights, each picture once, relative links and an index, with no request', async () => {
  site.requests.length = 0;
  const { files } = await exported('md');
  expect(Object.keys(files).sort()).toEqual([
    'Index-2.md',
    'Pears (ripe) a guide.md',
    'images/pear-40x30.png',
    'index.md',
    'manifest.json',
  ]);
  const pears = files['Pears (ripe) a guide.md'];
  expect(pears).toMatch(/^---\ntitle: "Pears \(ripe\): a guide"[^]*tags: \["to-read"\]\n---[^]*Pick ==them hard==/);
  expect(pears).toContain('[![A pear](images/pear-40x30.png)](Index-2.md#frost) [Out](https://z.zz/)');
  expect(files['Index-2.md']).toContain('![A pear](images/pear-40x30.png) [Back](Pears%20%28ripe%29%20a%20guide.md)');
  expect(files['index.md']).toContain('- [Index](Index-2.md)');
  expect(site.requests).toEqual([]);
});

test('an unsaved result gets its pictures fetched, and one that is gone is left out', async () => {
  site.routes['/lost.png'] = { status: 404 };
  const articleMarkdown = `# Plums\n\n![](${site.at('/plum-9x9.png')}) ![](${site.at('/lost.png')})`;
  ids = ['gone', (await storeExtraction(device, { title: 'Plums', finalUrl: site.at('/plums'), articleMarkdown })).id];
  const { files, missingPictures } = await exported('md');
  expect(files['Plums.md']).toContain(`![](images/plum-9x9.png) ![](${site.at('/lost.png')})`);
  expect([Object.keys(files).length, missingPictures]).toEqual([4, 1]);
});

test('a link to one of the article’s pictures leads to its file', async () => {
  const src = site.at('/figure-9x9.png');
  const page = { title: 'Plums', finalUrl: site.at('/plums'), articleMarkdown: `# Plums\n\n[Figure](${src})` };
  ids = [(await storeExtraction(device, { ...page, images: [{ src, inArticle: true }] })).id];
  expect((await exported('md')).files['Plums.md']).toContain('[Figure](images/figure-9x9.png)');
});

test('the manifest has each page, each failure, and the SHA-256 of every other file', async () => {
  const failed = [{ requestedUrl: site.at('/down'), error: 'Timed out.' }];
  const { path } = await exportPages(device, ids, { format: 'md', name: 'Pages', failed });
  const { 'manifest.json': manifest, ...others } = unzipSync(await device.platform.files.read(path));
  expect(JSON.parse(strFromU8(manifest))).toMatchObject({
    pages: [
      { finalUrl: site.at('/orchard'), statusCode: 200, fetchedAt: expect.stringMatching(/Z$/) },
      { requestedUrl: site.at('/moved'), finalUrl: site.at('/index'), path: 'Index-2.md' },
    ],
    files: Object.entries(others).map(([name, bytes]) => ({
      path: name,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    })),
    failed,
  });
});

test('text files and the list', async () => {
  const { files } = await exported('txt');
  expect(Object.keys(files)).toEqual(['Pears (ripe) a guide.txt', 'Index-2.txt', 'index.txt', 'manifest.json']);
  expect(files['Pears (ripe) a guide.txt']).toContain('“them hard”');
  expect(Papa.parse((await exported('csv')).trim(), { header: true }).data).toMatchObject([
    { title: 'Pears (ripe): a guide', url: site.at('/orchard'), tags: 'to read', highlights: '1', read: 'false' },
    { title: 'Index', versions: '1' },
  ]);
});

test('Cancel leaves no file', async () => {
  const before = filesIn(device.folder);
  const controller = new AbortController();
  const onProgress = (done) => done && controller.abort();
  await expect(exported('md', { signal: controller.signal, onProgress })).rejects.toThrow(Cancelled);
  expect(filesIn(device.folder)).toEqual(before);
});

test('whatever the titles, each page has a file of its own, and every link leads to the right one', async () => {
  const title = fc.string({
    unit: fc.constantFrom(...'aA /\\.()[]#%^|`$*_<>"\'é猫', '&amp;', 'index', '=='),
    minLength: 1,
  });
  const linksIn = (markdown) =>
    new MarkdownIt()
      .parse(markdown.replace(/^---[^]*?\n---/, ''), {})
      .flatMap(({ children }) => children ?? [])
      .flatMap((token) => (token.type === 'link_open' ? decodeURI(token.attrGet('href')) : []));
  await fc.assert(
    fc.asyncProperty(fc.array(title, { minLength: 2, maxLength: 4 }), async (titles) => {
      const files = new Map();
      const vault = createVault('md', {
        sha256,
        write: async ({ path }, bytes) => void files.set(path.toLowerCase(), strFromU8(bytes)),
      });
      const articleMarkdown = `# T\n\n${titles.map((_, index) => `[to](https://z.zz/${index})`).join(' ')}`;
      const pages = titles.map((text, index) =>
        makeExtraction({ title: text, finalUrl: `https://z.zz/${index}`, articleMarkdown }),
      );
      const names = pages.map(vault.place);
      const placed = pages.map((page, index) => ({ ...page, name: names[index] }));
      for (const page of placed) await vault.write(page.name, (await vault.compose(page, 'md')).text);
      expect([files.size, names.filter((name) => /[/\\]|^\./.test(name))]).toEqual([pages.length, []]);
      expect(linksIn(files.get(names[0].toLowerCase()))).toEqual(names);
      expect(linksIn(indexAsMarkdown(placed)).sort()).toEqual(names.sort());
    }),
  );
});

test('pages as captured are .html files with their pictures, relative links and an index', async () => {
  const html = '<img src="pear-40x30.png"><a href="/moved#frost">Frost</a>';
  ids.push((await saveWithFiles(device, site, { title: 'A <b> #1', finalUrl: site.at('/a'), html })).id);
  site.requests.length = 0;
  const { files } = await exported('html');
  const [, name] = /href="([^"]*)">A &lt;b&gt; #1</.exec(files['index.html']);
  expect(files[decodeURIComponent(name)]).toMatch(/src="data:image\/png;base64,.*<a href="Index-2.html#frost"/);
  expect([JSON.parse(files['manifest.json']).files.length, site.requests]).toEqual([4, []]);
});
