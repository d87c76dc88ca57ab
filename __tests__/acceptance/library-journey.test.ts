import { articlePage } from '../factories/page';
import { seriousFaults } from '../support/accessibility';
import { openApp } from '../support/app';
import { share } from '../support/app-life';
import { downloadedZip } from '../support/downloaded-zip';
import { readerOf } from '../support/reader';
import { startSite } from '../support/site';
import { eventually } from '../support/until';

const ROWS = Array.from(
  { length: 40 },
  (_, row) => `<p>Row ${row} was picked on a dry morning, and weighed in the barn.</p>`,
);
const prices = (price, extra) =>
  articlePage(`${ROWS.join('')}<p>A box of quinces now costs ${price} at the gate of the farm. ${extra}</p>`, {
    headline: 'Farm prices',
  });

test('a page is saved from a share, found at its passage, extracted again and compared, and a batch is exported', async () => {
  const site = await startSite({
    '/prices': prices('three pounds', '<a href="/stall">Our stall</a>'),
    '/stall': articlePage('<p>See the <a href="/prices">prices</a> before you come to the farm.</p>', {
      headline: 'The stall',
    }),
    '/gone': { status: 404, body: articlePage() },
  });
  const app = await openApp();
  try {
    await share(app, site.at('/gone'));
    await app.button('Save').click();
    await app.text(/^Not saved: Status 404/).waitFor();
    await share(app, site.at('/prices?utm_source=mail'));
    await app.button('Save').click();
    await app.toast('Saved to Library');

    site.routes['/prices'] = prices(
      'four euros',
      '<a href="/shop">Our shop</a><img src="/crate-300x200.png" alt="A crate">',
    );
    await app.openTab('Library');
    await app.button('Actions for Farm prices').click();
    await app.button('Extract again').click();
    await app.text('2 versions').waitFor();

    await app.field('Search the library').fill('"three pounds"');
    await app.text('Earlier version').waitFor();
    await app.page.getByTestId('match').getByText('three pounds').click();
    const match = readerOf(app).locator('.match.current');
    await eventually(async () => expect((await match.boundingBox()).y).toBeLessThan(700));
    await app.button('Close Find').click();
    await app.button('Earlier version').click();
    await app.button('Compare').click();
    await app.page.getByTestId('removed').getByText('three pounds').waitFor();
    await app.page.getByTestId('added').getByText('four euros').waitFor();
    expect(await seriousFaults(app.page)).toEqual([]);
    await app.openTab('Links');
    await app.text('Our shop').waitFor();
    await app.openTab('Images');
    await app.text('A crate').waitFor();
    await app.back();
    await app.back();

    await app.openTab('Batch');
    await app.field(/^Web addresses/).fill(`${site.at('/prices')}\n${site.at('/stall')}`);
    await app.button('Add').click();
    await app.button('Start').click();
    await app.text('2 of 2 done').waitFor();
    await app.button('Export').click();
    const files = await downloadedZip(app, () => app.button(/^Markdown vault/).click());
    expect(Object.keys(files).sort()).toEqual([
      'Farm prices.md',
      'The stall.md',
      'images/crate-300x200.png',
      'index.md',
      'manifest.json',
    ]);
    expect(files['The stall.md']).toContain('[prices](Farm%20prices.md)');
    await app.button(/Farm prices/).click();
    await app.text(/^Already saved/).waitFor();
    expect(app.pageErrors).toEqual([]);
  } finally {
    await app.close();
    await site.close();
  }
});
