// Two copies of the app, and the real sync server between them.
import { hostname } from 'node:os';
import { articlePage, PARAGRAPHS } from '../factories/page';
import { seriousFaults } from '../support/accessibility';
import { openApp } from '../support/app';
import { readerOf } from '../support/reader';
import { startSite } from '../support/site';
import { tempFolder } from '../support/temp-folder';
import { until } from '../support/until';
import { startServerProcess } from '../sync/support/server-process';

const DATA_DIR = tempFolder();

let phone;
let tablet;
let site;
let server;
beforeAll(async () => {
  [phone, tablet, server] = await Promise.all([openApp(), openApp(), startServerProcess({ DATA_DIR })]);
  site = await startSite({ '/story': articlePage('<img src="/64x48.png" alt="A pear">') });
});
afterAll(() => Promise.all([phone.close(), tablet.close(), site.close(), server.stop()]));
afterEach(() => expect([...phone.pageErrors, ...tablet.pageErrors]).toEqual([]));

const syncSwitch = (app) => app.page.getByRole('switch', { name: 'Cloud sync' });
const storyRow = (app) => app.button(/Notes from the orchard/).first();
const pictureRequests = () => site.requests.filter(({ path }) => path === '/64x48.png').length;

async function expectAccessible({ page }) {
  expect(await seriousFaults(page)).toEqual([]);
}

async function syncNow(app) {
  await app.openTab('Settings');
  await app.button('Sync now').click();
}

test('the first device creates a library, after its mistakes are explained', async () => {
  await phone.openTab('Settings');
  await syncSwitch(phone).click();
  await phone.field('Server address').fill('http://sync.example');
  await phone.button('Create library').click();
  await phone.text('Use an https:// address').waitFor();
  await phone.text('A set-up key has 20 letters and digits.').waitFor();

  await phone.field('Server address').fill(new URL(server.url).host);
  await phone.field('Set-up key').fill('A'.repeat(20));
  await phone.button('Create library').click();
  await phone.text('That is not this server’s set-up key.').waitFor();
  await expectAccessible(phone);

  await phone.field('Set-up key').fill(server.setupKey.toLowerCase());
  await phone.button('Create library').click();
  await phone.text(/^\d+ \w+ \d{4}, \d\d:\d\d$/).waitFor();
  expect(await syncSwitch(phone).isChecked()).toBe(true);
});

test('a second device joins with a code, and reads an item saved on the first', async () => {
  await phone.button('Add a device').click();
  const code = await phone.text(/^\w{4}-\w{4}$/).textContent();
  await expectAccessible(phone);
  await phone.button('Close').click();
  await tablet.openTab('Settings');
  await syncSwitch(tablet).click();
  await tablet.field('Server address').fill(server.url);
  await tablet.field('Set-up key').fill(server.setupKey);
  await tablet.button('Create library').click();
  await tablet.text('This server already has a library').waitFor();
  await tablet.button('Join with a code').click();
  await tablet.field('Pairing code').fill(code);
  await tablet.button('Join library').click();
  await tablet.button('Sync now').waitFor();

  await phone.openTab('Extract');
  await phone.extract(site.at('/story'));
  await phone.save();
  await phone.back();
  // The phone sends it unasked, a moment after the save.
  await until(async () => {
    await syncNow(tablet);
    await tablet.openTab('Library');
    return storyRow(tablet).isVisible();
  });

  const fetchedByPhone = pictureRequests();
  await storyRow(tablet).click();
  await readerOf(tablet).getByText(PARAGRAPHS[0]).waitFor();
  await until(() => pictureRequests() > fetchedByPhone);
  await tablet.back();
});

test('with the server down, Settings says so and the library still opens', async () => {
  await server.stop();
  await syncNow(tablet);
  await tablet.text(/refused the connection/).waitFor();
  await tablet.openTab('Library');
  await storyRow(tablet).waitFor();

  server = await startServerProcess({ DATA_DIR, PORT: new URL(server.url).port });
  await syncNow(tablet);
  await tablet.text('Sync failed').waitFor({ state: 'hidden' });
});

test('a device that another unpairs is told so, and keeps its items', async () => {
  await phone.openTab('Settings');
  await phone.button('Devices').click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: `Unpair ${hostname().slice(0, 60)}` })
    .click();
  await phone.button('Unpair').click();
  await phone.text(/^This device$/).waitFor();
  await expectAccessible(phone);

  await syncNow(tablet);
  await tablet.button('Pair again').waitFor();
  await tablet.button('Unpair this device').click();
  await tablet.button('Unpair').click();
  await tablet.button('Sync now').waitFor({ state: 'hidden' });
  expect(await syncSwitch(tablet).isChecked()).toBe(false);
  await tablet.openTab('Library');
  await storyRow(tablet).waitFor();
});
