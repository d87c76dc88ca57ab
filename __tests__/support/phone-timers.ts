// The app's timers under the phone presets. As on a phone, none fires in the background, and the overdue ones fire on return.
let isOver = false;
let overdue = null;

export function stopTimers() {
  overdue ??= new Map();
}

export function resumeTimers() {
  overdue?.forEach((fire) => fire());
  overdue = null;
}

// Finished queries and toasts leave timers of up to minutes. They must neither keep Jest's worker alive nor fire in
// the next file that it runs, which would be blamed for what they throw.
afterAll(() => (isOver = true));
beforeEach(() => void (overdue = null));
for (const kind of ['Timeout', 'Interval']) {
  const [start, clear] = [globalThis[`set${kind}`], globalThis[`clear${kind}`]];
  globalThis[`set${kind}`] = (work, ...rest) => {
    const fire = (...values) => isOver || (overdue ? overdue.set(timer, () => work(...values)) : work(...values));
    const timer = start(fire, ...rest).unref();
    return timer;
  };
  globalThis[`clear${kind}`] = (timer) => (overdue?.delete(timer), clear(timer));
}
