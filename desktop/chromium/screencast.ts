import type { Session } from './devtools';

const JPEG = { format: 'jpeg', quality: 85 } as const;
/** This Chromium draws as fast as it can, so an animation would take a whole core to send. */
const FRAME_PAUSE_MS = 25;
const STILL_AFTER_MS = 150;

export interface Pictures {
  resize(width: number, height: number, scale: number): Promise<unknown>;
  /** The oldest picture is on the screen, and another may come. */
  noteDrawn(): void;
}

const ignore = (): void => undefined;

/**
 * Sends pictures of a page, from its first `resize` on. Chromium's stream is coarse, and drops frames while earlier ones
 * are on their way. So once the page is still, a sharp picture of it follows.
 */
export function watchPictures({ send, on }: Session, onPicture: (jpeg: Buffer<ArrayBuffer>) => void): Pictures {
  /** For each picture on its way, the id with which to acknowledge it. A still one has none. */
  const undrawn: (number | null)[] = [];
  let lastFrame = '';
  let stillTimer: NodeJS.Timeout | undefined;

  function show(data: string, id: number | null): void {
    undrawn.push(id);
    onPicture(Buffer.from(data, 'base64'));
  }

  function scheduleStill(): void {
    clearTimeout(stillTimer);
    const timer = (stillTimer = setTimeout(() => {
      send('Page.captureScreenshot', JPEG).then(({ data }) => timer === stillTimer && show(data, null), ignore);
    }, STILL_AFTER_MS).unref());
  }

  function acknowledge(sessionId: number): void {
    setTimeout(() => send('Page.screencastFrameAck', { sessionId }).catch(ignore), FRAME_PAUSE_MS);
  }

  on('Page.screencastFrame', ({ data, sessionId }) => {
    // Taking the still picture draws the same frame again.
    if (data === lastFrame) return acknowledge(sessionId);
    show((lastFrame = data), sessionId);
    clearTimeout(stillTimer);
    stillTimer = undefined;
  });

  return {
    noteDrawn() {
      const sessionId = undrawn.shift();
      if (!sessionId) return;
      acknowledge(sessionId);
      scheduleStill();
    },
    async resize(width, height, deviceScaleFactor) {
      await send('Emulation.setDeviceMetricsOverride', { width, height, deviceScaleFactor, mobile: false });
      scheduleStill();
      if (!lastFrame) await send('Page.startScreencast', JPEG);
    },
  };
}
