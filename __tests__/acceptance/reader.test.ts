import { articlePage, PARAGRAPHS } from '../factories/page';
import { numberedParagraphs, richPage, signInPage, storyPage } from '../factories/reader-pages';
import { seriousFaults } from '../support/accessibility';
import { openApp, PHONE } from '../support/app';
import { readerOf } from '../support/reader';
import { heldRoute, startSite } from '../support/site';
import { eventually, until } from '../support/until';

let app;
let site;
beforeAll(async () => {
  site = await startSite({
    '/': richPage(),
    '/sign-in': signInPage(),
    '/long': articlePage(numberedParagraphs(200).replace(/Entry (\d+)/g, '<a href="/entry-$1">$&</a>')),
  });
  app = await openApp();
});
beforeEach(() => app.restart());
afterAll(async () => {
  await app.close();
  await site.close();
  expect(app.pageErrors).toEqual([]);
});

const reader = () => readerOf(app);
const link = (name) => reader().getByRole('link', { name, exact: true });

async function copied() {
  await app.page.evaluate('navigator.clipboard.writeText("")');
  await app.button('Copy').click();
  await until(app.clipboard);
  return app.clipboard();
}

/** Resolves once the text stands this near to the top of the reader. */
function nearTop(text, points = 60) {
  return eventually(async () => {
    const [tabs, passage] = [
      await app.page.getByRole('tablist').last().boundingBox(),
      await reader()
        .getByText(text)
        .evaluate((one) => one.getBoundingClientRect()),
    ];
    expect(Math.abs(passage.y - tabs.y - tabs.height)).toBeLessThan(points);
  });
}

async function jumpTo(heading) {
  await app.button('Contents').click();
  await app.page.getByRole('dialog').getByRole('button', { name: heading, exact: true }).click();
  await nearTop(new RegExp(`${heading}$`));
}

test('check 3: Markdown is copied with its headings, and a toast confirms it', async () => {
  await app.extract(site.at('/'));
  await reader()
    .getByText(/^\d+ words · 1 min read$/)
    .waitFor();
  await reader().getByText('Orchard desk · 14 May 2026').waitFor();
  await app.radio('Plain').click();
  expect(await copied()).toMatch(/^Notes from the orchard\n\nThe orchard/);
  await app.radio('Markdown').click();
  const markdown = await copied();
  await app.toast('Markdown copied');
  expect(markdown.match(/^#+ .*/gm).slice(0, 3)).toEqual([
    '# Notes from the orchard',
    '## Counting the crop',
    '### What to bring',
  ]);
});

test('it opens formatted, with footnotes, pictures, Find, its source and the whole page at hand', async () => {
  await app.extract(site.at('/'));
  await link('Footnote 1').click();
  await reader().getByRole('dialog').getByText('Counted on three trees').waitFor();
  await reader().getByRole('button', { name: 'Close' }).click();
  expect(await reader().getByText('Notes from the orchard').count()).toBe(0);

  await reader().getByAltText('The top wall in May').and(reader().locator('.loaded')).click();
  await app
    .text(/900\s?×\s?500/)
    .first()
    .waitFor();
  await app.back();
  await link('the plans').click();
  await reader().getByText('A plan of the new row').waitFor();

  await app.button('Find').click();
  await app.field('Find in the article').fill('one for the');
  await app.text(/^[12] of 2$/).waitFor();
  expect(await seriousFaults(app.page)).toEqual([]);
  await app.button('Close Find').click();
  await app.button('Text settings').click();
  await app.page.getByRole('switch', { name: 'Markdown source' }).click();
  await reader().getByText('## What comes next').waitFor();

  await reader().getByRole('button', { name: 'Whole page' }).click();
  await reader().getByText('All rights reserved.').waitFor();
  expect(await copied()).toContain('All rights reserved.');
  await app.button('Back to the article').click();
  expect(await copied()).not.toContain('All rights reserved.');

  await app.back();
  await app.extract(site.at('/sign-in'));
  await reader().getByText('No main article found').waitFor();
  await reader().getByText('Forgotten your password?').waitFor();
});

test('the header folds away on scrolling down and returns on scrolling up, in the article and in a list', async () => {
  const isInView = async (control) => {
    const { y, height } = await control.boundingBox();
    return y + height > 0 && y < PHONE.height;
  };
  const scrollUntil = (by, controls, inView) =>
    eventually(async () => {
      await app.page.mouse.move(200, 600);
      await app.page.mouse.wheel(0, by);
      for (const control of controls) expect(await isInView(control)).toBe(inView);
    });
  const header = [app.button('Back'), app.page.getByRole('tab', { name: 'HTML' })];
  await app.extract(site.at('/long'));
  await jumpTo('Season 8');
  await app.openTab('Links');
  await scrollUntil(60, header, false);
  await scrollUntil(-30, header, true);
  await app.openTab('Article');
  await nearTop(/Season 8$/);
  await scrollUntil(60, [...header, app.button('Copy')], false);
  await scrollUntil(-30, [...header, app.button('Copy')], true);
});

test('the final result keeps the reader’s place, and is what sharing meanwhile gets', async () => {
  const late = `<p>A late paragraph arrived. ${PARAGRAPHS.join(' ')}</p>`.repeat(5);
  const script = `document.querySelector('h1').insertAdjacentHTML('afterend', ${JSON.stringify(late)})`;
  const { release } = (site.routes['/late.js'] = heldRoute({ type: 'text/javascript', body: script }));
  site.routes['/slow'] = articlePage(numberedParagraphs(100), { head: '<script async src="/late.js"></script>' });

  await app.submit(site.at('/slow'));
  await app.text('Still loading').waitFor();
  await jumpTo('Season 4');
  await app.button('Share').click();
  await app.radio('.txt').click();
  await app.button('Share .txt').click();
  await app.text('Waiting for the page to finish loading…').waitFor();
  const download = app.page.waitForEvent('download');
  release();
  const stream = await (await download).createReadStream();
  expect(Buffer.concat(await stream.toArray()).toString()).toContain('A late paragraph arrived.');
  await app.text('Still loading').waitFor({ state: 'hidden' });
  await nearTop(/Season 4$/);
});

test('an article that is split over pages says so, and adding the rest can be cancelled and taken up again', async () => {
  Object.assign(site.routes, {
    '/story': storyPage(1, '/story/2'),
    '/story/2': storyPage(2, '/story/3'),
    '/story/3': () => undefined,
  });
  await app.extract(site.at('/story'));
  await app.text('This article has more pages.').waitFor();
  await app.button('Add the rest').click();
  await app.text('1 page added. Fetching the next page…').waitFor();
  await app.button('Cancel').click();
  site.routes['/story/3'] = storyPage(3);
  await app.button('Add the rest').click();
  await app.toast('1 page added');
  await app.text(/has more pages|Fetching the next/).waitFor({ state: 'hidden' });
  expect((await copied()).match(/Part \d/g)).toEqual(['Part 1', 'Part 2', 'Part 3']);
});
