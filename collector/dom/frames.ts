/** A frame with less text than this is a button, a counter or an advert. */
const SHORTEST_TEXT = 40;
/** A frame with a player and less text than this is only that player. */
const LONGEST_PLAYER_TEXT = 400;
const SMALLEST_SIDE_PX = 20;

/** The body of a same-origin frame that shows text, which is read as part of the page. */
export function frameBody(frame: Element): Element | null {
  const page = (frame as HTMLIFrameElement).contentDocument;
  const body = page?.body;
  if (!body || body.isContentEditable || Math.min(frame.clientWidth, frame.clientHeight) < SMALLEST_SIDE_PX)
    return null;
  const { length } = body.innerText.trim();
  if (length && body.querySelector('pre, code, th')) return body;
  if (length >= (body.querySelector('video, audio, canvas') ? LONGEST_PLAYER_TEXT : SHORTEST_TEXT)) return body;
  return Array.from(body.querySelectorAll('frame, iframe')).some(frameBody) ? body : null;
}
