// The user's finger, eyes and clock.
import { atLaunch } from './model';

/** Runs in the app's page. */
export const PAGE_SCRIPT = `{
  // The five seconds of an Undo pass only when the walk says so, however slow the machine.
  const [wait, stop, undoTimers] = [setTimeout, clearTimeout, new Map()];
  window.setTimeout = (work, ms, ...rest) => {
    const id = wait(work, ms === 5000 ? 2 ** 30 : ms, ...rest);
    if (ms === 5000) undoTimers.set(id, work);
    return id;
  };
  window.clearTimeout = (id) => (undoTimers.delete(id), stop(id));
  window.passFiveSeconds = () => [...undoTimers].forEach(([id, work]) => (clearTimeout(id), work()));

  // Timed in the page, so that no delay on the way there can part the two taps.
  window.repeatNextTap = (ms) => {
    window.secondTap = new Promise((done) => {
      function tapAt({ clientX, clientY }) {
        const target = document.elementFromPoint(clientX, clientY);
        for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click'])
          target.dispatchEvent(new PointerEvent(type, { bubbles: true, cancelable: true, pointerId: 1, clientX, clientY }));
        done();
      }
      addEventListener('click', (first) => wait(tapAt, ms, first), { capture: true, once: true });
    });
  };

  window.readScreen = () => {
    const top = (element) => element.getBoundingClientRect().top;
    const shown = (selector) =>
      [...document.querySelectorAll(selector)]
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .sort((a, b) => top(a) - top(b));
    const byLabel = (selector, read) => Object.fromEntries(shown(selector).map((element) => [element.ariaLabel, read(element)]));
    const linesOf = (element) => element.innerText.split('\\n').map((line) => line.trim());
    return {
      lines: shown('[role=main]').flatMap(linesOf),
      rows: shown('[role=button]:not([aria-label])').map(linesOf),
      isEnabled: byLabel('[role=button][aria-label]', (button) => !button.disabled),
      fields: byLabel('input, textarea', (field) => field.value),
      switches: byLabel('[role=switch]', (toggle) => toggle.ariaChecked === 'true'),
      dialogs: shown('[role=dialog]').map(linesOf),
      undoToasts: shown('[aria-label=Undo]').map((button) => linesOf(button.parentElement)),
    };
  };
}`;

/** What actions are made of. Those that move between screens tell the model. */
export function createUser({ app, site, model, random, log }) {
  const user = {
    /** Taps a button, given by name or locator. Now and then the finger bounces, which must change nothing. */
    async tap(button) {
      const target = typeof button === 'string' || button instanceof RegExp ? app.button(button) : button;
      const gap = random.chance(0.2) ? random.pick([60, 350]) : 0;
      log(`  tap ${button}${gap ? `, and again after ${gap} ms` : ''}`);
      if (gap) await app.page.evaluate(`repeatNextTap(${gap})`);
      await target.click();
      if (gap) await app.page.evaluate('secondTap');
    },
    async type(field, text) {
      log(`  type ${JSON.stringify(text)} in ${field}`);
      await app.field(field).fill(text);
    },
    async goTo(tab) {
      if (model.opened) await user.back();
      if (model.tab !== tab) await app.openTab(tab);
      model.tab = tab;
    },
    async back() {
      const from = app.page.url();
      await user.tap('Back');
      await app.page.waitForURL(({ href }) => href !== from, { waitUntil: 'commit' });
      model.opened = null;
    },
    async waitFiveSeconds() {
      await app.page.evaluate('passFiveSeconds()');
      model.undoable = [];
    },
    /** `relaunch` starts the app anew. The network is back by then. */
    async startAnew(relaunch) {
      site.setDown(false);
      await relaunch();
      Object.assign(model, atLaunch());
    },
    look: () => app.page.evaluate('readScreen()'),
  };
  return user;
}
