import { openScope, TimedOut, withScope } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import { collectWithPictures } from '~/lib/images/capture';
import { collectedPageSchema, type CollectedPage, type PageStatus } from '~/types/messages';
import type { Browser } from '~/types/platform';
import type { PageHead } from './direct-request';
import { requirePageType } from './refusals';
import { createSettling } from './settling';
import { Navigated, openViewSession, type ViewSession } from './view-session';

/** Reading a page has its own allowance, so that one that loaded just in time is not lost. */
const PARSE_ALLOWANCE_MS = 20_000;

export interface RenderOptions {
  head: PageHead;
  timeoutMs: number;
  signal?: AbortSignal;
  onParsing(): void;
  onPreview?(page: CollectedPage): void;
}

export interface RenderedPage {
  page: CollectedPage;
  partial: boolean;
}

function checked(view: ViewSession, page: CollectedPage): CollectedPage {
  if (!view.hasVisited(page.url)) throw new PlainError('This page could not be read: it gave a false address.');
  requirePageType(page.contentType);
  return page;
}

/** A Refresh header redirects as the tag does, but the page can't see it. */
function withRefreshHeader(status: PageStatus, head: PageHead): PageStatus {
  const header = head.url === status.url && head.headers.find(({ name }) => name === 'refresh');
  const seconds = header && /^\s*(\d+)[\d.]*\s*[;,]\s*\S/.exec(header.value)?.[1];
  return seconds ? { ...status, refreshSeconds: Number(seconds) } : status;
}

/** Loads `url` in a hidden web view, waits until it settles, and collects it. */
export async function renderPage(browser: Browser, url: string, options: RenderOptions): Promise<RenderedPage> {
  const { head, signal, onPreview } = options;
  const loading = openScope(options.timeoutMs, signal);
  const view = openViewSession(browser, url, head.url);
  const judge = createSettling();
  let latest: PageStatus | undefined;
  let preview: CollectedPage | undefined;

  async function waitUntilSettled(): Promise<void> {
    for (;;) {
      latest = withRefreshHeader(await loading.race(view.nextStatus()), head);
      const verdict = judge({ status: latest, now: Date.now(), isLeaving: view.isLeaving() });
      if (verdict === 'settled') return;
      if (verdict === 'preview' && onPreview) {
        preview = checked(view, await loading.race(view.call('collect', collectedPageSchema)));
        if (preview.articleFound) onPreview(preview);
      }
    }
  }

  async function collect(): Promise<RenderedPage> {
    options.onParsing();
    const partial = latest?.phase !== 'complete';
    try {
      const page = await withScope(PARSE_ALLOWANCE_MS, signal, (scope) => scope.race(collectWithPictures(view)));
      return { page: checked(view, page), partial };
    } catch (error) {
      if (!(error instanceof TimedOut)) throw error;
      if (preview) return { page: preview, partial: true };
      throw new PlainError('Timed out: the page’s own scripts kept it too busy to be read.');
    }
  }

  try {
    for (;;) {
      try {
        await waitUntilSettled().catch((error: unknown) => {
          if (!(error instanceof TimedOut) || !latest || latest.isBlank) throw error;
        });
        return await collect();
      } catch (error) {
        if (!(error instanceof Navigated)) throw error;
        // After the deadline nothing is known of the new document, so the next round ends in the timeout.
        latest = preview = undefined;
      }
    }
  } finally {
    loading.close();
    view.close();
  }
}
