// The page as captured, held against the live page pixel by pixel.
import fc from 'fast-check';
import { restoreBackup } from '~/lib/backup/restore';
import { writeBackup } from '~/lib/backup/write-backup';
import { extractAndStore } from '~/lib/extraction/extract-and-store';
import { extractPage } from '~/lib/extraction/extract-page';
import { saveToLibrary } from '~/lib/library/save';
import { startWork } from '~/lib/pending/run';
import { fetchSingleFile, storedSingleFile } from '~/lib/snapshot/single-file';
import { readExtraction } from '~/lib/storage/extractions';
import { FIRST_RUN_SETTINGS } from '~/types/settings';
import { drawnSite } from '../factories/drawn-site';
import { makeExtraction } from '../factories/extraction';
import { pickedFile } from '../factories/import-files';
import { articlePage } from '../factories/page';
import { launchChromium } from '../support/chromium';
import { openDevice } from '../support/device';
import { loopbackOnly } from '../support/network';
import { differingShare, viewCopy, viewLive } from '../support/pixels';
import { png, startSite } from '../support/site';

let [site, viewer, device] = [];
beforeAll(async () => {
  [site, viewer] = await Promise.all([startSite(), launchChromium(loopbackOnly().chromiumFlags)]);
  Object.assign(site.routes, drawnSite(site.elsewhere));
  device = openDevice();
});
afterAll(() => Promise.all([site.close(), viewer.close()]));

const extract = (path, options = {}, browser = device.platform) =>
  extractPage(browser, site.at(path), { timeoutSec: 60, ...options });

async function save(path, options = {}) {
  const { id } = await extractAndStore(device, site.at(path), { timeoutSec: 60, ...options });
  await saveToLibrary(device, id, { downloadFiles: true });
  await startWork(device, id);
  return readExtraction(device, id);
}

async function expectLookOf(path, { pieces }) {
  const live = await viewLive(viewer, site.at(path));
  for (const javaScriptEnabled of [true, false]) {
    const { picture, faults } = await viewCopy(viewer, pieces.join(''), { javaScriptEnabled });
    expect([faults, await differingShare(viewer, live, picture)]).toEqual([[], 0]);
  }
}

test('one file shows all that outerHTML loses, and holds nothing that was typed or never used', async () => {
  const result = await extract('/');
  const file = await fetchSingleFile(device.platform.fetch, result);
  await expectLookOf('/', file);
  expect(JSON.stringify([result, file])).not.toMatch(/typed-(password|note)/);
  expect(site.requests.filter(({ path }) => /unused|eot|77x77|50x5|999x99/.test(path))).toEqual([]);
});

test('a saved item gives that file from its own files, also after a backup is restored elsewhere', async () => {
  const { id } = await save('/');
  const other = openDevice();
  const backup = await device.platform.files.read((await writeBackup(device, FIRST_RUN_SETTINGS)).path);
  await restoreBackup(other, pickedFile(other, backup));
  site.requests.length = 0;
  const file = await storedSingleFile(other, await readExtraction(other, id));
  expect([file.missingFiles, site.requests.map(({ path }) => path)]).toEqual([1, ['/gone.png']]);
  await expectLookOf('/', file);
});

test('an item with no snapshot shows from its HTML, stylesheets and largest pictures', async () => {
  site.routes['/old.css'] = {
    type: 'text/css; charset=iso-8859-1',
    body: Buffer.from('h1::after { content: "é" }', 'latin1'),
  };
  site.routes['/old'] = articlePage(`<link rel="stylesheet" href="old.css"><noscript><p>No scripts</p></noscript>
    <img srcset="/100x50.png 100w, /800x400.png 800w" sizes="100px"><img id="lazy" data-src="/50x50.png">
    <object data="/33x33.png" type="image/png"></object><script>lazy.src = lazy.dataset.src</script>`);
  await expectLookOf('/old', await storedSingleFile(device, await save('/old', { snapshot: false })));
});

test('a sprite sheet that many rules use is in the file once', async () => {
  const sheet = Buffer.concat([png(40, 40), Buffer.alloc(30_000)]);
  const rules = Array.from({ length: 100 }, (_, index) => `.icon-${index} { background: url(sheet.png) ${index}px 0 }`);
  site.routes['/sheet.png'] = { type: 'image/png', body: sheet };
  site.routes['/icons'] =
    `<!doctype html><style>${rules.join('')}</style><p class="icon-3">Three<p class="icon-9">Nine`;
  const file = await fetchSingleFile(device.platform.fetch, await extract('/icons'));
  expect(file.pieces.join('').length).toBeLessThan(2 * sheet.length);
  await expectLookOf('/icons', file);
});

test('no character is cut between the pieces of a file', async () => {
  const text = `a${'🌊'.repeat(100_000)}`;
  const { pieces } = await storedSingleFile(device, makeExtraction({ html: text }));
  expect(Buffer.concat(pieces.map((piece) => Buffer.from(piece))).includes(text)).toBe(true);
});

test('the snapshot is taken after the article has shown, and the result stands if it fails', async () => {
  const events = [];
  function openWebView(options, onEvent) {
    const view = device.platform.openWebView(options, onEvent);
    const inject = (script) =>
      view.inject(script.replace('pageCollector.snapshot.', () => (events.push('snapshot'), 'gone.')));
    return { ...view, inject };
  }
  site.routes['/plain'] = articlePage();
  const { extraction } = await extract(
    '/plain',
    { onProvisional: () => events.push('shown') },
    { ...device.platform, openWebView },
  );
  expect(events.slice(-2)).toEqual(['shown', 'snapshot']);
  expect(extraction).toMatchObject({ articleFound: true, partial: false, snapshot: null });
});

test('no markup, however it is nested or cut, gives a script, a request or a navigation', async () => {
  const to = site.at('/forbidden');
  const parts =
    `<svg>|</svg>|<math><mtext>|<table>|<select>|<noscript>|</noscript>|<style>|</style>|<title>|</title>|<xmp>|<textarea>
    |<template shadowrootmode=open>|<!--|-->|<![CDATA[|<p title="|">|<script>a()</script>|<img src=${to} onerror=a()>|<image src=${to}>
    |<a href=" java&#9;script:a()">|<a xlink:href="javascript:a()"><set attributeName=href to="javascript:a()"/>|<use href="${to}#a"/>
    |<meta http-equiv=refresh content="0;${to}">|<base href=${to}>|<link rel=preload as=image href=${to}>|<link rel=stylesheet href=${to}>
    |<iframe src=${to}></iframe>|<iframe srcdoc="<script>a()</script><img src=${to}>"></iframe>|<object data=${to}>|<embed src=${to}>
    |<video poster=${to} src=${to}><source src=${to}><track default src=${to}>|<input type=image src=${to}>|<body background=${to} onload=a()>
    |<b style="background:URL( '${to}' )">x|<style>@import/**/"${to}";*{background:image-set("${to}" 1x)}</style>|<rect fill="url(${to}#a)"/>
    |<link rel=stylesheet href="data:text/css,*{background:url(${to})}">|<form action="javascript:a()">`.split(/\s*\|/);
  const mixes = fc.sample(fc.array(fc.constantFrom(...parts), { minLength: 3, maxLength: 9 }), {
    seed: 21,
    numRuns: 60,
  });
  const frames = [...parts, ...mixes.map((mix) => mix.join(''))].map(
    (markup) => `<iframe srcdoc="${markup.replaceAll('&', '&amp;').replaceAll('"', '&quot;')}"></iframe>`,
  );
  const { pieces } = await storedSingleFile(device, makeExtraction({ html: frames.join('') }));
  expect((await viewCopy(viewer, pieces.join(''))).faults).toEqual([]);
});
