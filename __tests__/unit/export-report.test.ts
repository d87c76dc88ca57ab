import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { parse } from 'yaml';
import { picturesIn, readdress } from '~/lib/article/rewrite';
import { atOnce } from '~/lib/async/steps';
import { describeReport } from '~/lib/export/report';
import { reportAsHtml } from '~/lib/export/report-html';
import { reportAsMarkdown } from '~/lib/export/report-markdown';
import { reportAsText } from '~/lib/export/report-text';
import { escapeInline, escapeMarkdown, linkDestination } from '~/lib/text/markdown-escape';
import { collapseSpaces } from '~/lib/text/spaces';
import { trickyText } from '../collector/fixtures/writing/tricky-text';
import { makeExtraction } from '../factories/extraction';
import { PARAGRAPHS } from '../factories/page';

const SECTIONS = ['Article', 'Images', 'Links', 'Fonts', 'Sources', 'Metadata', 'Headers', 'HTML'];
const asHtml = (report) => atOnce(reportAsHtml(report, { pictures: new Map(), thumbnails: new Map() }));
const asText = (report) => atOnce(reportAsText(report));
const asMarkdown = (report) => atOnce(reportAsMarkdown(report));
const WRITERS = { text: asText, Markdown: asMarkdown, HTML: asHtml };
const reportOf = (overrides, content = 'full') => describeReport(makeExtraction(overrides), content);
const tagsOf = (html) => html.match(/<\/?\w+/g).filter((tag) => !/^<\/?(a|code)$/.test(tag));
const rendered = (markdown) => new MarkdownIt({ html: true }).render(markdown.slice(markdown.indexOf('\n---\n') + 5));

/** An extraction with `text` in every field that a page controls. */
const filledWith = (text) => ({
  title: text,
  author: text,
  finalUrl: `https://journal.example/${text}`,
  articleMarkdown: `# a\n\n${escapeMarkdown(text)}`,
  html: text,
  headers: [{ name: text, value: text }],
  images: [{ alt: text, src: text }],
  links: [{ text, href: text, rel: text }],
  fonts: [{ family: text, weight: text, sourceUrl: text }],
  sources: [],
  meta: [{ value: text }, { group: 'meta', key: text, value: text }],
});

describe.each(Object.entries(WRITERS))('as %s', (_name, write) => {
  test('the full report has the eight sections in order, with their rows', () => {
    const document = write(
      reportOf({ links: [{}, { href: 'mailto:a@b.example', text: 'Write', internal: false, type: 'mailto' }] }),
    );
    const heading = new RegExp(`(?<=^|## |<h2>)(${SECTIONS.join('|')})(?=$|</h2>)`, 'gm');
    expect(document.match(heading)).toEqual(SECTIONS);
    const rows = [
      PARAGRAPHS[3],
      'A pear',
      '640×480',
      'Internal (1)',
      'a@b.example',
      'Field Serif',
      'site.css',
      '0.1 KB',
      'content-type',
    ];
    for (const row of rows) expect(document).toContain(row);
  });

  test('the article alone has its title, address and text, and no other section', () => {
    const document = write(reportOf({}, 'article'));
    for (const part of ['Notes from the orchard', 'https://journal.example/orchard', PARAGRAPHS[0]])
      expect(document).toContain(part);
    expect(document).not.toMatch(/Field Serif|Headers/);
  });

  test('cookie values are masked, and embedded files are not spelled out', () => {
    const document = write(
      reportOf({
        headers: [{ name: 'set-cookie', value: 'id=s3cret; Path=/' }],
        fonts: [{ sourceUrl: 'data:font/woff2;base64,ZmllbGQ' }],
      }),
    );
    expect(document).toContain('id=•••; Path=/');
    expect(document).not.toMatch(/s3cret|ZmllbGQ/);
  });

  test('it says when there is no article, or only part of one', () => {
    expect(write(reportOf({ articleFound: false }, 'article'))).toContain('No main article found');
    expect(write(reportOf({ nextPageUrl: 'https://journal.example/2' }, 'article'))).toContain(
      'The article continues at',
    );
  });
});

test('a text file opens with the title, once, and the address', () => {
  const lines = atOnce(reportAsText(reportOf({ author: 'Orchard desk', publishedAt: '2026-05-14' }, 'article'))).split(
    '\n',
  );
  expect(lines.slice(0, 5)).toEqual([
    'Notes from the orchard',
    'https://journal.example/orchard',
    expect.stringMatching(/^Orchard desk · 14 May 2026 · Fetched \d+ (Sep|Oct) 2026/),
    '',
    PARAGRAPHS[0],
  ]);
});

test('the front matter gives back any title, author and tags, in both versions of YAML', () => {
  const anyText = fc
    .oneof(
      trickyText,
      fc.string({ unit: 'binary' }),
      fc.constantFrom('no', '1e3', '2026-01-01', 'a\n---\nb', '\x85\u2028'),
    )
    .filter(Boolean);
  fc.assert(
    fc.property(anyText, anyText, fc.constantFrom('1.1', '1.2'), (title, author, version) => {
      const [, matter] = /^---\n([^]*?)\n---\n/.exec(
        atOnce(reportAsMarkdown(reportOf({ title, author, tags: [title, author] }, 'article'))),
      );
      const address = 'https://journal.example/orchard';
      expect(parse(matter, { version })).toEqual({
        title,
        author,
        address,
        fetched: '2026-10-01T09:30:00.000Z',
        site: 'journal.example',
        language: 'en',
        tags: [title, author],
      });
    }),
    { numRuns: 500 },
  );
});

test('under its front matter, the article’s Markdown is as it was written', () => {
  const articleMarkdown = '# Notes from the orchard\n\n## Frost\n\n```sh\n# a comment\n```';
  expect(atOnce(reportAsMarkdown(reportOf({ articleMarkdown }, 'article'))).split('---\n\n')[1]).toBe(
    `${articleMarkdown}\n`,
  );
  expect(atOnce(reportAsMarkdown(reportOf({ articleMarkdown })))).toContain(
    '## Article\n\n### Frost\n\n```sh\n# a comment\n```',
  );
});

test.each([
  ['Markdown', (text) => rendered(atOnce(reportAsMarkdown(reportOf(filledWith(text)))))],
  ['HTML', (text) => asHtml(reportOf(filledWith(text)))],
])('in %s, nothing from the page becomes an element or attribute', (_name, htmlWith) => {
  const shape = (html) => [
    tagsOf(html),
    html
      .replace(/"[^"]*"/g, '')
      .match(/<\w+ [^>]*>/g)
      .filter((tag) => !tag.startsWith('<a href')),
  ];
  const expected = shape(htmlWith('plain'));
  const texts = fc.oneof(trickyText, fc.constant('"><script>a()</script>')).filter((text) => text.trim());
  fc.assert(
    fc.property(texts, (text) => void expect(shape(htmlWith(text))).toEqual(expected)),
    { numRuns: 300 },
  );
});

test('a long HTML listing is shortened for print only, and says so', () => {
  const report = reportOf({ html: `${'<p>a</p>'.repeat(20_000)}<i>end</i>` });
  expect(asHtml(report)).toContain('Shortened: these are the first 60,000 of 160,010 characters.');
  expect(asHtml(reportOf({}))).not.toContain('Shortened');
  for (const write of [asText, asMarkdown]) expect(write(report)).toContain('<i>end</i>');
});

test('a picture gets its new address whatever its alt text and old address, and code stays as it is', () => {
  fc.assert(
    fc.property(trickyText, trickyText, (alt, path) => {
      const address = linkDestination(`https://a.example/${path}`);
      const withPicture = (at) =>
        `\`![a](${address})\` Oh![sic] [![${escapeInline(collapseSpaces(alt))}](${at})](https://b.example/) (c)`;
      expect(atOnce(picturesIn(withPicture(address)))).toHaveLength(1);
      expect(atOnce(readdress(withPicture(address), 'image', () => 'images/a.png'))).toBe(withPicture('images/a.png'));
    }),
    { numRuns: 1000 },
  );
});
