import type { Locator } from 'playwright-core';
import type { Biometrics } from '~/types/biometrics';
import { openApp, type App } from './app';
import { share, turnLockOn } from './app-life';
import { readerOf } from './reader';

/** Its owner can turn the lock on, and is then not recognised. */
const biometrics: Biometrics = {
  enrolment: async () => 'biometrics',
  checkOwner: async (reason) => (reason === 'Turn on the lock' ? 'passed' : 'failed'),
};

/** Walks a fresh install through every screen with the sample page, and calls `visit` at each. */
export async function tour(
  options: Parameters<typeof openApp>[0],
  visit: (screen: string, app: App) => Promise<unknown>,
): Promise<void> {
  const app = await openApp({ ...options, biometrics });
  await walk(app, (screen) => visit(screen, app)).finally(app.close);
}

async function walk(app: App, visit: (screen: string) => Promise<unknown>): Promise<void> {
  const { sampleUrl } = app.host;
  const toggle = (name: string): Locator => app.page.getByRole('switch', { name });
  async function see(screen: string, text: string | RegExp): Promise<void> {
    await app.text(text).first().waitFor();
    await visit(screen);
  }
  async function seeDialog(screen: string, opener: Locator): Promise<void> {
    await opener.first().click();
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
  await app.back();

  await app.extract(sampleUrl);
  await readerOf(app).getByRole('heading', { name: 'The main waves' }).waitFor();
  await visit('article');
  await app.button('Text settings').click();
  await see('text-settings', 'Line spacing');
  await app.button('Text settings').click();
  await app.button(/^Details of/).click();
  await app.button('Open page').click();
  await see('live-page', 'Not encrypted');
  await app.button('Close').click();
  await seeDialog('contents', app.button('Contents'));
  await seeDialog('share', app.button('Share'));
  await app.openTab('Images');
  await see('images', '960×540');
  await seeDialog('image-sort', app.button(/^Sort/));
  await app.button(/The Moon over/).click();
  await see('image', 'Copy Address');
  await app.back();
  await app.openTab('Links');
  await see('links', 'Shore Almanac');
  await seeDialog('link-actions', app.button(/^Tides/));
  const plainSections = {
    Audit: /^\d notes?$/,
    Fonts: 'Almanac Serif',
    Metadata: 'Open Graph',
    Headers: 'content-type',
    HTML: /\d lines$/,
    Sources: 'almanac.js',
  };
  for (const [section, text] of Object.entries(plainSections)) {
    await app.openTab(section);
    await see(section.toLowerCase(), text);
  }
  await app.button(/almanac\.js/).click();
  await see('source', /\d lines?$/);
  await app.back();
  await app.save();
  await app.openTab('HTML');
  await app.radio('As captured').click();
  await see('captured', 'As it looked');
  await seeDialog('offline-files', app.button(/\d assets/));
  await app.back();
  await see('extract', 'Recent');

  await app.openTab('Batch');
  await app
    .field(/^Web addresses/)
    .fill(['?topic=tides', 'curve.svg', '?topic=charts'].map((path) => sampleUrl + path).join('\n'));
  await app.button('Add').click();
  await app.button('Start').click();
  await app.button(/ Done/).nth(1).waitFor();
  await see('batch', 'Failed');
  await seeDialog('batch-job', app.button(/curve\.svg/));
  await app.button('Add a whole site').click();
  await app.field('Site address').fill(sampleUrl);
  await visit('add-site');
  await app.button('Add site').click();
  await see('batch-site', '1 found');
  await app.openTab('Library');
  await see('library', /\d assets/);
  await app
    .button(/^Actions for/)
    .first()
    .click();
  await seeDialog('tags', app.button('Tag'));
  await app.openTab('Settings');
  await see('settings', 'Appearance');
  await seeDialog('delete-all', app.button('Delete all data'));
  await seeDialog('pairing', toggle('Cloud sync'));

  await share(app, 'Nothing to fetch');
  await see('shared-nothing', 'No web address found');
  await share(app, 'https://example.org/article');
  await see('shared-address', 'Extract now');
  await app.button('Close').click();
  await app.openTab('Settings');
  await turnLockOn(app);
  await app.restart();
  await see('lock', 'could not confirm');
}
