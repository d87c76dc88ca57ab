import { within } from '~/lib/async/scope';
import type { DevTools, Session } from './devtools';
import { ignore } from './ignore';

/** A blank window asks for nothing. */
const REQUEST_WAIT_MS = 2000;

/** While a new window waits, so does its opener. And closing it would let a request go that is only held. */
async function failFirstRequest({ send, on }: Session): Promise<void> {
  const failed = new Promise((resolve) =>
    on('Fetch.requestPaused', ({ requestId }) =>
      resolve(send('Fetch.failRequest', { requestId, errorReason: 'Aborted' }).catch(ignore)),
    ),
  );
  await Promise.allSettled([send('Fetch.enable'), send('Runtime.runIfWaitingForDebugger')]);
  await within(REQUEST_WAIT_MS, failed);
}

/** From now on, each window that a page opens is closed before it loads. */
export async function closePopups({ browser, openSession }: DevTools): Promise<void> {
  browser.on(
    'Target.attachedToTarget',
    async ({ sessionId, targetInfo: { targetId, openerId }, waitingForDebugger }) => {
      if (openerId) {
        await failFirstRequest(openSession(sessionId));
        browser.send('Target.closeTarget', { targetId }).catch(ignore);
      } else if (waitingForDebugger) browser.send('Target.detachFromTarget', { sessionId }).catch(ignore);
    },
  );
  const filter = [{ type: 'page' }];
  await browser.send('Target.setAutoAttach', { autoAttach: true, waitForDebuggerOnStart: true, flatten: true, filter });
}
