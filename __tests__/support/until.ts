import { setTimeout as sleep } from 'node:timers/promises';

/** How long a test waits for any one state. */
export const PATIENCE_MS = 45_000;

/** Waits for a condition, for as long as the test may run. */
export async function until(condition: () => unknown) {
  while (!(await condition())) await sleep(5, undefined, { ref: false });
}

/** Repeats `check` until it no longer throws. After `PATIENCE_MS` its last failure is the test's. */
export async function eventually(check: () => unknown) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(25);
    }
  }
}
