import { openLivePage } from '~/lib/sign-in/live-page';
import { until } from './until';

/** Opens a live page on the desktop host's services, with a user's hands. */
export async function openLive(device, url: string) {
  let view;
  const outputs = [];
  function openLiveView(options, onEvent) {
    view = device.platform.openLiveView(options, onEvent);
    view.onOutput = (output) => (outputs.push(output), view.send({ type: 'drawn' }));
    view.send({ type: 'size', width: 390, height: 700, scale: 1 });
    return view;
  }
  const answers = new Set();
  const listening = (options, onEvent) => openLiveView(options, (event) => (answers.add(event.data), onEvent(event)));
  const page = await openLivePage({ ...device, platform: { ...device.platform, openLiveView: listening } }, url);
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
