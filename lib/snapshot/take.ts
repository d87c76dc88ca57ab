import { z } from 'zod';
import { foregroundNow } from '~/lib/async/foreground';
import { within } from '~/lib/async/scope';
import type { ViewSession } from '~/lib/extraction/view-session';
import type { CollectedPage } from '~/types/messages';
import { collectedSnapshotSchema, type CollectedSnapshot } from '~/types/snapshot';

/** They come from the view's cache, unless their server forbids that. */
const STYLESHEETS_WAIT_MS = 1000;
/** Charts take a second to grow, and some drawings never rest. */
const MOTION_WAIT_MS = 1200;
const AT_REST_MS = 100;
const SNAPSHOT_WAIT_MS = 10_000;

async function awaitRest(view: ViewSession): Promise<void> {
  const end = foregroundNow() + MOTION_WAIT_MS;
  for (let before = ''; foregroundNow() < end;) {
    const now = await view.call('describeMotion', z.string());
    if (now === before) return;
    before = now;
    await new Promise((resolve) => setTimeout(resolve, AT_REST_MS));
  }
}

async function take(view: ViewSession, { sources, reading }: CollectedPage): Promise<CollectedSnapshot> {
  if (sources.some(({ kind }) => kind === 'js')) {
    await Promise.all([within(STYLESHEETS_WAIT_MS, view.call('loadLinkedSheets', z.null())), awaitRest(view)]);
  }
  return view.call('snapshot', collectedSnapshotSchema, reading);
}

/** Null if the page is too large or too busy, or has moved on. The result stands without it. */
export function takeSnapshot(
  view: ViewSession,
  page: CollectedPage,
  signal: AbortSignal,
): Promise<CollectedSnapshot | null> {
  return within(SNAPSHOT_WAIT_MS, take(view, page), signal).catch(() => null);
}
