import fc from 'fast-check';
import { columnWidths } from '~/lib/article/columns';
import { cutRows, MAX_ROW_LETTERS } from '~/lib/article/cut-rows';
import { markdownRows, plainRows } from '~/lib/article/rows';
import { markdownInline } from '~/lib/article/spans';
import { fencedCode } from '~/lib/text/markdown-escape';
import { PARAGRAPHS } from '../factories/page';
import { entries, textIn } from '../support/reader-rows';

describe('columns', () => {
  const widthsFor = (...cells) => columnWidths([cells.map(markdownInline)], { room: 356, letter: 8, padding: 24 });
  const sum = (widths) => widths.reduce((total, width) => total + width);

  test('prose is wrapped to fit, and gets the room that short values leave', () => {
    const widths = widthsFor('1934', PARAGRAPHS[0], PARAGRAPHS[1]);
    expect([sum(widths) <= 356, widths[0], widths[1] > 2 * widths[0]]).toEqual([true, 64, true]);
  });

  test('a table that can’t fit is not squeezed', () => {
    expect(widthsFor(...PARAGRAPHS)).toEqual([264, 264, 264, 264]);
  });
});

describe('cutting', () => {
  test('no text is lost, no character is halved, and no row is long', () => {
    const piece = fc.tuple(
      fc.constantFrom('word ', 'Stop. ', '港。', 'line\n', '😀', 'x'),
      fc.integer({ min: 1, max: 2500 }),
    );
    fc.assert(
      fc.property(fc.array(piece, { minLength: 1, maxLength: 6 }), (pieces) => {
        const text = pieces.map(([one, times]) => one.repeat(times)).join('');
        const texts = cutRows(plainRows(text)).map(textIn);
        expect(texts.join('')).toBe(text);
        expect(texts.filter((one) => one.length > MAX_ROW_LETTERS || /\p{Cs}/u.test(one))).toEqual([]);
      }),
      { numRuns: 60 },
    );
  });

  test('emphasis and the list item run on over a cut', () => {
    const rows = cutRows(markdownRows(`- **${'A sentence. '.repeat(600)}End**`));
    expect(
      rows.map(({ block, frames }) => [block.content.spans().map(({ strong }) => strong), frames[0].opens]),
    ).toEqual([
      [[true], true],
      [[true], false],
      [[true], false],
    ]);
  });

  test('code is cut between lines, and each part of a table has the header', () => {
    const code = entries(100).join('\n');
    expect(
      cutRows(markdownRows(fencedCode(code)))
        .map(textIn)
        .join('\n'),
    ).toBe(code);
    const parts = cutRows(markdownRows(`| a | b |\n| --- | --- |\n${'| 1 | 2 |\n'.repeat(200)}`));
    expect(parts.map(({ block }) => [block.header.length, block.rows.length])).toEqual([
      [2, 80],
      [2, 80],
      [2, 40],
    ]);
  });
});
