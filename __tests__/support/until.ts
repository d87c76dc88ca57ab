import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for a condition, for as long as the test may run. */
export async function until(condition) {
  while (!(await condition())) await sleep(5, undefined, { ref: false });
}
