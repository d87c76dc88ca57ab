// The engines that collector tests run in: Chromium, or with ENGINE=webkit the one behind iOS's web view.
import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { launchChromium } from './chromium';
import { loopbackOnly } from './network';
import { closedAddress } from './site';

async function startChromium() {
  const browser = await launchChromium(loopbackOnly().chromiumFlags);
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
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

  for (let tries = 0; tries < 300 && !(await command('GET', '/status').catch(() => null)); tries++) await sleep(100);
  const session = `/session/${(await command('POST', '/session', { capabilities: {} })).sessionId}`;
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
