import type { openApp } from './app';

type App = Awaited<ReturnType<typeof openApp>>;

/** Walks a fresh install through every screen with the sample page, and calls `visit` at each. */
export async function tour(app: App, visit: (screen: string) => Promise<unknown>): Promise<void> {
  const { sampleUrl } = app.host;
  async function see(screen: string, text: string | RegExp): Promise<void> {
    await app.text(text).first().waitFor();
    await visit(screen);
  }
  async function seeDialog(screen: string, opener: string | RegExp): Promise<void> {
    await app.button(opener).first().click();
    await app.button('Close').waitFor();
    await visit(screen);
    await app.button('Close').click();
  }

  await see('extract-empty', 'Take a page apart');
  await app.openTab('Library');
  await see('library-empty', 'No saved pages yet.');
  await app.openTab('Extract');
  await app.submit(`${sampleUrl}wave.svg`);
  await see('failure', 'not a web page');
  await app.button('Back').click();

  await app.extract(sampleUrl);
  await see('article-plain', 'A tide table can name');
  await app.radio('Markdown').click();
  await see('article', 'The main waves');
  await seeDialog('share', 'Share');
  await app.openTab('Images');
  await see('images', '960×540');
  await app.button(/The Moon over/).click();
  await see('image', 'Copy Address');
  await app.button('Back').click();
  await app.openTab('Links');
  await see('links', 'Shore Almanac');
  await seeDialog('link-actions', /^Tides/);
  const plainSections = {
    Fonts: 'Almanac Serif',
    Metadata: 'Open Graph',
    Headers: 'content-type',
    HTML: 'DOCTYPE',
    Sources: 'almanac.js',
  };
  for (const [section, text] of Object.entries(plainSections)) {
    await app.openTab(section);
    await see(section.toLowerCase(), text);
  }
  await app.button(/almanac\.js/).click();
  await see('source', 'IntersectionObserver');
  await app.button('Back').click();
  await app.button('Save to Library').click();
  await app.button('Saved ✓').waitFor();
  await app.button('Back').click();
  await see('extract', 'Recent');

  await app.openTab('Batch');
  await app
    .field(/^Web addresses/)
    .fill(['?topic=tides', 'curve.svg', '?topic=charts'].map((path) => sampleUrl + path).join('\n'));
  await app.button('Add').click();
  await app.button('Start').click();
  await app.button(/ Done/).nth(1).waitFor();
  await see('batch', 'Failed');
  await app.openTab('Library');
  await see('library', /\d assets/);
  await app.openTab('Settings');
  await see('settings', 'Appearance');
  await seeDialog('delete-all', 'Delete all data');
  await app.page.goto(new URL(`/share?text=${encodeURIComponent('https://example.org/article')}`, sampleUrl).href);
  await see('shared-address', 'Extract now');
}
