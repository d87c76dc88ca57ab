import { Cancelled } from './scope';

/** About a frame. */
const LONGEST_BUSY_MS = 16;

/** Shared, since jobs that run side by side or one after another hold the same thread. */
let lastPause = 0;

export type Pace = () => Promise<void>;

/** The function that long work awaits between its steps. It lets the screen be drawn, and throws once cancelled. */
export function pacer(signal?: AbortSignal): Pace {
  return async () => {
    // A phone's file calls are synchronous, so nothing else would run until the end, not even Cancel.
    if (Date.now() - lastPause > LONGEST_BUSY_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      lastPause = Date.now();
    }
    if (signal?.aborted) throw new Cancelled();
  };
}
