// Scrolls through the page for pictures that scripts load on sight. The app sets the pace and the limit.
import { pageElements } from '../dom/elements';
import { nextFrame } from '../dom/next-frame';
import { forgetPictures, resolvePicture } from './picture-address';

/** A longer page is crossed in strides of more than a screen. */
const MAX_SCREENS = 40;
/** Pictures lengthen a page as they come, but a feed would do so without end. */
const ALLOWED_GROWTH = 2;

let origin = 0;
let pass = { at: 0, stride: 0, limit: 0 };
/** Pictures that may lie between strides, or in a part of the page that scrolls by itself. */
let stragglers: Element[] = [];

function scrollableHeight(): number {
  return document.documentElement.scrollHeight - window.innerHeight;
}

function needsVisit(image: Element): boolean {
  if (!resolvePicture(image as HTMLImageElement).awaitsScript || !image.getClientRects().length) return false;
  const { top, right, bottom, left } = image.getBoundingClientRect();
  return bottom < 0 || top > window.innerHeight || right < 0 || left > window.innerWidth;
}

/** Plans the scroll, and says whether there is anywhere to go. */
export function planScroll(pageWatchesScroll: boolean): boolean {
  const height = pageWatchesScroll ? scrollableHeight() : 0;
  origin = window.scrollY;
  pass = { at: 0, stride: Math.max(window.innerHeight, height / MAX_SCREENS), limit: height * ALLOWED_GROWTH };
  stragglers = pageElements().elements.filter((element) => element.localName === 'img' && needsVisit(element));
  return height > 0 || stragglers.length > 0;
}

function moveOn(): boolean {
  const end = Math.min(pass.limit, scrollableHeight());
  if (pass.at < end) {
    pass.at = Math.min(pass.at + pass.stride, end);
    scrollTo({ top: pass.at, behavior: 'instant' });
    return true;
  }
  forgetPictures();
  let next = stragglers.shift();
  while (next && !needsVisit(next)) next = stragglers.shift();
  next?.scrollIntoView({ block: 'start', inline: 'start', behavior: 'instant' });
  return next !== undefined;
}

/** Goes to the next stop, and resolves once the page has drawn it. False when none is left. */
export async function scrollOn(): Promise<boolean> {
  if (!moveOn()) return false;
  await nextFrame();
  return true;
}

export function scrollBack(): void {
  scrollTo({ top: origin, behavior: 'instant' });
}
