// The built code viewer and font specimen, here because these tests also run in WebKit.
import { codeEventSchema } from '~/types/code-viewer';
import { specimenEventSchema } from '~/types/specimen';
import codeBundle from '~/viewer/dist/code.json';
import specimenBundle from '~/viewer/dist/specimen.json';
import { fontFile } from '../factories/font';
import { setUpCollector } from '../support/collector';
import { eventually } from '../support/until';
import { driveViewer } from '../support/viewer';

const engine = setUpCollector();
const { load, tell, heard, texts } = driveViewer(engine, codeBundle, codeEventSchema);
const specimen = driveViewer(engine, specimenBundle, specimenEventSchema);
const shows = (selector, text) => eventually(async () => expect(await texts(selector)).toContain(text));

async function open(language, code, state = {}) {
  await load();
  await tell({ changed: { code, language, fontScale: 1, wrap: true, pretty: false, find: '', ...state } });
  return heard('shown');
}

const currentMatchShows = () =>
  eventually(async () => {
    const isOnTop = await engine.run(`const mark = document.querySelector('mark.current');
      const { x, y } = mark.getClientRects()[0];
      return mark.contains(document.elementFromPoint(x + 2, y + 8));`);
    expect(isOnTop).toBe(true);
  });

test('HTML stays text, and is coloured with the styles, scripts and JSON inside it', async () => {
  const html = `<p class="a">x</p>\r\n<style>p{width:42px}</style>\r<script>said=null;let a</script>
    <script type="application/ld+json">{"a":1,"b":true}</script>`;
  expect(await open('html', html)).toMatchObject({ lines: 4 });
  await shows('.tok-string', '"a"');
  await shows('.tok-number', '42');
  await shows('.tok-keyword', 'let');
  await shows('.tok-bool', 'true');
  await shows('.cm-lineNumbers div', '4');
});

test.each([
  ['html', '<ul><li>a</li></ul>', ['<ul>', '  <li>a</li>', '</ul>']],
  ['css', 'a{color:red}', ['a {', '  color: red', '}']],
  ['js', 'if(a){b(`{;}`)}', ['if (a) {', '  b(`{;}`)', '}']],
])('%s is pretty-printed, and comes back as it was', async (language, code, lines) => {
  await open(language, code, { pretty: true });
  expect(await texts('.cm-line')).toEqual(lines);
  await tell({ changed: { pretty: false } });
  expect(await texts('.cm-line')).toEqual([code]);
});

test.each([true, false])('find reaches both ends of one long line, with wrap %s', async (wrap) => {
  await open('js', `pick("İ.*Pear");${'count+=1;'.repeat(30_000)}pick(".*pear",7357)`, { wrap, find: '.*PEAR' });
  expect(await heard('matches')).toMatchObject({ count: 2, current: 0 });
  await shows('mark.current', '.*Pear');
  await tell({ command: { step: -1 } });
  expect(await heard('matches')).toMatchObject({ current: 1 });
  await shows('mark.current', '.*pear');
  await currentMatchShows();
  await shows('.tok-number', '7357');
  expect((await texts('.cm-content'))[0].length).toBeLessThan(30_000);
  await tell({ changed: { find: '' } });
  expect(await texts('mark')).toEqual([]);
});

test.each([
  ['latin', /^The quick brown fox.*0123456789$/],
  ['greek', /^[Α-ω ]+$/],
  ['cyrillic-ext', /^[\u0460-\u052f ]{40,}$/],
])('the specimen of a %s font has only what the file can draw', async (subset, lines) => {
  await specimen.load();
  await tell({ changed: { base64: fontFile(subset).toString('base64'), weight: '100 900' } });
  await specimen.heard('height');
  expect((await texts('p')).join(' ')).toMatch(lines);
});

test('a file that is no font has no specimen', async () => {
  await specimen.load();
  await tell({ changed: { base64: btoa('<h1>Not found</h1>'), weight: '400' } });
  expect(await specimen.heard('failed')).toMatchObject({ reason: 'unreadable' });
});
