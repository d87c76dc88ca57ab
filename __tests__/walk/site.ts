// The little web that the walk visits.
import { articlePage } from '../factories/page';
import { png, startSite } from '../support/site';

/** In the order of their titles. No other page has a page's `word`. */
export const PAGES = [
  ['Émile’s cellar', 'bücher.test', 'demijohn'],
  ['Frost at night', 'orchard.test', 'hoarfrost'],
  ['Part 2 of the tides', 'www.tides.test', 'barnacle'],
  ['Part 10 of the tides', 'tides.test', 'limpet'],
  ['“Quinces” in autumn', 'orchard.test', 'membrillo'],
  ['Winter pruning', 'bücher.test', 'secateurs'],
].map(([title, host, word], index) => ({
  title,
  word,
  domain: host.replace('www.', ''),
  path: `/page-${index}`,
  address: `http://${host}/page-${index}`,
}));

/** Its name does not resolve. */
export const DEAD_PAGE = { address: 'http://nowhere.test/' };

/** A press anywhere on a page signs the user in. */
const JOIN = `<div style="position: fixed; inset: 0" onclick="fetch('/join')"></div>`;

export async function startWalkSite() {
  const line = { isDown: false, delay: Promise.resolve() };
  const route = (reply) => (request) => (line.isDown ? void request.destroy() : line.delay.then(() => reply));
  const site = await startSite({ '/picture.png': route({ type: 'image/png', body: png(320, 200) }) });
  for (const { path, title, word } of PAGES) {
    const body = `<p>That year everyone in the valley spoke of the ${word}, and of little else.</p><img src="/picture.png" alt="A view">${JOIN}`;
    site.routes[path] = route(articlePage(body, { headline: title }));
  }
  site.routes['/join'] = (request) => ({
    status: 204,
    headers: { 'set-cookie': `member=1; HttpOnly; Domain=${request.headers.host.replace('www.', '')}` },
  });
  return {
    requests: site.requests,
    hosts: Object.fromEntries(PAGES.map(({ address }) => [new URL(address).hostname, { port: site.port }])),
    setDown: (isDown) => (line.isDown = isDown),
    /** Answers nothing until `work` is over. */
    async whileStalled(work) {
      let release;
      line.delay = new Promise((resolve) => (release = resolve));
      await work().finally(release);
    },
    close: site.close,
  };
}
