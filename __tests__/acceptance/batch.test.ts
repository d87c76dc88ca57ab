import { articlePage } from '../factories/page';
import { openApp } from '../support/app';
import { leaveApp, returnToApp, share } from '../support/app-life';
import { closedAddress, heldRoute, startSite } from '../support/site';
import { eventually } from '../support/until';

let app, site;
beforeEach(async () => {
  const pages = ['one', 'two', 'three'].map((name) => [`/${name}`, `<title>Page ${name}</title><p>The ${name}.</p>`]);
  site = await startSite({ ...Object.fromEntries(pages), '/orchard': articlePage() });
  app = await openApp();
});
afterEach(async () => {
  await Promise.all([app.close(), site.close()]);
  expect(app.pageErrors).toEqual([]);
});

const row = (address, state) => app.button(new RegExp(`^${address.replace(/[()?]/g, '\\$&')} ${state}`));

async function add(...lines) {
  await app.openTab('Batch');
  await app.field(/^Web addresses/).fill(lines.join('\n'));
  await app.button('Add').click();
  await app.button('Queue options').waitFor();
}

test('check 6: three addresses are done and an unreachable one fails, until Retry queues it again', async () => {
  const unreachable = await closedAddress();
  await add(site.at('/one'), site.at('/two'), unreachable, site.at('/three'));
  await app.button('Start').click();
  await app.text('3 of 4 done · 1 failed').waitFor();
  // A job that is retried before the run has ended is taken up by it.
  await app.button('Start').waitFor();
  await eventually(async () => expect(await app.button(/ Done/).count()).toBe(3));
  expect(await row(unreachable, 'Failed').innerText()).toContain('refused the connection');

  await row(unreachable, 'Failed').click();
  await app.button('Retry').click();
  await row(unreachable, 'Queued').waitFor();
  expect(await app.button('Start').isEnabled()).toBe(true);

  await row(site.at('/two'), 'Done').click();
  await app.page.getByRole('heading', { name: 'Page two' }).first().waitFor();
});

test('a messy list is added, what was refused is said and kept, and what does not fit waits', async () => {
  const many = Array.from({ length: 101 }, (_, index) => `${index + 1}. [Page](https://a.example/${index})`);
  await add('My reading list', '', '- a.example/0', ...many);
  await app
    .text(
      'Added 101 addresses. Merged 1 duplicate. 1 waits in the backlog, so this run saves every page. Refused 1 line.',
    )
    .waitFor();
  await app.text('“My reading list”: Enter a valid web address.').waitFor();
  expect(await app.field(/^Web addresses/).inputValue()).toBe('My reading list');

  await share(app, 'https://b.example/');
  await app.button('Add to Batch queue').click();
  await app.text('Backlog · 2 waiting').waitFor();

  await app.button('Queue options').click();
  await app.button('Remove all').click();
  await app.text('The queue is empty').waitFor();
});

test('a run can be cancelled, pauses in the background, lets Extract work and saves its results', async () => {
  const url = site.at('/held');
  const { release } = (site.routes['/held'] = heldRoute(articlePage()));
  await add(url);
  await app.page.getByRole('switch', { name: 'Auto-save results to Library' }).click();
  await app.button('Start').click();
  await row(url, 'Running').waitFor();
  await app.button('Cancel').click();
  await row(url, 'Queued').waitFor();

  await app.button('Start').click();
  await row(url, 'Running').waitFor();
  await leaveApp(app);
  await row(url, 'Queued').waitFor();
  await returnToApp(app);
  await row(url, 'Running').waitFor();

  await app.openTab('Extract');
  await app.extract(site.at('/one'));
  await app.back();
  await app.openTab('Batch');
  release();
  await row(url, 'Done Saved').waitFor();
});

test('check 10: a shared page that is added to the queue shows there as Queued, and is not fetched', async () => {
  const url = site.at('/wiki/Mercury_(planet)');
  await share(app, `Mercury (planet) – Wikipedia ${url}`);
  await app.page.getByRole('dialog').getByText(url).waitFor();
  await app.button('Add to Batch queue').click();
  await row(url, 'Queued').waitFor();
  expect(site.requests).toEqual([]);
});

test('a share with no address says so, and Extract now opens a shared page’s Result', async () => {
  await share(app, 'report.pdf');
  await app.text('No web address found in shared content.').waitFor();
  await share(app, site.at('/orchard'));
  await app.button('Extract now').click();
  await app.page.getByRole('heading', { name: 'Notes from the orchard' }).first().waitFor();
  await app.back();
  await app.field('Web address').waitFor();
  expect(await app.page.getByRole('dialog').count()).toBe(0);
});
