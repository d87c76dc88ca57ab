import fc from 'fast-check';
import { inlinePieces } from '~/lib/article/pieces';
import { markdownRows } from '~/lib/article/rows';
import { joined, textOf } from '~/lib/article/spans';
import { escapeMarkdown, markdownLink } from '~/lib/text/markdown-escape';
import { collapseSpaces } from '~/lib/text/spaces';
import { someText, spansIn } from '../support/reader-rows';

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
