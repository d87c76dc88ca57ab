import { fontFile } from '../factories/font';
import { setUpCollector } from '../support/collector';

const { collect, run } = setUpCollector();

test('text counts for the first family of its stack that can draw it, and no font is requested for that', async () => {
  const { textFonts } = await collect(
    `<style>
      @font-face { font-family: "Field, Serif"; src: url(data:font/woff2;base64,${fontFile().toString('base64')}) }
      @font-face { font-family: Broken; src: url(data:font/woff2;base64,AAAA) }
      @font-face { font-family: Spare; src: url(spare.woff2) }
    </style>
    <p style='font-family: Absent, "Field, Serif", serif'>${'a'.repeat(60)}
    <p style="font-family: Broken, 'Not Installed', monospace">${'b'.repeat(40)}
    <p hidden style="font-family: Spare">${'c'.repeat(500)}
    <script>document.body.offsetHeight</script>`,
  );
  expect(textFonts).toEqual([
    { family: 'Field, Serif', system: false, share: 0.6 },
    { family: 'monospace', system: true, share: 0.4 },
  ]);
  expect(await run('return [...document.fonts].at(-1).status')).toBe('unloaded');
});

test('on a long page of regular rows, the shares are close and the one headline is not missed', async () => {
  const row = '<p style="font-family: serif">pear<i style="font-family: monospace">plum</i>';
  const { textFonts } = await collect(`<h1 style="font-family: cursive">Pears</h1>${row.repeat(2998)}`);
  const shares = Object.fromEntries(textFonts.map(({ family, share }) => [family, share]));
  expect(shares).toEqual({
    serif: expect.closeTo(0.5, 1),
    monospace: expect.closeTo(0.5, 1),
    cursive: expect.closeTo(0, 1),
  });
});
