import { z } from 'zod';
import { foregroundNow } from '~/lib/async/foreground';
import { within } from '~/lib/async/scope';
import type { ViewSession } from '~/lib/extraction/view-session';
import { collectedPageSchema, type CollectedPage, type PageStatus } from '~/types/messages';

/** How long to scroll, for lazy pictures and for the rows of a virtual list. */
const SCROLL_BUDGET_MS = { scrollOn: 4000, gatherRows: 8000 };
/** A hidden view may draw no frames, and a page's work may never end. */
const FRAME_WAIT_MS = 250;
const PROBE_WAIT_MS = 4 * FRAME_WAIT_MS;
const WORK_WAIT_MS = 600;
/** Pictures are worth a short wait, never the whole result. */
const FILE_WAIT_MS = 3000;

/** Scrolls from stop to stop, and at each waits for the timers and requests that it sets off. */
async function scrollThrough(view: ViewSession, step: keyof typeof SCROLL_BUDGET_MS): Promise<void> {
  const end = foregroundNow() + SCROLL_BUDGET_MS[step];
  let { pendingWork } = await view.nextStatus({ now: true });
  while (foregroundNow() < end && (await within(FRAME_WAIT_MS, view.call(step, z.boolean()))) !== false) {
    const patience = Math.min(end, foregroundNow() + WORK_WAIT_MS);
    let status = await view.nextStatus({ now: true });
    while (status.pendingWork > pendingWork && foregroundNow() < patience) status = await view.nextStatus();
    pendingWork = status.pendingWork;
  }
}

/** A watcher that ran late may have missed a listener, so a short scroll shows whether it changes or starts anything. */
async function reactsToScroll(view: ViewSession, { watchesScroll, watchedLate }: PageStatus): Promise<boolean> {
  if (watchesScroll || !watchedLate) return watchesScroll;
  const before = await view.nextStatus({ now: true });
  if ((await within(PROBE_WAIT_MS, view.call('probeScroll', z.boolean()))) !== false) return true;
  const after = await view.nextStatus({ now: true });
  return after.pendingWork > before.pendingWork || after.activity > before.activity;
}

/** Whether most of the article's lines are gone, as from a feed that drops rows as it adds others. */
function lostText(before: CollectedPage, after: CollectedPage): boolean {
  const lines = [...new Set(before.articleText.split('\n'))];
  const left = new Set(after.pageText.split('\n').concat(after.articleText.split('\n')));
  return before.articleFound && lines.filter((line) => left.has(line)).join().length < lines.join().length / 2;
}

/**
 * Collects a settled page, with whatever its pictures and virtual lists need done while the view is still open.
 * If that takes scrolling, `onEarly` first gets the page as it stands.
 */
export async function collectWithPictures(
  view: ViewSession,
  status: PageStatus,
  onEarly: (page: CollectedPage) => void,
): Promise<CollectedPage> {
  if (status.usesSpriteFiles) await within(FILE_WAIT_MS, view.call('loadSpriteFiles', z.null()));
  let page = await view.call('collect', collectedPageSchema);

  const hasPictures =
    status.hasScripts && (await view.call('planScroll', z.boolean(), await reactsToScroll(view, status)));
  if (hasPictures) {
    onEarly(page);
    await scrollThrough(view, 'scrollOn');
    await view.call('scrollBack', z.null());
  }
  const hasRows = status.hasScripts && (await view.call('planRows', z.boolean()));
  if (hasRows) {
    if (!hasPictures) onEarly(page);
    await scrollThrough(view, 'gatherRows');
  }
  if (hasPictures || hasRows) {
    const scrolled = await view.call('collect', collectedPageSchema);
    // Some sites move on to their next story as the reader nears the end. A thread only notes the post in its address.
    if (scrolled.title === page.title && (hasRows || scrolled.url === page.url)) {
      page = lostText(page, scrolled) ? { ...page, lacksRows: true } : { ...scrolled, url: page.url };
    } else {
      page.lacksRows = hasRows;
    }
  }

  await Promise.all(
    page.images.map(async (image) => {
      if (!image.src.startsWith('blob:')) return;
      image.inlineData = await within(FILE_WAIT_MS, view.call('readBlob', z.string().nullable(), image.src));
    }),
  );
  return page;
}
