// A snapshot and its viewer, in each engine.
import fc from 'fast-check';
import { deltaWriter } from '~/collector/snapshot/delta';
import { assemble } from '~/lib/extraction/assemble';
import { composePage } from '~/lib/snapshot/compose';
import { markupOf } from '~/lib/snapshot/markup';
import { collectedSnapshotSchema, snapshotEventSchema } from '~/types/snapshot';
import bundle from '~/viewer/dist/snapshot.json';
import { drawnSite } from '../factories/drawn-site';
import { articlePage } from '../factories/page';
import { setUpCollector } from '../support/collector';
import { startSite } from '../support/site';
import { eventually } from '../support/until';
import { driveViewer } from '../support/viewer';

const engine = setUpCollector();
const viewer = driveViewer(engine, bundle, snapshotEventSchema);
let site;
beforeAll(async () => {
  site = await startSite();
  Object.assign(site.routes, drawnSite(site.elsewhere));
});
afterAll(() => site.close());

const takeSnapshot = async () =>
  collectedSnapshotSchema.parse(
    await engine.run(
      'await pageCollector.loadSpriteFiles(); await pageCollector.loadLinkedSheets(); return pageCollector.snapshot(0)',
    ),
  );

const LOOKS = `await document.fonts.ready;
  const shadow = document.querySelector('tide-card').shadowRoot.querySelectorAll('b, img');
  const light = document.querySelectorAll('h1, .inserted, .extended, .edited, .linked, .adopted, .imported, tide-card, tide-unknown, [sizes], picture img, #flat, use, #outer, #code, #tab + p, #moved');
  return [...light, ...shadow].map((element) => {
    const { color, backgroundColor, backgroundImage, borderTopWidth, visibility, marginLeft } = getComputedStyle(element);
    return [color, backgroundColor, backgroundImage !== 'none', borderTopWidth, visibility, marginLeft, element.getBoundingClientRect().height].join();
  })`;

test('the viewer shows the page as it was styled, asks for nothing, and leaves links to the app', async () => {
  const page = await engine.collect({ status: 302, headers: { location: site.at('/') } });
  const live = await engine.run(LOOKS);
  const extraction = assemble({ id: 'a'.repeat(16) }, { page, look: await takeSnapshot() }, { headers: [] });
  const read = async ({ url }) => ({ bytes: new Uint8Array(await (await fetch(url)).arrayBuffer()) });
  const { pieces } = await composePage(extraction, { read });

  await viewer.load();
  site.requests.length = 0;
  // The viewer's own policy must hold whatever it is given.
  const html = `${pieces.join('')}<img src="${site.at('/5x5.png')}"><script>ran = true</script>`;
  await engine.run(
    `postMessage(${JSON.stringify(JSON.stringify({ changed: { html, width: null, fragment: '' } }))}, '*')`,
  );
  await eventually(async () => expect(await engine.run(LOOKS)).toEqual(live));

  await engine.run(
    `for (const text of ['End', 'Go', 'Next']) [...document.links].find((link) => link.text === text).click()`,
  );
  expect(await viewer.heard('link')).toEqual({ type: 'link', href: site.at('/next.html#low') });
  expect(await engine.run('return scrollY')).toBeGreaterThan(1000);
  expect([site.requests, await engine.run('return "ran" in window')]).toEqual([[], false]);
});

test('a snapshot repeats none of the HTML, even if the page has changed since that was read', async () => {
  const rows = Array.from(
    { length: 500 },
    (_, index) => `<p id="row${index}">On day ${index} the water stood high &amp; still.<script>1</script></p>`,
  );
  const { html } = await engine.collect(articlePage(rows.join('')));
  await engine.run(`row3.append('Changed'); for (let row = 100; row < 200; row++) window['row' + row].remove()`);
  const { snapshot } = await takeSnapshot();
  expect(snapshot.added.length).toBeLessThan(500);
  expect(markupOf({ html, snapshot }).match(/Changed|day (99|100|200) /g)).toEqual(['Changed', 'day 99 ', 'day 200 ']);
});

test('the snapshot of a signed-in page has no form value, in shadow roots and frames either', async () => {
  await engine.collect('<!doctype html><p id="light"></p><p id="shadowed"></p><iframe id="framed"></iframe>');
  await engine.run(`window.__signInPage = { typed: new WeakSet() };
    for (const root of [light, shadowed.attachShadow({ mode: 'open' }), framed.contentDocument.body]) {
      root.innerHTML = '<input type="password" value="hunter2"><textarea>hunter2</textarea><input type="radio" hidden>';
      root.lastChild.checked = true;
    }`);
  const { added } = (await takeSnapshot()).snapshot;
  expect(added.match(/password|hunter2|checked/g)).toEqual(['password', 'password', 'password']);
});

test('the pieces give back what was written, whatever the HTML holds', () => {
  const text = fc.string({ unit: fc.constantFrom('a', '🌊', 'b'.repeat(40)), maxLength: 5 });
  const step = fc.tuple(fc.constantFrom('add', 'copy', 'skip'), text);
  fc.assert(
    fc.property(fc.array(text), fc.array(step), (parts, steps) => {
      const html = parts.join('');
      const writer = deltaWriter(html);
      const written = steps.filter(([action, piece]) => writer[action](piece) === true || action === 'add');
      expect(markupOf({ html, snapshot: writer.finish() })).toBe(written.map(([, piece]) => piece).join(''));
    }),
    { seed: 21 },
  );
});
