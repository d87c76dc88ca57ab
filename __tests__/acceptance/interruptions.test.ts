// What the user has opened or typed stays, whatever happens to the screen under it.
import { articlePage, PARAGRAPHS } from '../factories/page';
import { numberedParagraphs, storyPage } from '../factories/reader-pages';
import { openApp, PHONE } from '../support/app';
import { heldRoute, startSite } from '../support/site';

let app, site;
beforeAll(async () => {
  site = await startSite({ '/': articlePage('<img src="/pear-300x200.png" alt="Pear"><img src="/wall-200x100.png">') });
  app = await openApp();
});
beforeEach(async () => {
  await app.page.setViewportSize(PHONE);
  await app.restart();
});
afterEach(() => expect(app.pageErrors).toEqual([]));
afterAll(() => Promise.all([app.close(), site.close()]));

const turnPhone = () => app.page.setViewportSize({ width: PHONE.height, height: PHONE.width });
const dialog = () => app.page.getByRole('dialog').last();

test('the search of Links and the filters of Images outlast another section, and end with the Result', async () => {
  await app.extract(site.at('/'));
  await app.openTab('Links');
  await app.button('Search links').click();
  await app.field('Search links').fill('archive');
  await app.openTab('Images');
  await app.checkbox('Missing alt 1').click();
  await app.openTab('Links');
  await app.text(/^1 link$/).waitFor();
  expect(await app.field('Search links').inputValue()).toBe('archive');
  await app.openTab('Images');
  await app.text('1 of 2').waitFor();

  await app.back();
  await app.button(/^Notes from the orchard/).click();
  await app.openTab('Images');
  await app.text('2 images').waitFor();
});

test('links that added pages bring are found by a search that was typed before them', async () => {
  const second = heldRoute(storyPage(2));
  Object.assign(site.routes, { '/story': storyPage(1, '/story/2'), '/story/2': second });
  await app.extract(site.at('/story'));
  await app.button('Add the rest').click();
  await app.openTab('Links');
  await app.button('Search links').click();
  await app.field('Search links').fill('gate');
  await app.text(/^1 link$/).waitFor();
  second.release();
  await app.button(/^gate 2/).waitFor();
});

test('the offline files stay open when turning the phone takes the header away', async () => {
  await app.extract(site.at('/'));
  await app.save();
  await app.text('2 assets').click();
  await turnPhone();
  await app.text(/^Fetched/).waitFor({ state: 'hidden' });
  await dialog().getByText('All its images and sources are on this device.').waitFor();
});

test('the export of images stays open when downloads start behind it', async () => {
  site.routes['/held'] = articlePage('<img src="/pear-300x200.png" alt="Pear"><script src="/held.js"></script>');
  site.routes['/held.js'] = { type: 'text/javascript' };
  await app.extract(site.at('/held'));
  await app.openTab('Images');
  site.routes['/held.js'] = () => undefined;
  await app.button('Export').click();
  await app.page.locator('[aria-label="Save to Library"]').dispatchEvent('click');
  await app.page.locator('[role=progressbar][aria-label=Downloading]').waitFor();
  await dialog().getByText('Export 1 image').waitFor();
});

test('the contents stay open when the final article replaces the early one', async () => {
  const script = heldRoute({ type: 'text/javascript', body: `late.innerHTML = '<h2>Winter</h2><p>${PARAGRAPHS[0]}'` });
  site.routes['/late.js'] = script;
  site.routes['/slow'] = articlePage(
    `${numberedParagraphs(20)}<div id="late"></div><script async src="/late.js"></script>`,
  );
  await app.submit(site.at('/slow'));
  await app.text('Still loading').waitFor();
  await app.button('Contents').click();
  script.release();
  await app.text('Still loading').waitFor({ state: 'hidden' });
  await dialog().getByText('Winter').waitFor();
});

test('addresses typed for Batch outlast a change to the queue and a turn of the phone', async () => {
  const box = app.field(/^Web addresses/);
  await app.openTab('Batch');
  await box.fill(site.at('/'));
  await app.button('Add').click();
  await app.text('Added 1 address.').waitFor();
  await box.fill('half.typed/addr');
  await app.button('Queue options').click();
  await turnPhone();
  await app.button('Remove all').click();
  await app.text('The queue is empty').waitFor();
  expect(await box.inputValue()).toBe('half.typed/addr');
});
