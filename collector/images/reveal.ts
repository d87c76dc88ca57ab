// Scrolls through the page for pictures that scripts load on sight. The app sets the pace and the limit.
import { pageElements } from '../dom/elements';
import { forgetPictures, resolvePicture } from './picture-address';

/** A longer page is crossed in strides of more than a screen. */
const MAX_SCREENS = 40;

let stops: (number | Element)[] = [];
let origin = 0;

function isInView(element: Element): boolean {
  const { top, right, bottom, left } = element.getBoundingClientRect();
  return bottom >= 0 && top <= innerHeight && right >= 0 && left <= innerWidth;
}

function awaitsScript(element: Element): boolean {
  return resolvePicture(element as HTMLImageElement).awaitsScript;
}

/** Plans the scroll, and returns its number of stops. The page's height is taken now, so an endless feed ends. */
export function planScroll(pageWatchesScroll: boolean): number {
  forgetPictures();
  origin = scrollY;
  const distance = pageWatchesScroll ? document.documentElement.scrollHeight - innerHeight : 0;
  const count = Math.min(MAX_SCREENS, Math.max(0, Math.ceil(distance / innerHeight)));
  const screens = Array.from({ length: count }, (_, index) => ((index + 1) * distance) / count);
  // These may lie between strides, or in a part of the page that scrolls by itself.
  const waiting = pageElements().elements.filter(
    (element) =>
      element.localName === 'img' && awaitsScript(element) && element.getClientRects().length && !isInView(element),
  );
  stops = [...screens, ...waiting];
  return stops.length;
}

/** Goes to the next stop, and resolves once the page has drawn it. False when none is left. */
export async function scrollOn(): Promise<boolean> {
  forgetPictures();
  let stop = stops.shift();
  while (typeof stop === 'object' && (!awaitsScript(stop) || isInView(stop))) stop = stops.shift();
  if (stop === undefined) return false;
  if (typeof stop === 'number') scrollTo({ top: stop, behavior: 'instant' });
  else stop.scrollIntoView({ block: 'start', inline: 'start', behavior: 'instant' });
  // Observers hear of it after the frame that shows it.
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  return true;
}

export function scrollBack(): void {
  scrollTo({ top: origin, behavior: 'instant' });
}
