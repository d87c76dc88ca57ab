import { articlePage } from '../factories/page';
import { openApp } from '../support/app';
import { chooseFile, receiveFile } from '../support/files-in-and-out';
import { startSite } from '../support/site';

let app, site;
beforeAll(async () => {
  site = await startSite({
    '/quinces': articlePage('<img src="/pear-320x200.png" alt="A pear">', { headline: 'Quinces' }),
  });
  app = await openApp();
});
afterAll(() => Promise.all([app.close(), site.close()]));

const tap = (name) => () => app.button(name).click();

test('an imported page keeps its tags and date through a backup, Delete all data and a restore', async () => {
  const pocket = `title,url,time_added,tags\nJam ideas,${site.at('/quinces')},1425204000,fruit|jam\nPrint,javascript:print(),,`;
  await app.openTab('Batch');
  await chooseFile(app, tap('Import a file'), 'part_000000.csv', pocket);
  await app.text('1 entry left out').first().waitFor();
  await app.button('Add 1 address').click();
  await app.button('Start').click();
  await app.text('1 of 1 done').waitFor();
  await chooseFile(app, tap('Import a file'), 'part_000000.csv', pocket);
  await app.text('1 already saved').waitFor();
  await app.button('Close').click();
  await app.openTab('Library');
  const row = app.button(/^Quinces.*1 Mar 2015 · 1 asset.*fruit, jam/);
  await row.waitFor();

  await app.openTab('Settings');
  await app.radio('Dark').click();
  const backup = await receiveFile(app, tap('Back up'));
  await app.button('Delete all data').click();
  await app.button('Delete everything').click();
  await app.toast('All data deleted');
  await app.setOffline(true);
  await chooseFile(app, tap('Restore'), 'cut.zip', backup.subarray(0, 2000));
  await app.text('This file is damaged or incomplete.').first().waitFor();
  await chooseFile(app, tap('Restore'), 'backup.zip', backup);
  await app.text('Added 1 item.').first().waitFor();
  expect(await app.radio('Dark').isChecked()).toBe(true);
  await app.openTab('Library');
  await row.waitFor();
  expect(app.pageErrors).toEqual([]);
});
