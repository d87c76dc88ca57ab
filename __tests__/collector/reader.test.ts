// The built reader, here because these tests also run in WebKit. The test stands in for the app.
import { withoutHeadline } from '~/lib/article/facts';
import { readerEventSchema } from '~/types/reader';
import bundle from '~/viewer/dist/reader.json';
import { articlePage } from '../factories/page';
import { numberedParagraphs, richPage } from '../factories/reader-pages';
import { setUpCollector } from '../support/collector';
import { selecting } from '../support/reader';
import { startSite } from '../support/site';
import { eventually } from '../support/until';
import { driveViewer } from '../support/viewer';

const { collect, run } = setUpCollector();
const { load, tell, heard, texts } = driveViewer({ collect, run }, bundle, readerEventSchema);
let site;
let rich;
let long;
beforeAll(async () => {
  site = await startSite();
  rich = await collect(richPage());
  long = await collect(articlePage(numberedParagraphs(200)));
});
afterAll(() => site.close());

const inForm = (page, form) => ({
  form,
  text: withoutHeadline(form === 'plain' ? page.articleText : page.articleMarkdown),
  markdown: withoutHeadline(page.articleMarkdown),
  address: 'https://journal.example/',
  direction: 'ltr',
  language: 'en',
  captions: [],
});

async function open(page, state = {}) {
  await load(site.at('/files/'));
  const intro = { byline: '', length: '', offersWholePage: false };
  const looks = { typeface: { size: 17, serif: false, lineHeight: 1.6 }, bars: { top: 0, bottom: 0, folded: false } };
  const empty = { opening: 0, pictureSizes: {}, highlights: [], search: { query: '' } };
  await tell({ changed: { article: inForm(page, 'formatted'), intro, ...looks, ...empty, ...state } });
  await heard('placed');
}

async function quoteOf(from, to?) {
  await run(selecting(from, to));
  return (await heard('selection')).quote;
}

test('a selection across blocks becomes a highlight that shows in every form', async () => {
  await open(rich);
  const quotes = [await quoteOf('half a kilogram', 'Weigh each'), await quoteOf('About 10', 'one in ten')];
  expect(quotes[0].exact).toBe('half a kilogram light\n\nPick from the top down.\nWeigh each');
  const gone = { exact: 'Words that are not there', prefix: '', suffix: '', start: 0 };
  const highlights = [...quotes, gone].map((quote, id) => ({ ...quote, id: `h${id}`, colour: 'blue', note: '' }));
  for (const form of ['plain', 'source', 'formatted']) {
    await tell({ changed: { highlights, article: inForm(rich, form) } });
    expect((await heard('placed')).ids).toEqual(['h1', 'h0']);
    expect((await texts('[data-id=h0]')).join('')).toMatch(/^half a kilogram light[^]*Pick from[^]*Weigh each$/);
  }
  await run(`getSelection().removeAllRanges(); document.querySelector('mark').click()`);
  expect(await heard('openHighlight')).toMatchObject({ id: 'h1' });
  await tell({ changed: { highlights: [] } });
  expect(await texts('mark')).toEqual([]);
});

test('Find ignores case and accents, crosses markup, and goes round', async () => {
  await open(rich, { search: { query: 'THAN ONE ín' } });
  expect([(await heard('matches')).count, await texts('.current')]).toEqual([1, ['than ', 'one in']]);
  await tell({ changed: { search: { query: 'one for the' } } });
  await tell({ command: { type: 'stepMatch', by: -1 } });
  expect(await heard('matches')).toMatchObject({ count: 2, current: 1 });
  await tell({ changed: { search: { query: 'ladder груши', orWords: true } } });
  expect(await texts('.match')).toEqual(['ladder', 'Груши']);
});

test('the passage in view stays through another form and size, and is where it opens next time', async () => {
  const top = () =>
    run(`return [...document.querySelectorAll('article > *')]
      .find((one) => one.textContent.endsWith('Season 8')).getBoundingClientRect().top`);
  await open(long);
  await tell({ command: { type: 'showHeading', index: 7 } });
  const changes = [{ article: inForm(long, 'plain') }, { typeface: { size: 24, serif: true, lineHeight: 1.85 } }];
  for (const changed of changes) {
    await tell({ changed });
    expect(Math.abs(await top())).toBeLessThan(30);
  }
  await open(long, { opening: (await heard('position')).position });
  expect(Math.abs(await top())).toBeLessThan(30);
});

test('it asks the app for pictures and links, and loads only from the files folder', async () => {
  const [first, second] = ['/30x20.png', '/40x20.png'].map((path) => site.at(path));
  await open({ articleMarkdown: `# a\n\n![One](${first}) ![Two](${second}) [Ledger](${site.at('/ledger')})` });
  await eventually(async () =>
    expect(await run('return said')).toContainEqual({ type: 'wantPictures', addresses: [first, second] }),
  );
  await run(`document.querySelector('a').click();
    document.body.insertAdjacentHTML('beforeend', '<i onclick="window.ran = true"></i>');
    document.querySelector('i').click();`);
  expect((await heard('openLink')).href).toBe(site.at('/ledger'));
  await tell({ command: { type: 'picture', src: first, uri: site.at('/files/30x20.png') } });
  await tell({ command: { type: 'picture', src: second, uri: second } });
  await eventually(async () => expect([await texts('.loaded'), await texts('.missing')]).toEqual([[''], ['Two']]));
  expect([site.requests.map(({ path }) => path), await run('return !!window.ran')]).toEqual([
    ['/files/30x20.png'],
    false,
  ]);
});
