import fc from 'fast-check';
import { headingNamed, headingsOf, matchingRow } from '~/lib/article/place';
import { markdownRows, plainRows } from '~/lib/article/rows';
import { entries } from '../support/reader-rows';

describe('finding a place', () => {
  const rowsOf = (paragraphs) => plainRows(paragraphs.join('\n\n'));

  test('a passage is found after others come and go around it', () => {
    fc.assert(
      fc.property(fc.nat(20), fc.nat(9), fc.integer({ min: 10, max: 29 }), (added, dropped, index) => {
        const after = rowsOf([...entries(added, 100), ...entries(30).slice(dropped)]);
        expect(matchingRow(rowsOf(entries(30)), index, after)).toBe(index + added - dropped);
      }),
    );
  });

  test('of passages that read alike, the same one is found', () => {
    expect(matchingRow(rowsOf(['Yes', 'a', 'Yes', 'b']), 2, rowsOf(['c', 'Yes', 'a', 'Yes', 'b']))).toBe(3);
  });

  test('a passage that has gone gives the place beside it, and another text the same share', () => {
    expect(matchingRow(rowsOf(['a', 'Loading', 'c']), 1, rowsOf(['x', 'y', 'a', 'b', 'c']))).toBe(3);
    expect(matchingRow(rowsOf(entries(10)), 5, rowsOf(entries(40, 100)))).toBe(20);
  });

  test('a passage is found in another form', () => {
    const formatted = markdownRows(
      '![A wall](https://a.example/w.png)\n\n- a\n- b\n\n## [The](https://a.example/) *top* wall\n\nc',
    );
    const plain = rowsOf(['• a\n• b', 'The top wall', 'c']);
    expect([matchingRow(formatted, 3, plain), matchingRow(plain, 1, formatted)]).toEqual([1, 3]);
    expect(matchingRow(formatted, 2, rowsOf(['x', '• a\n• b', 'y', 'The top wall']))).toBe(1);
  });

  test('headings are listed without marks, and found by a fragment or a link’s words', () => {
    const rows = markdownRows('## Frost[^1]\n\na\n\n### Über *Birnen*\n\n## ![](https://a.example/p.png)');
    expect(headingsOf(rows).map(({ text, level, index }) => [text, level, index])).toEqual([
      ['Frost', 2, 0],
      ['Über Birnen', 3, 2],
    ]);
    expect(headingNamed(rows, ['über-birnen', 'here']).index).toBe(2);
    expect(headingNamed(rows, ['section-1', 'Frost']).index).toBe(0);
    expect(headingNamed(rows, ['', 'top'])).toBeUndefined();
  });
});
