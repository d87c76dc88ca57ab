import { createDesktopBrowser } from '~/desktop/services/browser';
import { applyEdit } from '~/lib/extraction/edit';
import { extractPage } from '~/lib/extraction/extract-page';
import { fillDetails } from '~/lib/extraction/fill-details';
import { loopbackOnly } from './network';
import { startSite } from './site';

/** Gives a test file the real pipeline on Chromium, and each test a fresh loopback site. */
export function setUpPipeline() {
  const browser = createDesktopBrowser(loopbackOnly());
  const context = {
    browser,
    site: undefined,
    /** Serves `page` at the site's root, and extracts it with its slow details. `services` replace the browser's own. */
    async extract(page, { routes = {}, services = {}, ...options } = {}) {
      Object.assign(context.site.routes, { '/': page, ...routes });
      const result = await extractPage({ ...browser, ...services }, context.site.at('/'), {
        timeoutSec: 60,
        ...options,
      });
      let { extraction } = result;
      await fillDetails(browser.fetch, result, { onEdit: (edit) => (extraction = applyEdit(extraction, edit)) });
      return extraction;
    },
  };
  beforeEach(async () => (context.site = await startSite()));
  afterEach(() => context.site.close());
  afterAll(browser.close);
  return context;
}
