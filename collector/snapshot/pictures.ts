// The files that the browser chose, and the pixels that only the live page has.
import { MEGABYTE } from '~/types/limits';
import { keepChosenFile } from './candidates';
import { pinned, type Changes, type Root } from './changes';

/** A larger drawing is tried in a lossy format too. */
const LARGE_DRAWING = MEGABYTE / 8;
/** A canvas becomes a picture, since with scripts off it has no box. Rules for `canvas` then no longer match it. */
const CANVAS_LOOK =
  `display position inset z-index float box-sizing width height min-width min-height max-width max-height
  margin padding border-width border-style border-color border-radius background box-shadow vertical-align flex order
  grid-area align-self justify-self transform transform-origin opacity visibility filter mix-blend-mode object-fit
  image-rendering pointer-events`.split(/\s+/);
const MOST_WATCHED = 3;
const BLANK = "data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg'/%3E";

/** Null if it holds pixels of another origin. */
function pixelsOf(canvas: HTMLCanvasElement): string | null {
  try {
    const exact = canvas.toDataURL();
    const lossy = exact.length > LARGE_DRAWING ? canvas.toDataURL('image/webp', 0.95) : exact;
    return exact === 'data:,' ? null : lossy.length < exact.length / 2 ? lossy : exact;
  } catch {
    return null;
  }
}

function shownFrame(video: HTMLVideoElement): string | null {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return pixelsOf(canvas);
}

/** Changes while a script is still drawing a chart or fading something in. Empty if the page has neither. */
export function describeMotion(): string {
  const drawings = Array.from(document.querySelectorAll('canvas')).slice(0, MOST_WATCHED);
  const fading = Array.from(document.querySelectorAll<HTMLElement>('[style*="opacity: 0."]'));
  return [
    ...drawings.map((canvas) => pixelsOf(canvas)?.length ?? 0),
    ...fading.map(({ style }) => style.opacity),
  ].join();
}

export function keepPictures(root: Root, changes: Changes): void {
  for (const image of root.querySelectorAll('img')) keepChosenFile(image, changes);
  for (const canvas of root.querySelectorAll('canvas')) {
    const src = (canvas.getClientRects().length && changes.withinBudget(pixelsOf(canvas))) || BLANK;
    changes.change(canvas, { name: 'img', attributes: { src, alt: '' }, style: pinned(canvas, CANVAS_LOOK) });
  }
  for (const video of root.querySelectorAll('video')) {
    if (!video.videoWidth || !video.getClientRects().length) continue;
    const poster = (!video.poster || video.played.length > 0) && changes.withinBudget(shownFrame(video));
    changes.change(video, { attributes: poster ? { poster } : {}, style: pinned(video, ['width', 'height']) });
  }
}
