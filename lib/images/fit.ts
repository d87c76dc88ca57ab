import type { ImageItem } from '~/types/image';

export interface Size {
  width: number;
  height: number;
}

/** A small picture is enlarged to this share of its frame's height, and no further. */
const LEAST_SHARE = 0.4;

/** The largest size of the same shape that `frame` holds. */
export function fitInside({ width, height }: Size, frame: Size, maxScale = Infinity): Size {
  const scale = Math.min(frame.width / width, frame.height / height, maxScale);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** The size at which a picture is drawn in a frame. One of unknown size gets all of it. */
export function shownSize({ width, height }: Pick<ImageItem, 'width' | 'height'>, frame: Size): Size {
  if (!width || !height) return frame;
  return fitInside({ width, height }, frame, Math.max(1, (frame.height * LEAST_SHARE) / Math.max(width, height)));
}
