import { articlePage, htmlPage, paragraphs } from '../factories/page';
import { setUpCollector } from '../support/collector';
import { decode, PARSERS } from './fixtures/writing/rendering';

const { collect, at } = setUpCollector();

const WALL = '<img src="wall.png" alt="The wall">';
const figure = (caption) => `<figure>${WALL}<figcaption>${caption}</figcaption></figure>`;

test('counts the lead, middle and last pictures as the article’s, and no others', async () => {
  const picture = (name) => `<img src="${name}.png" alt="" width="600" height="400">`;
  const { images } = await collect(
    htmlPage(`${picture('logo')}<main><article><header><h1>Notes from the orchard</h1><div class="byline">${picture('portrait')} By Wren Ashby</div>
      <figure>${picture('lead')}<figcaption>The south slope</figcaption></figure></header>
      <div class="body">${paragraphs(0, 2)}${picture('middle')}<div class="advert">${picture('advert')}</div>${paragraphs(2)}
      <p>${picture('last')}</p></div></article><div><a href="/next">${picture('teaser')}<h3>Cider week</h3></a></div></main>`),
  );
  const inArticle = images.filter((image) => image.inArticle).map(({ src }) => /(\w+)\.png/.exec(src)[1]);
  expect(inArticle).toEqual(['lead', 'middle', 'last']);
});

test.each([
  'The top wall in May',
  'Figure 2: Days of frost. © Vale Observatory',
  'Days of frost. Source: the notebooks',
])('writes the caption “%s” beneath its picture', async (caption) => {
  const { articleText, articleMarkdown } = await collect(articlePage(figure(caption)));
  expect(articleText).toContain(caption);
  expect(articleMarkdown).toContain(`![The wall](${at('wall.png')})\n\n${caption}`);
});

test.each([
  ['a figure', figure],
  ['a box', (caption) => `<div class="wp-caption">${WALL}<p class="wp-caption-text">${caption}</p></div>`],
])('makes a photograph’s credit in %s the title of its picture', async (_, write) => {
  const { articleText, articleMarkdown } = await collect(articlePage(write('Photo: Vale Pictures')));
  expect(articleText).not.toContain('Vale Pictures');
  expect(articleMarkdown).toContain(`![The wall](${at('wall.png')} "Photo: Vale Pictures")`);
});

test('makes a credited caption in a long story the title of its picture', async () => {
  const caption = 'The top wall in May. © Vale Pictures';
  const html = articlePage(paragraphs().repeat(4) + figure(caption) + paragraphs().repeat(4));
  const { articleText, articleMarkdown } = await collect(html);
  expect(articleText).not.toContain('in May');
  expect(articleMarkdown).toContain(`"${caption}")`);
});

test('a credited caption stays in the text if no picture can carry it', async () => {
  const film =
    '<figure><video src="wall.mp4"></video><figcaption>© Vale Pictures, the wall in May</figcaption></figure>';
  expect((await collect(articlePage(film))).articleText).toContain('the wall in May');
});

test.each(PARSERS)('a picture’s title stays text in %s', async (_, render) => {
  const title = '© "Vale" \\ <b>`x`</b> $1 $2 &amp; (a)';
  const { articleMarkdown } = await collect(articlePage(figure(title.replace(/&/g, '&amp;').replace(/</g, '&lt;'))));
  expect(decode(/<img [^>]*title="([^"]*)"/.exec(render(articleMarkdown))[1])).toBe(title);
});
