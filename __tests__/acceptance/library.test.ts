import { articlePage } from '../factories/page';
import { seriousFaults } from '../support/accessibility';
import { openApp } from '../support/app';
import { openDevice } from '../support/device';
import { databaseHolds, filesIn, saveItem, STYLESHEET } from '../support/library';
import { png, startSite } from '../support/site';
import { eventually } from '../support/until';

const EMPTY = 'No saved pages yet. Extract a page and tap Save.';
const ORCHARD = 'Notes from the orchard';
const TIDES = 'A year of tides';

const ORCHARD_PAGE = articlePage('<img src="/pear.png" alt="A ripe pear"><img src="/pixel-1x1.png" alt="">', {
  head: `<meta name="description" content="Ninety years of harvests"><link rel="stylesheet" href="/site.css">
    <style>@font-face { font-family: "Field Serif"; src: url(/field.woff2) }</style>`,
});
const TIDES_PAGE = articlePage('<p>The estuary empties twice a day, and the barnacles close.</p>', { headline: TIDES });
const PEAR = { type: 'image/png', body: png(320, 200) };

let site;
let app;
beforeEach(async () => {
  site = await startSite({ ...STYLESHEET, '/orchard': ORCHARD_PAGE, '/tides': TIDES_PAGE, '/pear.png': PEAR });
  app = await openApp();
});
afterEach(async () => {
  await app.close();
  await site.close();
  expect(app.pageErrors).toEqual([]);
});

const row = (title) => app.button(new RegExp(`^${title}`));
const gone = (locator) => locator.waitFor({ state: 'hidden' });
const downloads = () => filesIn(app.dataFolder).filter((path) => path.startsWith('items'));

async function save(address, assets) {
  await app.extract(address);
  await app.save();
  await app.text(assets).waitFor();
  await app.back();
}

async function openLibrary() {
  await app.openTab('Library');
  await app.field('Search the library').waitFor();
}

async function swipe(title) {
  // Waits until the list has placed it.
  await row(title).hover();
  const { x, y, width } = await row(title).boundingBox();
  await app.page.mouse.move(x + width - 70, y + 30);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 10, y + 30, { steps: 12 });
  await app.page.mouse.up();
}

async function expectAccessible() {
  expect(await seriousFaults(app.page)).toEqual([]);
}

async function lookAtEverySection() {
  await app
    .viewer('Article')
    .getByText(/^The orchard was planted/)
    .waitFor();
  await app.openTab('HTML');
  await app.viewer('HTML').getByText('<html').first().waitFor();
  await app.openTab('Images');
  await app.page.waitForFunction('[...document.images].some((image) => image.naturalWidth === 320)');
  const sections = {
    Links: 'Archive',
    Fonts: 'Field Serif',
    Metadata: 'Ninety years of harvests',
    Headers: 'content-type',
    Sources: 'site.css',
  };
  for (const [section, text] of Object.entries(sections)) {
    await app.openTab(section);
    await app.text(text).first().waitFor();
  }
  await app.button(/site\.css/).click();
  await app.viewer('CSS').getByText('body { margin: 0 }').waitFor();
}

test('check 7: a saved item opens offline with every section and its pictures, and makes no request', async () => {
  await save(site.at('/orchard'), '2 assets');
  await app.page.reload();
  await app.field('Web address').fill(site.at('/tides'));
  await app.setOffline(true);
  await app.text('Offline — library still available.').waitFor();
  expect(await app.button('Extract').isDisabled()).toBe(true);

  site.requests.length = 0;
  await openLibrary();
  await row(ORCHARD).click();
  await lookAtEverySection();

  // The same holds with a network.
  await app.restart();
  await openLibrary();
  await row(ORCHARD).click();
  await lookAtEverySection();
  expect(site.requests).toEqual([]);
});

test('check 8: a word of one article lists exactly that item', async () => {
  await save(site.at('/orchard'), '2 assets');
  await save(site.elsewhere('/tides'), '0 assets');
  await openLibrary();
  await app.text('2 pages').waitFor();

  await app.field('Search the library').fill('barnacles');
  await app.text('1 page').waitFor();
  await row(TIDES).waitFor();
  await gone(row(ORCHARD));
  await expectAccessible();

  await app.button(/^Domain/).click();
  await app.radio(/^localhost/).click();
  await app.text('No pages match').waitFor();
  await app.button('Clear search').click();
  await row(ORCHARD).waitFor();
  await gone(row(TIDES));
});

test('check 12: swiping and deleting removes the item and its files, and shows the empty state', async () => {
  await save(site.at('/orchard'), '2 assets');
  await openLibrary();
  expect(downloads()).toHaveLength(2);

  await swipe(ORCHARD);
  await app.button('Delete').click();
  await app.text(EMPTY).waitFor();
  await app.toast('Page deleted');
  await eventually(() => expect([downloads(), databaseHolds(app.dataFolder, 'south slope')]).toEqual([[], false]));
  await app.page.reload();
  await app.openTab('Library');
  await app.text(EMPTY).waitFor();
  await eventually(() => expect(filesIn(app.dataFolder)).toEqual([]));
});

test('a long list keeps its place after Back, and shows a new page after it was scrolled to its end', async () => {
  await app.close();
  app = await openApp({
    async beforeLoad(_page, folder) {
      const device = openDevice({ folder });
      for (let part = 1; part <= 90; part++) await saveItem(device, { title: `Part ${part} of 90` });
      device.kill();
    },
  });
  await openLibrary();
  await app.button(/^Sort/).click();
  await app.radio('Title').click();
  await row('Part 2 of').hover();
  const scrollTo = (title) =>
    eventually(async () => {
      await app.page.mouse.wheel(0, 1500);
      expect(await row(title).count()).toBe(1);
    });
  await scrollTo('Part 90 of');

  await row('Part 88 of').hover();
  const place = await row('Part 88 of').boundingBox();
  await row('Part 88 of').click();
  await app.text('Saved ✓').waitFor();
  await app.back();
  // The list may still have been measuring the rows above it.
  await eventually(async () => {
    expect(Math.abs((await row('Part 88 of').boundingBox()).y - place.y)).toBeLessThan(place.height);
  });

  await app.openTab('Extract');
  site.routes['/last'] = articlePage('', { headline: 'Part 100, an afterword' });
  await save(site.at('/last'), '0 assets');
  await openLibrary();
  await app.text('91 pages').waitFor();
  await row('Part 88 of').hover();
  await scrollTo('Part 100');
});

test('a file that fails is marked, with its reason, and can be retried', async () => {
  await app.extract(site.at('/orchard'));
  // The reader may have fetched the picture already.
  site.routes['/site.css'] = { status: 503 };
  await app.save();
  await app.text('1 not downloaded').click();
  await app.text(/status 503/).waitFor();

  Object.assign(site.routes, STYLESHEET);
  await app.button('Retry').click();
  await app.text('All its images and sources are on this device.').waitFor();
  expect(downloads()).toHaveLength(2);
});

test('an item whose files are due fetches them when it is opened', async () => {
  await save(site.at('/orchard'), '2 assets');
  // As sync leaves it.
  await app.page.goto('about:blank');
  for (const change of ['downloads SET local_path = NULL', 'extractions SET files_due = 1'])
    await eventually(() => app.query(`UPDATE ${change}`));
  await app.restart();
  await openLibrary();
  await app.text('0 assets').click();
  await app.text('2 assets').waitFor();
  expect(downloads()).toHaveLength(2);
});

test('Download in the source viewer keeps a linked file with its page, and hands out an inline one', async () => {
  await app.extract(site.at('/orchard'));
  await app.openTab('Sources');
  await app.button(/Inline style/).click();
  const [inline] = await Promise.all([app.page.waitForEvent('download'), app.button('Download').click()]);
  expect(inline.suggestedFilename()).toBe('Inline style.css');
  await app.back();

  await app.button(/site\.css/).click();
  await app.button('Download').click();
  await app.text(/KB · Downloaded/).waitFor();
  await app.back();
  await app.text('1 asset').waitFor();
  expect(downloads()).toEqual([expect.stringMatching(/\/site\.css$/)]);
});
