import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import footnote from 'markdown-it-footnote';
import { missingPageOf } from '~/lib/article/append-pages';
import { isRepeat, joinPage } from '~/lib/article/join-page';
import { applyEdit } from '~/lib/extraction/edit';
import { makeExtraction } from '../factories/extraction';

const page = (articleMarkdown, articleText = articleMarkdown.replace(/\[\^(\w+)\]:?/g, '[$1]'), more = {}) =>
  makeExtraction({
    title: 'Pears',
    articleMarkdown: `# Pears\n\n${articleMarkdown}`,
    articleText: `Pears\n\n${articleText}`,
    ...more,
  });
const join = (...pages) => pages.reduce((first, next) => applyEdit(first, joinPage(first, next)));

test('a later page’s footnotes are numbered on, in Markdown and in plain text', () => {
  const joined = join(page('a[^1] b[^2]\n\n[^1]: one\n\n[^2]: two'), page('c[^1] d[^1]\n\n[^1]: three'));
  expect(joined.articleMarkdown).toBe('# Pears\n\na[^1] b[^2]\n\n[^1]: one\n\n[^2]: two\n\nc[^3] d[^3]\n\n[^3]: three');
  expect(joined.articleText).toBe('Pears\n\na[1] b[2]\n\n[1] one\n\n[2] two\n\nc[3] d[3]\n\n[3] three');
});

test('the standfirst and lead picture that each page repeats stand once', () => {
  const withLead = (body) =>
    page(
      `**Ninety years of notebooks, read from cover to cover**\n\n![Wall](https://a.example/w.png)\n\nThe wall\n\n${body}`,
      `Ninety years of notebooks, read from cover to cover\n\nThe wall\n\n${body}`,
    );
  const { articleMarkdown, articleText } = withLead('One\n\nTwo\n\nThree');
  expect(join(...['One', 'Two', 'Three'].map(withLead))).toMatchObject({ articleMarkdown, articleText });
});

test('a post keeps its author, who also opened the page before', () => {
  const joined = join(page('**Wren**\n\nOne', 'Wren\n\nOne'), page('**Wren**\n\nTwo', 'Wren\n\nTwo'));
  expect(joined.articleText).toBe('Pears\n\nWren\n\nOne\n\nWren\n\nTwo');
});

test('code that looks like a footnote is left alone', () => {
  const markdown = 'c[^1] `[^1]` \\[^1]\n\n```\nlist[1] = /[^1]/\n```\n\n[^1]: two';
  const text = 'c[1] [^1] [^1]\n\nlist[1] = /[^1]/\n\n[1] two';
  const joined = join(page('a[^1]\n\n[^1]: one'), page(markdown, text));
  expect(joined.articleMarkdown).toContain(markdown.replace('c[^1]', 'c[^2]').replace('[^1]:', '[^2]:'));
  expect(joined.articleText).toContain(text);
});

test('whatever the pages’ labels, an independent parser gives each mark its own note', () => {
  const labels = fc.uniqueArray(fc.constantFrom('1', '2', '3', '7', 'a', 'note', '1_2'), { maxLength: 4 });
  fc.assert(
    fc.property(fc.array(labels, { minLength: 2, maxLength: 5 }), (pages) => {
      const bodies = pages.map((own, at) =>
        [
          `Page ${at}`,
          ...own.map((label) => `cites[^${label}]`),
          ...own.map((label) => `[^${label}]: of ${at} ${label}`),
        ].join('\n\n'),
      );
      const html = new MarkdownIt().use(footnote).render(join(...bodies.map((body) => page(body))).articleMarkdown);
      expect(html.match(/of \d \w+/g) ?? []).toEqual(
        pages.flatMap((own, at) => own.map((label) => `of ${at} ${label}`)),
      );
    }),
  );
});

test('the headline is dropped with its words, unless it names a part', () => {
  const first = page('a', 'a', { wordCount: 2 });
  const titled = (title) =>
    makeExtraction({ title, articleMarkdown: `# ${title}\n\nb`, articleText: `${title}\n\nb`, wordCount: 4 });
  expect(join(first, titled('Pears, page 2'))).toMatchObject({ articleMarkdown: '# Pears\n\na\n\nb', wordCount: 3 });
  expect(join(first, titled('The top wall'))).toMatchObject({
    articleMarkdown: '# Pears\n\na\n\n## The top wall\n\nb',
    wordCount: 6,
  });
});

test('only the later article’s pictures and links are added, once each and under ids of their own', () => {
  const first = page('a', 'a', {
    images: [{ src: 'one' }, { src: 'teaser', inArticle: false }],
    links: [{ href: 'home' }],
  });
  const joined = join(
    first,
    page('b', 'b', {
      images: [{ src: 'logo', inArticle: false }, { src: 'one' }, { src: 'teaser' }, { src: 'two' }],
      links: [{ href: 'menu' }, { href: 'cited', inArticle: true }],
    }),
  );
  expect(joined.images.map(({ src, inArticle, extractionId }) => [src, inArticle, extractionId])).toEqual(
    ['one', 'teaser', 'two'].map((src) => [src, true, first.id]),
  );
  expect(new Set(joined.images.map(({ id }) => id)).size).toBe(3);
  expect(joined.links.map(({ href }) => href)).toEqual(['home', 'cited']);
});

test('a page that was already added is a repeat, though its footnotes were renumbered', () => {
  const second = page('b[^1]\n\n[^1]: two');
  const first = page('a[^1]\n\n[^1]: one');
  expect([isRepeat(first, second), isRepeat(join(first, second), second)]).toEqual([false, true]);
});

test.each([
  ['https://www.journal.example/orchard/2', true],
  ['https://other.example/orchard/2', false],
  ['https://pages.journal.example/2', false],
  ['javascript:next()', false],
])('%s is followed: %s', (nextPageUrl, isFollowed) => {
  expect(missingPageOf(makeExtraction({ nextPageUrl }))?.url).toBe(isFollowed ? nextPageUrl : undefined);
});
