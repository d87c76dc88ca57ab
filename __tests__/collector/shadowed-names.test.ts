// The whole pipeline, on pages that take every name that the engine or our own scripts use.
import { once } from 'node:events';
import { transform } from 'esbuild';
import { WebSocketServer } from 'ws';
import scripts from '~/collector/dist/scripts.json';
import { extractPage } from '~/lib/extraction/extract-page';
import { adaptFetch } from '~/lib/http/adapt-fetch';
import { PAGE_GLOBALS } from '~/types/page-globals';
import { articlePage, PARAGRAPHS } from '../factories/page';
import { startEngine } from '../support/engine';
import { startSite } from '../support/site';

const CONTENT = `<p>See <a href="/tables">the <em>tables</em></a>.</p><img src="/quay-400x300.png" alt="The quay">
  <svg width="50" height="50" aria-label="Buoy"><circle r="9"/></svg><noscript><img name="body" src="/b-9x9.png"></noscript>
  <style>@font-face { font-family: Quay; src: local(Arial) }</style>
  <div><template shadowrootmode="open"><slot></slot></template><p>The slotted line stays.</p></div>`;

let engine, site, sockets, names;
beforeAll(async () => {
  sockets = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  [engine, site] = await Promise.all([startEngine(), startSite({ '/': '<p>' }), once(sockets, 'listening')]);
  await engine.open(site.at('/'));
  const [ofDocument, ofForm, ofWindow] = await engine.run(`
    const members = (value) => (value ? [...Object.getOwnPropertyNames(value), ...members(Object.getPrototypeOf(value))] : []);
    return [document, document.createElement('form'), window].map(members)`);
  const readByUs = (scripts.watcher + scripts.collector).match(/(?<=\.)[a-z]\w{2,}/gi);
  names = {
    nodes: [...new Set([...ofDocument, ...ofForm, ...readByUs])],
    // Assigning to `location` would leave the page.
    window: [...new Set(ofWindow)].filter((name) => name !== 'location'),
  };
});
afterAll(() => Promise.all([engine.close(), site.close(), sockets.close()]));

/** The drivers' own scripts break on these pages, so the page takes ours over a socket. */
async function extract(markup, { isEarly = true } = {}) {
  const path = `/${site.requests.length}`;
  function openWebView({ url, earlyScript }, onEvent) {
    let socket;
    const bridge = `((socket, run) => {
      document.currentScript.remove();
      socket.onmessage = ({ data }) => run(data);
      window.ReactNativeWebView = { postMessage: (message) => socket.readyState && socket.send(message) };
    })(new WebSocket('ws://127.0.0.1:${sockets.address().port}'), eval);`;
    site.routes['/bridge.js'] = { type: 'text/javascript', body: bridge + (isEarly ? earlyScript : '') };
    site.routes[path] = articlePage(CONTENT + markup).replace(
      '<title>',
      `<script src="/bridge.js?${path}"></script><title>`,
    );
    sockets.once(
      'connection',
      (opened) => (socket = opened.on('message', (data) => onEvent({ type: 'message', data: `${data}` }))),
    );
    loaded = engine.open(url);
    return { inject: (script) => socket?.send(script), close: () => socket?.terminate() };
  }
  let loaded;
  const browser = {
    scripts,
    openWebView,
    fetch: adaptFetch(fetch),
    userAgent: async () => 'Test',
    randomId: () => 'a'.repeat(36),
  };
  const { extraction } = await extractPage(browser, site.at(path), { timeoutSec: 30 });
  await loaded;
  return extraction;
}

function expectWhole(result) {
  expect(result).toMatchObject({
    title: 'Notes from the orchard',
    articleFound: true,
    partial: false,
    statusCode: 200,
  });
  for (const text of [...PARAGRAPHS, 'The slotted line stays.']) expect(result.pageText).toContain(text);
  expect(result.articleMarkdown).toContain(PARAGRAPHS.at(-1));
  expect(result.links).toContainEqual(expect.objectContaining({ href: site.at('/tables'), text: 'the tables' }));
  expect(result.images.map(({ alt }) => alt)).toEqual(['The quay', 'Buoy', null]);
  expect(result.fonts).toMatchObject([{ family: 'Quay' }]);
}

const each = (list, markupOf) => list.map(markupOf).join('');
const fields = (key) =>
  `<form><p>Find a crossing</p>${each(names.nodes, (name) => `<input type="hidden" ${key}="${name}">`)}</form>`;

test.each([
  ['pictures', () => each([...names.nodes, ...names.window], (name) => `<img name="${name}">`)],
  ['forms', () => each(names.nodes, (name) => `<form name="${name}"></form>`)],
  ['fields', () => fields('name')],
  ['the ids of fields', () => fields('id')],
  ['the ids of pictures in a form', () => `<form>${each(names.nodes, (name) => `<img id="${name}">`)}</form>`],
])('names given to %s do no harm, and stay in the HTML', async (_, markup) => {
  const result = await extract(markup());
  expectWhole(result);
  expect(result.html.includes(markup())).toBe(true);
});

test.each([
  [
    'that a script has read',
    () =>
      `${fields('name')}<script>for (const name of ${JSON.stringify(names.nodes)}) document.forms[0][name]</script>`,
  ],
  ['in a shadow root', () => `<div><template shadowrootmode="open">${fields('name')}</template></div>`],
  [
    'in a frame',
    () => `<iframe srcdoc='${fields('name')}${each(names.nodes, (name) => `<img name="${name}">`)}'></iframe>`,
  ],
])('names %s do no harm', async (_, markup) => expectWhole(await extract(markup())));

test.each([
  ['var $ = {}', true],
  ['function $() {}', true],
  ['class $ {}', true],
  ['var $ = {}', false],
  ['const $ = 0', false],
])('"%s" for every global does no harm (our script first: %s)', async (declaration, isEarly) => {
  const declarations = each(names.window, (name) => `<script>${declaration.replace('$', name)}</script>`);
  expectWhole(await extract(declarations, { isEarly }));
});

test.each([
  ['watcher', []],
  ['collector', PAGE_GLOBALS],
])('the %s names no global that a page could take', async (script, provided) => {
  const safe = [...provided, 'window', 'document', 'NaN', 'Infinity', 'undefined'];
  const unsafe = names.window.filter((name) => !safe.includes(name));
  // Only a global's name is replaced, never a local one's.
  const { code } = await transform(scripts[script], {
    define: Object.fromEntries(unsafe.map((name) => [name, `UNSAFE.${name}`])),
  });
  expect(code.match(/(?<=UNSAFE\.)\w+/g)).toBeNull();
});
