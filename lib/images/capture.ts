import { z } from 'zod';
import { within } from '~/lib/async/scope';
import type { ViewSession } from '~/lib/extraction/view-session';
import { collectedPageSchema, type CollectedPage, type PageStatus } from '~/types/messages';

const SCROLL_BUDGET_MS = 4000;
/** A hidden view may draw no frames, and a page's work may never end. */
const FRAME_WAIT_MS = 250;
const WORK_WAIT_MS = 600;
/** Pictures are worth a short wait, never the whole result. */
const FILE_WAIT_MS = 3000;

/** Scrolls from stop to stop, and at each waits for the timers and requests that it sets off. */
async function scrollThrough(view: ViewSession): Promise<void> {
  const end = Date.now() + SCROLL_BUDGET_MS;
  let { pendingWork } = await view.nextStatus({ now: true });
  while (Date.now() < end && (await within(FRAME_WAIT_MS, view.call('scrollOn', z.boolean()))) !== false) {
    const patience = Math.min(end, Date.now() + WORK_WAIT_MS);
    let status = await view.nextStatus({ now: true });
    while (status.pendingWork > pendingWork && Date.now() < patience) status = await view.nextStatus();
    pendingWork = status.pendingWork;
  }
  await view.call('scrollBack', z.null());
}

/**
 * Collects a settled page, with whatever its pictures need done while the view is still open.
 * If that takes scrolling, `onEarly` first gets the page as it stands.
 */
export async function collectWithPictures(
  view: ViewSession,
  status: PageStatus,
  onEarly: (page: CollectedPage) => void,
): Promise<CollectedPage> {
  if (status.usesSpriteFiles) await within(FILE_WAIT_MS, view.call('loadSpriteFiles', z.null()));
  let page = await view.call('collect', collectedPageSchema);

  if (status.hasScripts && (await view.call('planScroll', z.boolean(), status.watchesScroll))) {
    onEarly(page);
    await scrollThrough(view);
    const scrolled = await view.call('collect', collectedPageSchema);
    // Some sites move on to their next story as the reader nears the end.
    if (scrolled.url === page.url && scrolled.title === page.title) page = scrolled;
  }

  await Promise.all(
    page.images.map(async (image) => {
      if (!image.src.startsWith('blob:')) return;
      image.inlineData = await within(FILE_WAIT_MS, view.call('readBlob', z.string().nullable(), image.src));
    }),
  );
  return page;
}
