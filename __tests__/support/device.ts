import { createDesktopBrowser } from '~/desktop/services/browser';
import { createDesktopPlatform } from '~/desktop/services/platform';
import { createDevice } from '~/lib/device';
import { insertRecent } from '~/lib/storage/recent';
import { makeExtraction } from '../factories/extraction';
import { loopbackOnly } from './network';
import { tempFolder } from './temp-folder';

const browser = createDesktopBrowser(loopbackOnly());
afterAll(browser.close);

/**
 * A device on real SQLite, files, fetch and (once it is needed) Chromium. Giving the same `folder` again is a restart.
 * `adapt` may return services to use in place of the platform's own.
 */
export function openDevice({ folder = tempFolder(), adapt = (_platform) => ({}) } = {}) {
  const platform = createDesktopPlatform(browser, folder);
  return Object.assign(createDevice({ ...platform, ...adapt(platform) }), { folder, kill: platform.closeStorage });
}

/** Stores a made-up extraction as if it had just been extracted. */
export async function storeExtraction(device, overrides = {}) {
  const extraction = makeExtraction(overrides);
  await device.db.transaction((sql) => insertRecent(sql, extraction));
  return extraction;
}
