import { randomUUID } from 'node:crypto';
import { viewerPage } from '~/lib/viewer/page';
import { eventually } from './until';

const BRIDGE = `<script>said = []; ReactNativeWebView = { postMessage: (text) => said.push(JSON.parse(text)) }</script>`;

/** Stands in for the app at the other end of a built viewer, in the engine of `setUpCollector`. */
export function driveViewer({ collect, run }, bundle, events) {
  return {
    load: (filesUrl = 'file:///') =>
      collect(
        viewerPage(bundle, { randomId: randomUUID, files: { uri: () => filesUrl } }).replace(
          '<meta',
          () => `${BRIDGE}<meta`,
        ),
      ),
    tell: (message) =>
      run(`const heard = new Promise((done) => addEventListener('message', done));
        postMessage(${JSON.stringify(JSON.stringify(message))}, '*');
        await heard;`),
    /** The last event of a type since the one before was taken. */
    heard: (type) =>
      eventually(async () =>
        events.parse(
          await run(`const last = said.findLast(({ type }) => type === '${type}');
            said = said.filter(({ type }) => type !== '${type}');
            return last;`),
        ),
      ),
    texts: (selector) => run(`return [...document.querySelectorAll('${selector}')].map((one) => one.textContent)`),
  };
}
