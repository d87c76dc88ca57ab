import { openLivePage } from '~/lib/sign-in/live-page';
import { until } from './until';

/** Opens a live page on the desktop host's services, with a user's hands. */
export async function openLive(device, url: string) {
  let view;
  const outputs = [];
  const answers = new Set();
  function openLiveView(options, onEvent) {
    view = device.platform.openLiveView(options, (event) => (answers.add(event.data), onEvent(event)));
    view.onOutput = (output) => (outputs.push(output), view.send({ type: 'drawn' }));
    view.send({ type: 'size', width: 390, height: 700 });
    return view;
  }
  const page = await openLivePage({ ...device, platform: { ...device.platform, openLiveView } }, url);
  const user = {
    page,
    outputs,
    send: (input) => view.send(input),
    state: () => page.state.getState(),
    /** Waits until a loaded and drawn document makes this expression true. */
    async sees(expression: string) {
      const yes = `${Math.random()}`;
      const tell = `requestAnimationFrame(() => requestAnimationFrame(() => ReactNativeWebView.postMessage('${yes}')))`;
      await until(
        () => (view.inject(`if (document.readyState === 'complete' && (${expression})) ${tell}`), answers.has(yes)),
      );
    },
    async tap(place) {
      await view.send({ type: 'mousePressed', ...place, buttons: 1, clickCount: 1 });
      await view.send({ type: 'mouseReleased', ...place, buttons: 0, clickCount: 1 });
    },
    async fill(place, text: string) {
      await user.tap(place);
      await user.sees(`document.activeElement === document.elementFromPoint(${place.x}, ${place.y})`);
      await view.send({ type: 'text', text });
    },
  };
  return user;
}

/** The live page on the app's screen, as a person works in it. */
export function livePageOf(app) {
  const area = app.field('Live page');
  return {
    area,
    /** Clicks once the picture shows a control of the walled site there, which is known by its outline. */
    async click(position) {
      await app.page.waitForFunction(`{
        const canvas = document.querySelector('[aria-label="Live page"]')?.previousSibling;
        const scale = canvas?.width / canvas?.clientWidth;
        const column = scale && canvas.getContext('2d').getImageData(30 * scale, ${position.y - 22} * scale, 1, 8 * scale).data;
        column && column[3] && column.some((value) => value < 200);
      }`);
      await area.click({ position });
    },
  };
}
