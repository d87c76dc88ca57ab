import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { textRuns } from '~/lib/article/text-runs';
import { parseMarkdown } from '~/lib/article/tokens';
import { atOnce } from '~/lib/async/steps';
import { describeReport } from '~/lib/export/report';
import { reportAsHtml } from '~/lib/export/report-html';
import { reportAsMarkdown } from '~/lib/export/report-markdown';
import { reportAsText } from '~/lib/export/report-text';
import { describeQuote, locateQuote } from '~/lib/highlights/anchor';
import { markHighlights, markWithColour, markWithSigns } from '~/lib/highlights/mark-markdown';
import { searchable } from '~/lib/text/searchable';
import { trimSpan } from '~/lib/text/spans';
import { makeExtraction } from '../factories/extraction';
import { PARAGRAPHS } from '../factories/page';
import { articleHtml } from '../support/article-html';

const [A, B, C] = PARAGRAPHS;
const textOf = (markdown) => searchable(textRuns(parseMarkdown(markdown)).text);
const spansIn = ({ source }) =>
  fc
    .tuple(fc.nat(source.length), fc.nat(120))
    .map(([from, length]) => trimSpan(source, { from, to: Math.min(source.length, from + length) }))
    .filter(({ from, to }) => to > from);

function highlightOf(markdown, words, fields = {}) {
  const text = textOf(markdown);
  const from = text.source.indexOf(words);
  return { ...describeQuote(text, { from, to: from + words.length }), colour: 'green', note: '', ...fields };
}

// The highlight stands between « and ».
test.each([
  ['text is added around it', `${A} «Pears keep.» ${B}`, `${C}\n\n${A} «Pears keep.» ${B} Pears keep.`],
  ['case, accents, quotes and spaces change', `${A} «The café’s pears» ${B}`, `${A}\n«THE  CAFE'S pears» ${B}`],
  [
    'one side is rewritten',
    `${A} So «pears» keep well in a loft. ${B}`,
    `${C} Hard «pears» keep well in a loft. ${B} No pears.`,
  ],
  [
    'a word in it changes',
    `${A} «Pears keep for ten weeks in a loft.» ${B}`,
    `${A} «Pears keep for twelve weeks in a loft.» ${B}`,
  ],
  ['its end is cut', `${A} «Pears keep for ten weeks. Plums do not.» ${B}`, `${A} «Pears keep for ten weeks.» ${B}`],
  ['it moves', `${A}\n\n«${B}»\n\n${C}`, `«${B}»\n\n${A}\n\n${C}`],
  ['it goes, and its words stand elsewhere', `${B}\n\n${A} «${B}» ${C}`, `${B}\n\n${A} ${C}`],
  [
    'its paragraph goes, and the next opens alike',
    `${B}\n\n«The» loft is dry all winter long.\n\n${C}`,
    `${B}\n\n${C}`,
  ],
  ['other words take its place', `${A} «Prices rose.» ${B}`, `${A} Nobody came. ${B}`],
])('a highlight stays on its own words or on none when %s', (_name, before, after) => {
  const bare = (marked) => searchable(marked.replace(/[«»]/g, ''));
  const spanOf = (marked) => (marked.includes('«') ? { from: marked.indexOf('«'), to: marked.indexOf('»') - 1 } : null);
  expect(locateQuote(bare(after), describeQuote(bare(before), spanOf(before)))).toEqual(spanOf(after));
});

test('in an unchanged text any stretch is found where it was, however often it repeats', () => {
  const text = searchable(`${A}\n\n梨は秋に熟します。 Грýши зреют.\n`.repeat(12));
  fc.assert(
    fc.property(spansIn(text), (span) => void expect(locateQuote(text, describeQuote(text, span))).toEqual(span)),
  );
});

test.each([
  ['a **b c** [d](https://e.example/) f', 'a b c d', '==a **b c** [d](https://e.example/)== f'],
  ['a **b c** d e', 'c d', 'a **b ==c==** ==d== e'],
  ['## a b\n\n- c\n- d e', 'b\nc\nd', '## a ==b==\n\n- ==c==\n- ==d== e'],
  ['a 10<sup>6</sup> `b c` d', '106 b', 'a ==10<sup>6</sup> `b c`== d'],
  ['梨は**秋に熟す**です', '秋に', '梨は==**秋に熟す**==です'],
  ['see https://a.example/b. c', 'see https://a.example/b.', '==see <https://a.example/b>.== c'],
])('in %j, marking %j', (markdown, words, marked) => {
  expect(atOnce(markHighlights(markdown, [highlightOf(markdown, words)], markWithSigns))).toEqual({
    markdown: marked,
    unmarked: [],
  });
});

test.each(['blocks', 'inlines', 'lists', 'tables', 'footnotes', 'formulas', 'code'])(
  'marks change nothing else in %s',
  (name) => {
    const markdown = readFileSync(`__tests__/collector/fixtures/writing/${name}.md`, 'utf8');
    const [text, html] = [textOf(markdown), articleHtml(markdown)];
    fc.assert(
      fc.property(fc.array(spansIn(text), { minLength: 4 }), (spans) => {
        const highlights = spans.map((span) => ({ ...describeQuote(text, span), colour: 'pink', note: '' }));
        const marked = articleHtml(atOnce(markHighlights(markdown, highlights, markWithColour)).markdown);
        expect(marked.replace(/<\/?mark[^>]*>/g, '').split('<')).toEqual(html.split('<'));
      }),
      { numRuns: 40 },
    );
  },
);

describe('exports', () => {
  const articleMarkdown = `# Notes from the orchard\n\n${A}\n\n\`\`\`\nweigh(crop)\n\`\`\``;
  const highlights = [
    highlightOf(A, 'frost drains away', { note: 'Ask *why*\n\n<b>soon</b>' }),
    highlightOf(articleMarkdown, 'weigh(crop)'),
    highlightOf(B, 'oldest notebook', { note: 'From the first version' }),
  ];
  const reportOf = (content) => describeReport(makeExtraction({ articleMarkdown }), content, highlights);
  const asHtml = (report) => atOnce(reportAsHtml(report, { pictures: new Map(), thumbnails: new Map() }));

  test('mark them in the article, with notes as footnotes, and list those that can’t be marked', () => {
    const markdown = atOnce(reportAsMarkdown(reportOf('article')));
    expect(markdown).toContain('where ==frost drains away==[^note-1] before');
    expect(markdown).toContain('[^note-1]: Ask \\*why\\*\n\n    \\<b>soon\\</b>');
    expect(markdown).toMatch(/## Other highlights\n\n> ==weigh\(crop\)==[^]*> ==oldest notebook==.*\n\nFrom the first/);
    expect(asHtml(reportOf('article'))).toContain('<mark class="green">frost drains away</mark>');
  });

  const asText = (report) => atOnce(reportAsText(report));
  const asMarkdown = (report) => atOnce(reportAsMarkdown(report));
  test.each([asText, asMarkdown, asHtml])('give the highlights alone, with %p', (write) => {
    const document = write(reportOf('highlights'));
    expect(document).toMatch(/frost drains away[^]*soon[^]*weigh\(crop\)[^]*#:~:text=weigh[^]*From the first version/);
    expect(document).not.toContain('Forty varieties');
  });
});
