import { articlePage } from '../factories/page';
import { openApp } from '../support/app';
import { leaveApp, openLink, returnToApp, share, turnLockOn } from '../support/app-life';
import { startSite } from '../support/site';

const TITLE = 'Notes from the orchard';
let app, site, owner;

beforeEach(async () => {
  site = await startSite({ '/': articlePage() });
  // It lives in this process, on the host's side: the app's own code has no stand-in to switch on.
  owner = { enrolled: 'biometrics', answer: 'passed', prompts: [] };
  const biometrics = {
    enrolment: async () => owner.enrolled,
    checkOwner: async (reason) => (owner.prompts.push(reason), owner.answer),
  };
  app = await openApp({ biometrics });
  await app.openTab('Settings');
  await turnLockOn(app);
  owner.answer = 'failed';
});
afterEach(async () => {
  await Promise.all([app.close(), site.close()]);
  expect(app.pageErrors).toEqual([]);
});

const toggle = (checked?) => app.page.getByRole('switch', { name: 'Biometric lock', checked });
const refusal = () => app.text('could not confirm').waitFor();
/** All the text that is drawn anywhere in the document. */
const drawnText = () => app.page.evaluate('document.body.innerText');
const focusedUnderCover = () => app.page.locator(':focus:not(#top-layer *)').count();

async function unlock() {
  owner.answer = 'passed';
  await app.button('Unlock').click();
}

async function openResult() {
  await app.openTab('Extract');
  await app.extract(site.at('/'));
}

test('check 11: after 60 seconds in the background, content shows only after a successful check', async () => {
  await openResult();
  await leaveApp(app);
  await returnToApp(app, 30);
  await app.text(TITLE).first().waitFor();

  await leaveApp(app);
  await app.text(TITLE).first().waitFor({ state: 'hidden' });
  await returnToApp(app, 61);
  await refusal();
  expect(await drawnText()).toContain('Page Extractor is locked');
  expect(await drawnText()).not.toMatch(/orchard/i);

  await unlock();
  await app.text(TITLE).first().waitFor();
  expect(owner.prompts).toEqual(['Turn on the lock', 'Unlock Page Extractor', 'Unlock Page Extractor']);
});

test('an open dialog is hidden and out of reach while locked, and is there again afterwards', async () => {
  await app.button('Delete all data').click();
  await app.button('Delete everything').focus();
  await leaveApp(app);
  await returnToApp(app, 61);
  await refusal();
  for (const key of ['Escape', 'Escape', 'Tab', 'Tab', 'Shift+Tab']) {
    await app.page.keyboard.press(key);
    expect(await focusedUnderCover()).toBe(0);
  }
  await app.page.locator('[aria-label="Delete everything"]').focus();
  expect(await focusedUnderCover()).toBe(0);
  expect(await drawnText()).not.toMatch(/Delete|Settings/);

  await unlock();
  await app.button('Cancel').click();
  await toggle(true).waitFor();
});

test('at launch a link to a result shows nothing of it until the check has passed', async () => {
  await openResult();
  await openLink(app, app.page.url());
  await refusal();
  expect(await app.page.content()).not.toMatch(/orchard/i);
  await unlock();
  await app.text(TITLE).first().waitFor();
});

test('a share waits behind the lock', async () => {
  await share(app, site.at('/shared'));
  await refusal();
  expect(await drawnText()).not.toContain('/shared');
  await unlock();
  await app.text(site.at('/shared')).waitFor();
  expect(site.requests).toEqual([]);
});

test('turning it off or deleting all data asks first, and works with only a passcode left', async () => {
  await app.button('Delete all data').click();
  await app.button('Delete everything').click();
  await refusal();
  await app.button('Cancel').click();
  expect(owner.prompts.pop()).toBe('Delete all data');
  await toggle(true).waitFor();

  await toggle().click();
  await refusal();
  expect(await toggle().isChecked()).toBe(true);

  Object.assign(owner, { enrolled: 'passcode', answer: 'passed' });
  await leaveApp(app);
  await returnToApp(app);
  await toggle().click();
  await toggle(false).waitFor();
  await app.text(/no biometrics/).waitFor();
  expect(await toggle().isDisabled()).toBe(true);
});

test('removing the device’s passcode does not lock the library for good', async () => {
  owner.enrolled = 'none';
  await app.page.reload();
  await app.text('no longer has a passcode').waitFor();
  await app.button('Turn off the lock').click();
  await toggle(false).waitFor();
});
