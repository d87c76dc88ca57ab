import fc from 'fast-check';
import Papa from 'papaparse';
import { atOnce } from '~/lib/async/steps';
import { toCsv } from '~/lib/export/csv';
import { createInbox } from '~/lib/extraction/inbox';
import { declaredFaces, importedSheets } from '~/lib/sources/font-faces';
import { fileStem } from '~/lib/text/file-name';
import { encodeFrames } from '~/lib/text/frames';

const anyText = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });

test('a long message arrives whole, in frames that split no letter, and only under its own token', () => {
  for (const text of ['🍐'.repeat(600_000), `a${'🍐'.repeat(600_000)}\0`]) {
    const frames = encodeFrames('mine', 7, JSON.stringify(text));
    expect(frames.map((frame) => frame.isWellFormed() && !frame.includes('\0'))).toEqual([true, true, true]);
    expect(frames.map(createInbox('mine'))).toEqual([null, null, { callId: 7, body: text }]);
    expect(frames.map(createInbox('other'))).toEqual([null, null, null]);
  }
});

test.each([
  ['../../etc: "notes"?', 'etc notes'],
  ['梨の記録', '梨の記録'],
  ['CON', 'CON_'],
  ['photo\u202egnp.exe', 'photo gnp.exe'],
  [' . ', 'page'],
])('the file name for %j is %j', (title, stem) => expect(fileStem(title, 'page')).toBe(stem));

test('any title gives a short name that is legal everywhere', () => {
  fc.assert(
    fc.property(anyText, (title) => {
      const stem = fileStem(title, 'page');
      expect(stem).toMatch(/^(?![. ])[^<>:"/\\|?*\0-\x1f]+(?<![. ])$/);
      expect(Buffer.byteLength(stem)).toBeLessThanOrEqual(121);
    }),
  );
});

test('a CSV cell is quoted if another locale’s spreadsheet would split it', () => {
  expect(toCsv(['a;=1+1', 'b\t=1', 'c'], [])).toBe('\ufeff"a;=1+1","b\t=1",c\r\n');
});

test('any text stays one CSV cell, and never opens as a formula', () => {
  fc.assert(
    fc.property(fc.constantFrom('', '=', ' +', '@', '-', '\t', '=\n'), anyText, (opening, text) => {
      const [, [cell, next]] = Papa.parse(toCsv(['a', 'b'], [[opening + text, 'end']]), {
        delimiter: ',',
        newline: '\r\n',
      }).data;
      expect([cell.replace(/^'/, ''), next]).toEqual([(opening + text).replace(/^'/, ''), 'end']);
      expect(cell).not.toMatch(/^\s*[=+@-]/);
    }),
  );
});

test('font rules are read from a damaged, minified sheet, past comments and Internet Explorer’s file', () => {
  const css = `/* @font-face{font-family:No} */@import url(b.css) screen;p{color:;;}}a{}
    @supports (top:0){@FONT-FACE{font-family:"A;}";font-weight:100 900;src:url(a.eot?#iefix) format("embedded-opentype"),local(A),url('a b.woff2')format("woff2")}}`;
  const sheet = { css, baseUrl: 'https://journal.example/css/' };
  expect(importedSheets(sheet)).toEqual(['https://journal.example/css/b.css']);
  expect(atOnce(declaredFaces(sheet))).toEqual([
    {
      family: 'A;}',
      weight: '100 900',
      style: 'normal',
      sourceUrl: 'https://journal.example/css/a%20b.woff2',
      format: 'woff2',
      used: null,
      failed: false,
    },
  ]);
});

test('font rules are picked out whatever stands around them, and an embedded font stays whole', () => {
  const noise = fc.constantFrom(
    'a::after{content:"@font-face{font-family:No}"}',
    "b{content:'/*\\''}",
    '.w-1\\/2,.q-\\"{background:url(/*/a.png)}',
    "/* it's @font-face{ */",
    '@media print{p{top:0}}',
  );
  const src = 'data:font/woff2;base64,d09G+/8=';
  const rule = `@font-face{unicode-range:U+0-7F,U+4??;src:url(a.eot),url("${src}");font-family:Yes`;
  fc.assert(
    fc.property(fc.array(noise), fc.array(noise), (before, between) => {
      const css = `${before.join('')}${rule}}${between.join('')}${rule}`;
      const faces = atOnce(declaredFaces({ css, baseUrl: 'https://journal.example/' }));
      expect(faces).toMatchObject(Array(2).fill({ family: 'Yes', sourceUrl: src }));
    }),
  );
});
