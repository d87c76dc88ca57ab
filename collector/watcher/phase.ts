import type { PageStatus } from '~/types/messages';
import { nativeGlobals } from '../unshadow/builtins';
import { unshadowed } from '../unshadow/named-elements';

const FONT_WAIT_MS = 1000;

/**
 * Makes a function that gives the document's `readyState`, but says `complete` only once its fonts have had a moment
 * to load. They are asked for at the first layout, which in a hidden view often comes after the load event.
 */
export function watchPhase(): () => PageStatus['phase'] {
  const { performance } = nativeGlobals();
  const page = unshadowed(document);
  let waitEnd: number | undefined;

  return () => {
    if (page.readyState !== 'complete') return page.readyState;
    if (waitEnd === undefined) {
      if (page.fonts.size) page.documentElement?.getBoundingClientRect();
      waitEnd = performance.now() + FONT_WAIT_MS;
    }
    if (page.fonts.status !== 'loading') waitEnd = 0;
    return performance.now() < waitEnd ? 'interactive' : 'complete';
  };
}
