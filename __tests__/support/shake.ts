// With SHAKE=1 the app, its host and the test each run at an uneven pace, which brings out races between them.
import { randomInt } from 'node:crypto';
import type { Page } from 'playwright-core';

/** Holds up one message in ten on the line to the host, in each direction, and keeps their order. */
const UNEVEN_LINE = `{
  const lane = (last = Promise.resolve()) => (work) =>
    (last = last.then(() => Math.random() < 0.1 && new Promise((done) => wait(done, 400 * Math.random() ** 2))).then(work));
  const [wait, out, back] = [setTimeout, lane(), lane()];
  const { send, addEventListener } = WebSocket.prototype;
  Object.assign(WebSocket.prototype, {
    send(bytes) { out(() => send.call(this, bytes)) },
    addEventListener(type, listener) { addEventListener.call(this, type, (event) => back(() => listener(event))) },
  });
}`;

const isShaken = Boolean(process.env.SHAKE);
const oneOf = (...choices: number[]) => choices[randomInt(choices.length)] as number;

/** How long the test pauses after each action, in ms. */
export const shakenPause = () => (isShaken ? oneOf(0, 0, 40, 300) : 0);

export async function shake(page: Page) {
  if (!isShaken) return;
  await page.addInitScript(UNEVEN_LINE);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: oneOf(1, 1, 3) });
}
