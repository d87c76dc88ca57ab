import fc from 'fast-check';
import { columnWidths } from '~/lib/article/columns';
import { cutRows, MAX_ROW_LETTERS } from '~/lib/article/cut-rows';
import { describeByline, describeLength } from '~/lib/article/facts';
import { rowsToRead } from '~/lib/article/forms';
import { inlinePieces } from '~/lib/article/pieces';
import { headingNamed, headingsOf, matchingRow } from '~/lib/article/place';
import { markdownRows, plainRows } from '~/lib/article/rows';
import { joined, markdownInline, textOf } from '~/lib/article/spans';
import { escapeMarkdown, fencedCode, markdownLink } from '~/lib/text/markdown-escape';
import { collapseSpaces } from '~/lib/text/spaces';
import { trickyText } from '../collector/fixtures/writing/tricky-text';
import { PARAGRAPHS } from '../factories/page';

const someText = trickyText.filter((text) => text.trim());
const spansIn = (source) => markdownInline(source).spans();
const textIn = ({ block }) => block.code ?? block.text ?? (block.content ? textOf(block.content.spans()) : block.type);
/** Each row as its frames and text. A frame that an earlier row opened is a space. */
const outline = (rows) =>
  rows.map((row) => row.frames.map(({ opens, marker }) => (opens ? (marker ?? '>') : ' ')).join('') + textIn(row));
const entries = (count, from = 0) =>
  Array.from({ length: count }, (_, at) => `Entry ${from + at}. ${PARAGRAPHS[at % 4]}`);

describe('spans', () => {
  test.each([
    [
      '**a *b***',
      [
        { text: 'a ', strong: true },
        { text: 'b', strong: true, em: true },
      ],
    ],
    ['<strong>「a」</strong>b<em>c</em>', [{ text: '「a」', strong: true }, { text: 'b' }, { text: 'c', em: true }]],
    ['&#97;~~(b)~~', [{ text: 'a' }, { text: '(b)', del: true }]],
    [
      '10<sup>6\\*</sup> H<sub>2</sub>',
      [{ text: '10' }, { text: '6*', script: 'sup' }, { text: ' H' }, { text: '2', script: 'sub' }],
    ],
    ['a<br>b  \nc\nd', [{ text: 'a\nb\nc d' }]],
    ['`&amp; *a*` \\&amp;', [{ text: '&amp; *a*', code: true }, { text: ' &amp;' }]],
    ['$a_1 * b_2 * c$ for \\$5', [{ text: 'a₁ * b₂ * c', em: true }, { text: ' for $5' }]],
    [
      '**a $b^*$ c**',
      [
        { text: 'a ', strong: true },
        { text: 'b^*', strong: true, em: true },
        { text: ' c', strong: true },
      ],
    ],
    ['only $5', [{ text: 'only $5' }]],
    ['a[^1][^note_2]', [{ text: 'a' }, { text: '[1]', note: '1' }, { text: '[*]', note: 'note_2' }]],
    [
      '[![a \\*](https://a.example/p?x&amp;y;)](tel:1)',
      [{ text: 'a *', picture: 'https://a.example/p?x&y;', href: 'tel:1' }],
    ],
    ['<img src=x onerror=a()>', [{ text: '<img src=x onerror=a()>' }]],
  ])('%s', (source, expected) => {
    expect(spansIn(source)).toEqual(expected);
  });

  test.each([
    'javascript:a()',
    'JAVASCRIPT:a()',
    'data:text/html,a',
    'file:///a',
    'intent://a',
    'sms:1',
    '/a',
    '//a.example',
  ])('a link to %s is only text', (href) => expect(spansIn(`[name](${href})`)).toEqual([{ text: 'name' }]));

  test.each(['https://a.example/', 'http://a.example/', 'mailto:a@b.example', 'tel:+441234'])(
    '%s may be opened',
    (href) => expect(spansIn(markdownLink('name', href))).toEqual([{ text: 'name', href }]),
  );

  test('any text, as the article writes it, is read back as that text with no style', () => {
    const places = fc.constantFrom('{}', '## {}', '- {}', '> {}', '[^1]: {}');
    fc.assert(
      fc.property(someText, places, (text, place) => {
        const [row, ...others] = markdownRows(place.replace('{}', () => escapeMarkdown(text))).reverse();
        const spans = row.block.content.spans();
        expect([textOf(spans), others.length]).toEqual([collapseSpaces(text), Number(place.startsWith('['))]);
        expect(spans.filter((span) => span.strong || span.em || span.code || span.note || span.picture)).toEqual([]);
      }),
      { numRuns: 2000 },
    );
  });
});

test('a long paragraph reads as its phrases do one by one', () => {
  const wrappers = [
    '{}',
    '*{}*',
    '**{}**',
    '***{}***',
    '~~{}~~',
    '`{}`',
    '<em>{}</em>',
    '[{}](https://a.example/a*b_(c)*)',
    '![{}](https://a.example/p)',
    '${}$',
    '[{}] 2 * 3',
    '**a *{}* b**',
  ];
  const phrase = fc.constantFrom(...wrappers).map((wrapper) => wrapper.replace('{}', 'One, two. 三。 Four \\* five'));
  fc.assert(
    fc.property(fc.array(phrase, { minLength: 150, maxLength: 300 }), (phrases) => {
      const source = phrases.join(' and, ');
      expect(inlinePieces(source).length).toBeGreaterThan(1);
      expect(spansIn(source)).toEqual(
        joined(phrases.flatMap((one, at) => [...(at ? [{ text: ' and, ' }] : []), ...spansIn(one)])),
      );
    }),
    { numRuns: 20, endOnFailure: true },
  );
});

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

test.each([
  [1, '1 word · 1 min read'],
  [1200, '1,200 words · 5 min read'],
  [100_000, '100,000 words · 7.5 h read'],
])('the length of %d words', (words, expected) => expect(describeLength(words)).toBe(expected));

test.each([
  ['Desk', '2026-05-14T23:30:00-11:00', 'Desk · 14 May 2026'],
  [null, '2026-05-14', '14 May 2026'],
  [null, '2026-05', '2026-05'],
  ['Desk', '2026-13-45', 'Desk · 2026-13-45'],
  [null, null, ''],
])('the byline of %s, %s', (author, publishedAt, expected) =>
  expect(describeByline({ author, publishedAt })).toBe(expected),
);
