import type { Session } from './devtools';
import { ignore } from './ignore';

/** This Chromium draws as fast as it can, so an animation would take a whole core to send. */
const FRAME_PAUSE_MS = 25;
const STILL_AFTER_MS = 200;

export interface Pictures {
  resize(width: number, height: number): Promise<unknown>;
  /** The oldest picture is on the screen, and another may come. */
  noteDrawn(): void;
}

/** Sends pictures of a page, from its first `resize` on. */
export function watchPictures({ send, on }: Session, onPicture: (jpeg: Buffer<ArrayBuffer>) => void): Pictures {
  const undrawn: number[] = [];
  let lastFrame = '';
  let stillTimer: ReturnType<typeof setTimeout> | undefined;

  /** Chromium drops frames while earlier ones are on their way, maybe the last. A new stream opens with the current one. */
  function restart(): void {
    send('Page.stopScreencast').catch(ignore);
    send('Page.startScreencast', { format: 'jpeg', quality: 90 }).catch(ignore);
  }

  function acknowledge(sessionId: number): void {
    setTimeout(() => send('Page.screencastFrameAck', { sessionId }).catch(ignore), FRAME_PAUSE_MS);
  }

  on('Page.screencastFrame', ({ data, sessionId }) => {
    if (data === lastFrame) return acknowledge(sessionId);
    clearTimeout(stillTimer);
    undrawn.push(sessionId);
    onPicture(Buffer.from((lastFrame = data), 'base64'));
  });

  function restartWhenStill(): void {
    clearTimeout(stillTimer);
    stillTimer = setTimeout(restart, STILL_AFTER_MS);
  }

  return {
    noteDrawn() {
      acknowledge(undrawn.shift() ?? 0);
      if (!undrawn.length) restartWhenStill();
    },
    async resize(width, height) {
      await send('Emulation.setDeviceMetricsOverride', { width, height, deviceScaleFactor: 1, mobile: false });
      restart();
      restartWhenStill();
    },
  };
}
