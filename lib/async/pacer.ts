import { Cancelled } from './scope';

/** Short enough that a phone's screen keeps moving. */
const LONGEST_BUSY_MS = 30;

export type Pace = () => Promise<void>;

/** The function that long work awaits between its steps. It lets the screen be drawn, and throws once cancelled. */
export function pacer(signal?: AbortSignal): Pace {
  let lastPause = Date.now();
  return async () => {
    // A phone's file calls are synchronous, so nothing else would run until the end, not even Cancel.
    if (Date.now() - lastPause > LONGEST_BUSY_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      lastPause = Date.now();
    }
    if (signal?.aborted) throw new Cancelled();
  };
}
