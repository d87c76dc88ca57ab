// The engines that collector tests run in: Chromium, or with ENGINE=webkit the one behind iOS's web view.
// Each has its 30-second limits lifted, which leaves the test's own.
import { spawn } from 'node:child_process';
import { launchChromium } from './chromium';
import { loopbackOnly } from './network';
import { closedAddress } from './site';
import { eventually } from './until';

async function startChromium() {
  const browser = await launchChromium(loopbackOnly().chromiumFlags);
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(0);
  return {
    open: (url) => page.goto(url),
    run: (body) => page.evaluate(`(async () => { ${body} })()`),
    close: () => browser.close(),
  };
}

async function startWebKit() {
  const { port } = new URL(await closedAddress());
  // Any host but loopback goes to a proxy that isn't there.
  const proxy = await closedAddress();
  const env = { ...process.env, http_proxy: proxy, https_proxy: proxy, no_proxy: 'localhost,127.0.0.1' };
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env,
  });

  async function command(method, path, body?) {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: body && JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebKit: ${value.message || value.error}`);
    return value;
  }

  await eventually(() => command('GET', '/status'));
  const session = `/session/${(await command('POST', '/session', { capabilities: {} })).sessionId}`;
  await command('POST', `${session}/timeouts`, { script: 600_000 });
  return {
    open: (url) => command('POST', `${session}/url`, { url }),
    run: (body) =>
      command('POST', `${session}/execute/sync`, { script: `return (async () => { ${body} })()`, args: [] }),
    async close() {
      await command('DELETE', session).catch(() => null);
      process.kill(-driver.pid);
    },
  };
}

export const startEngine = process.env.ENGINE === 'webkit' ? startWebKit : startChromium;
