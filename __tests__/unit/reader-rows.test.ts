import fc from 'fast-check';
import { rowsToRead } from '~/lib/article/forms';
import { imagesByAddress, isCaption } from '~/lib/article/pictures';
import { markdownRows } from '~/lib/article/rows';
import { textOf } from '~/lib/article/spans';
import { escapeMarkdown, fencedCode } from '~/lib/text/markdown-escape';
import { trickyText } from '../collector/fixtures/writing/tricky-text';
import { makeExtraction } from '../factories/extraction';
import { PARAGRAPHS } from '../factories/page';
import { outline, someText } from '../support/reader-rows';

describe('rows', () => {
  test('lists, tasks and quotations keep their depth and numbers', () => {
    const markdown =
      '9. a\n\n   b\n\n   - c\n     - d\n10. e\n\n- [x] f\n- [ ] g\n-\n\n> h\n>\n> > i\n>\n> ```\n> j\n> ```';
    expect(outline(markdownRows(markdown))).toEqual([
      '9.a',
      ' b',
      ' ◦c',
      '  •d',
      '10.e',
      '☑f',
      '☐g',
      '•',
      '>h',
      ' >i',
      ' j',
    ]);
  });

  test('footnotes come last, with all their blocks', () => {
    const rows = markdownRows('a[^1]\n\n[^1]: https://a.example\n\n    more\n\nb[^2]\n\n[^2]:\n    - c\n\nd');
    expect(outline(rows)).toEqual(['a[1]', 'b[2]', 'd', 'rule', '[1]https://a.example', ' more', '[2]•c']);
    expect(rows.map(({ note }) => note).slice(4)).toEqual(['1', '1', '2']);
  });

  test('a displayed formula is one block, also in a list', () => {
    expect(markdownRows('$$\nE = mc^2\n$$\n\n- $$\n  \\alpha\n  $$').map(({ block }) => block)).toEqual([
      { type: 'formula', text: 'E = mc²' },
      { type: 'formula', text: 'α' },
    ]);
  });

  test('an empty header is no header', () => {
    const [bare, headed] = markdownRows('|  |  |\n| --- | --- |\n| a\\|b | c<br>d |\n\n| h |\n| --- |\n| e |');
    expect([bare.block.header, headed.block.header.length]).toEqual([null, 1]);
    expect(bare.block.rows[0].map((cell) => textOf(cell.spans()))).toEqual(['a|b', 'c\nd']);
  });

  test('a long document reads as its blocks do one by one', () => {
    const filler = PARAGRAPHS.join(' ');
    const block = fc.oneof(
      someText.map((text) => `${filler} ${escapeMarkdown(text)}`),
      trickyText.map((text) => fencedCode(`${filler}\n\n# a\n- b\n${text}\n\n${filler}`)),
      fc.constantFrom(
        `> ${filler}\n>\n> - a`,
        `7. ${filler}\n8. ${filler}\n   - a\n9. b\n\n---`,
        `- a\n\n  \`\`\`\n  ${filler}\n\n  b\n  \`\`\`\n\n---`,
        '$$\na\n$$',
        `| a |\n| --- |\n| ${filler} |`,
      ),
    );
    fc.assert(
      fc.property(fc.array(block, { minLength: 8, maxLength: 30 }), (blocks) => {
        expect(outline(markdownRows(blocks.join('\n\n')))).toEqual(blocks.flatMap((one) => outline(markdownRows(one))));
      }),
    );
  });

  test('a short headline, which stands right above the reader, is not shown twice', () => {
    const long = PARAGRAPHS[0];
    expect(outline(rowsToRead('plain', 'Pears\n\na', 'Pears'))).toEqual(['a']);
    expect(outline(rowsToRead('formatted', '# Pears\n\na', 'Pears'))).toEqual(['a']);
    expect(outline(rowsToRead('source', '# Pears\n\na', 'Pears'))).toEqual(['# Pears', 'a']);
    expect(outline(rowsToRead('formatted', `# ${long}\n\na`, long))).toEqual([long, 'a']);
  });
});

test('a paragraph is a caption only if it repeats that of the picture above it', () => {
  const src = 'https://journal.example/wall.png';
  const images = imagesByAddress(makeExtraction({ images: [{ src, caption: 'The top wall.' }] }).images);
  const rows = markdownRows(`![](${src})\n\nThe *top* wall.\n\nThe top wall.\n\n![](${src})\n\nIt faces south.`);
  expect(rows.map((row, index) => isCaption(row, rows[index - 1], images))).toEqual([false, true, false, false, false]);
});
