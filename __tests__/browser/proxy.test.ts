import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { createDesktopBrowser } from '~/desktop/services/browser';
import { networkFrom } from '~/desktop/services/network';
import { extractPage } from '~/lib/extraction/extract-page';
import { articlePage } from '../factories/page';
import { loopbackOnly } from '../support/network';
import { closedAddress, startSite } from '../support/site';

// No such name exists, so only the proxy can answer for it.
const PAGE = 'http://journal.invalid/';

let site;
beforeEach(async () => (site = await startSite({ '/': { body: articlePage(), headers: { via: 'proxy' } } })));
afterEach(() => site.close());

/** A SOCKS 5 proxy that leads every connection to the site. */
async function startSocksProxy() {
  const server = createServer(async (client) => {
    client.on('error', () => undefined).unref();
    // Unlike `once`, it doesn't reject when Chromium drops a spare connection.
    const nextMessage = () => new Promise((resolve) => client.once('data', resolve));
    await nextMessage();
    client.write(Buffer.of(5, 0));
    await nextMessage();
    client.write(Buffer.of(5, 0, 0, 1, 0, 0, 0, 0, 0, 0));
    client.pipe(connect(site.port, '127.0.0.1').on('error', () => undefined)).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `socks5h://127.0.0.1:${server.address().port}`;
}

test.each([
  ['http_proxy', () => `127.0.0.1:${site.port}`],
  ['ALL_PROXY', startSocksProxy],
])('the view and our own requests both follow %s', async (variable, address) => {
  const { fetch, chromiumFlags } = networkFrom({ [variable]: await address() });
  const browser = createDesktopBrowser({ fetch, chromiumFlags: [...chromiumFlags, ...loopbackOnly().chromiumFlags] });
  const { extraction } = await extractPage(browser, PAGE, { timeoutSec: 60 }).finally(browser.close);
  expect(extraction.articleFound).toBe(true);
  expect(extraction.headers).toContainEqual({ name: 'via', value: 'proxy' });
});

test('a proxy that is down is not taken for the site, and this device is reached without it', async () => {
  const { fetch } = networkFrom({ http_proxy: await closedAddress(), no_proxy: 'nal.invalid, 10.0.0.0/8' });
  await expect(fetch(PAGE, {})).rejects.toThrow('ERR_PROXY_');
  expect(await fetch(site.elsewhere('/'), { method: 'HEAD' })).toMatchObject({ status: 200 });
});
