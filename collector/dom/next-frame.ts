/** Resolves once the page has drawn a scroll, and its observers have heard of it, which is a frame later. */
export function nextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
