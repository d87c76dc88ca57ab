// A phone stops an app's timers in the background and cuts its transfers. Neither is a server's fault, so time limits
// run on a clock that stands still meanwhile.

const listeners = new Set<() => void>();
let leftAt: number | null = null;
let backgroundMs = 0;
let changes = 0;

/** The platform calls this whenever the app leaves the foreground or comes back. */
export function setInBackground(isInBackground: boolean): void {
  if (isInBackground === (leftAt !== null)) return;
  backgroundMs += leftAt === null ? 0 : Date.now() - leftAt;
  leftAt = isInBackground ? Date.now() : null;
  changes++;
  [...listeners].forEach((listener) => listener());
}

/** As `Date.now()`, less the time spent in the background. */
export function foregroundNow(): number {
  return (leftAt ?? Date.now()) - backgroundMs;
}

/** As `setTimeout`, in foreground time. Returns the function that clears it. */
export function setForegroundTimeout(callback: () => void, milliseconds: number): () => void {
  const due = foregroundNow() + milliseconds;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function clear(): void {
    clearTimeout(timer);
    listeners.delete(schedule);
  }

  function fire(): void {
    clear();
    callback();
  }

  function schedule(): void {
    clearTimeout(timer);
    if (leftAt === null) timer = setTimeout(fire, Math.max(0, due - foregroundNow()));
  }

  listeners.add(schedule);
  schedule();
  return clear;
}

/** Makes a function that says whether the app has been in the background at any time from now on. */
export function watchBackground(): () => boolean {
  const changesAtStart = changes;
  return () => leftAt !== null || changes !== changesAtStart;
}
