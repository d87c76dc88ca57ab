// As on Android, the watcher runs only after the page's own scripts have.
import { articlePage } from '../factories/page';
import { setUpPipeline } from '../support/pipeline';

const pipeline = setUpPipeline();
const { extract } = pipeline;

const chosen = process.env.PAGE_EXTRACTOR_LATE_SCRIPT ?? '';
beforeAll(() => void (process.env.PAGE_EXTRACTOR_LATE_SCRIPT = '1'));
afterAll(() => void (process.env.PAGE_EXTRACTOR_LATE_SCRIPT = chosen));

const ADDED =
  'The quince by the gate was weighed last of all, and its crop filled eleven baskets before the rain came.';
const GAP = '<div style="height: 3000px">.</div>';
const script = (body) => ({ type: 'text/javascript', body });

test('an ordinary page is read once, with no scroll pass', async () => {
  const calls = [];
  function openWebView(options, onEvent) {
    const view = pipeline.browser.openWebView(options, onEvent);
    const inject = (code) => (calls.push(/window\.pageCollector\.(\w+)\.apply/.exec(code)?.[1]), view.inject(code));
    return { ...view, inject };
  }
  const routes = { '/site.js': script('document.title = 1') };
  const page = articlePage(`${GAP}<script src="/site.js"></script>`);
  await extract(page, { routes, services: { openWebView } });
  expect(calls.filter((call) => call === 'collect' || call === 'scrollOn')).toEqual(['collect']);
});

test.each([
  ['a timer', `setTimeout(() => (rest.textContent = '${ADDED}'), 900)`],
  ['a request', `fetch('/rest').then((reply) => reply.text()).then((text) => (rest.textContent = text))`],
])('%s that began before the watcher is awaited', async (_, code) => {
  const routes = { '/rest': { body: ADDED, delayMs: 700 } };
  const { articleText } = await extract(articlePage(`<p id="rest"></p><script>${code}</script>`), { routes });
  expect(articleText).toContain(ADDED);
});

test('pictures that an unseen observer loads are found', async () => {
  const slots = [1, 2, 3, 4, 5].map((index) => `${GAP}<div class="slot" id="${index}" style="height: 99px"></div>`);
  const loader = `for (const slot of document.querySelectorAll('.slot')) new IntersectionObserver(([{ isIntersecting }]) => {
    if (isIntersecting) slot.innerHTML = '<img src="/' + slot.id + '-90x90.png">' }).observe(slot)`;
  const page = articlePage(`${slots.join('')}${GAP}<script src="/lazy.js"></script>`);
  const { images } = await extract(page, { routes: { '/lazy.js': script(loader) } });
  expect(images.filter(({ src }) => src.endsWith('-90x90.png'))).toHaveLength(5);
});
