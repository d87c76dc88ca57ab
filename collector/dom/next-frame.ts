/** Resolves once the page has drawn a scroll, and its observers have heard of it, which is a frame later. */
export function nextFrame(): Promise<unknown> {
  const requestFrame = window.__pageWatcher?.requestFrame ?? requestAnimationFrame;
  return new Promise((resolve) => requestFrame(() => requestFrame(resolve)));
}
