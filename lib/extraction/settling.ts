import type { PageStatus } from '~/types/messages';

/** How long a page's scripts may go on after it has loaded. */
const CEILING_MS = 3000;
/** How much longer a redirect that is under way, or that an empty page announces, may take. */
const REDIRECT_GRACE_MS = 8000;
/** Silence that shows a page to be done: brief, unless its scripts have been adding content, or may have unseen. */
const QUIET_MS = { served: 20, scripted: 400 };
/** How long a usable article waits for the final one before it shows as provisional. */
const PREVIEW_AFTER_MS = { parsed: 60, stillParsing: 250 };

export type Verdict = 'wait' | 'preview' | 'settled';

export interface Observation {
  status: PageStatus;
  now: number;
  isLeaving: boolean;
}

interface DocumentClock {
  documentId: string;
  activity: number;
  activeAt: number;
  contentAt: number | null;
  loadedAt: number | null;
  /** The report for which the last preview was asked. */
  previewed: PageStatus | null;
}

function isSettled({ status, now, isLeaving }: Observation, clock: DocumentClock): boolean {
  if (clock.loadedAt === null) return false;
  const sinceLoad = now - clock.loadedAt;
  const refreshMs = (status.refreshSeconds ?? Infinity) * 1000;
  const willRefresh = refreshMs <= (status.hasContent ? CEILING_MS : REDIRECT_GRACE_MS);
  if (isLeaving || willRefresh) return sinceLoad >= CEILING_MS + REDIRECT_GRACE_MS;
  if (sinceLoad >= CEILING_MS || !status.hasScripts) return true;
  if (status.pendingWork > 0 || !status.hasContent) return false;
  return now - clock.activeAt >= (status.grewByScript || status.watchedLate ? QUIET_MS.scripted : QUIET_MS.served);
}

function needsPreview({ status, now, isLeaving }: Observation, { previewed, contentAt }: DocumentClock): boolean {
  if (contentAt === null || isLeaving) return false;
  if (status.phase === 'loading') return !previewed && now - contentAt >= PREVIEW_AFTER_MS.stillParsing;
  // What was shown while the page was being parsed may have lacked the article, or its end.
  if (previewed) return previewed.phase === 'loading' && previewed.activity !== status.activity;
  return now - contentAt >= PREVIEW_AFTER_MS.parsed;
}

/** Makes a function that judges a view's reports, one after another. */
export function createSettling(): (observation: Observation) => Verdict {
  let clock: DocumentClock | undefined;

  return (observation) => {
    const { status, now } = observation;
    const { documentId, activity } = status;
    if (clock?.documentId !== documentId) {
      clock = { documentId, activity, activeAt: now, contentAt: null, loadedAt: null, previewed: null };
    }
    if (clock.activity !== activity) Object.assign(clock, { activity, activeAt: now });
    if (status.hasContent) clock.contentAt ??= now;
    if (status.phase === 'complete') clock.loadedAt ??= now;
    if (isSettled(observation, clock)) return 'settled';
    if (!needsPreview(observation, clock)) return 'wait';
    clock.previewed = status;
    return 'preview';
  };
}

/** The same for a live page, which the user has found ready. Only one that is still loading gets a little longer. */
export function createLiveSettling(): (observation: Observation) => Verdict {
  let since: number | undefined;
  return ({ status, now, isLeaving }) =>
    (status.phase === 'complete' && !isLeaving) || now - (since ??= now) >= CEILING_MS ? 'settled' : 'wait';
}
