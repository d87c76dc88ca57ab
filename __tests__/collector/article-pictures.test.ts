import { articlePage, htmlPage, paragraphs } from '../factories/page';
import { setUpCollector } from '../support/collector';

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
])('writes a photograph’s credit in %s in both formats', async (_, write) => {
  const { articleText, articleMarkdown } = await collect(articlePage(write('Photo: Vale Pictures')));
  expect(articleText).toContain('Photo: Vale Pictures');
  expect(articleMarkdown).toContain(`![The wall](${at('wall.png')})\n\nPhoto: Vale Pictures`);
});

test.each([
  '<object type="image/svg+xml" data="plan.svg" title="The plan"></object>',
  '<embed src="plan.svg" aria-label="The plan">',
])('writes %s as a picture', async (embedded) => {
  const page = await collect(
    htmlPage(`<article><h1>Notes</h1>${paragraphs(0, 2)}${embedded}${paragraphs(2)}</article>`),
  );
  expect(page.articleMarkdown).toContain(`![The plan](${at('plan.svg')})`);
  expect(page.images).toMatchObject([{ src: at('plan.svg'), inArticle: true }]);
});
