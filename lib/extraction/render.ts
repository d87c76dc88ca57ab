import { openScope, TimedOut, withScope } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import { declaredSize } from '~/lib/http/headers';
import { collectWithPictures } from '~/lib/images/capture';
import { MAX_HTML_BYTES } from '~/types/limits';
import { collectedPageSchema, type CollectedPage, type PageStatus } from '~/types/messages';
import type { Browser } from '~/types/platform';
import type { PageHead } from './direct-request';
import { overLimit, requirePageType } from './refusals';
import { createSettling } from './settling';
import { Navigated, openViewSession, type ViewSession } from './view-session';

/** Reading a page has its own allowance, so that one that loaded just in time is not lost. */
const PARSE_ALLOWANCE_MS = 20_000;
const WEIGH_AFTER_MS = 1000;

export interface RenderOptions {
  head: PageHead;
  timeoutMs: number;
  signal?: AbortSignal;
  /** Says, by a request of its own, whether the page is over the limit on HTML. */
  weigh(signal: AbortSignal): Promise<boolean>;
  onParsing(): void;
  onPreview?(page: CollectedPage): void;
}

export interface RenderedPage {
  page: CollectedPage;
  partial: boolean;
  documentCookie: string;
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

/**
 * A page can't see how much it has received, and an endless one may never answer at all. So one of unknown size
 * that is slow to parse is weighed from outside. Returns the function that calls this off.
 */
function weighIfSlow(view: ViewSession, { head, weigh }: RenderOptions): () => void {
  const controller = new AbortController();
  const timer = setTimeout(async () => {
    const mayBeOver = (declaredSize(head.headers) ?? Infinity) > MAX_HTML_BYTES;
    if (mayBeOver && (await weigh(controller.signal))) view.fail(overLimit('html'));
  }, WEIGH_AFTER_MS);
  return () => {
    clearTimeout(timer);
    controller.abort();
  };
}

/** Loads `url` in a hidden web view, waits until it settles, and collects it. */
export async function renderPage(browser: Browser, url: string, options: RenderOptions): Promise<RenderedPage> {
  const { head, signal, onPreview } = options;
  const loading = openScope(options.timeoutMs, signal);
  const view = openViewSession(browser, url, head);
  const stopWeighing = weighIfSlow(view, options);
  const judge = createSettling();
  let preview: CollectedPage | undefined;

  function showEarly(page: CollectedPage): void {
    preview = checked(view, page);
    if (preview.articleFound) onPreview?.(preview);
  }

  /** The status with which the page settled, or its last one if time ran out after it had something to show. */
  async function settle(): Promise<PageStatus> {
    let status: PageStatus | undefined;
    try {
      for (;;) {
        status = withRefreshHeader(await loading.race(view.nextStatus()), head);
        if (status.phase !== 'loading') stopWeighing();
        const verdict = judge({ status, now: Date.now(), isLeaving: view.isLeaving() });
        if (verdict === 'settled') return status;
        if (status.hasContent && !view.isLeaving()) view.loadCollector();
        if (verdict === 'preview' && onPreview)
          showEarly(await loading.race(view.call('collect', collectedPageSchema)));
      }
    } catch (error) {
      if (error instanceof TimedOut && status && !status.isBlank) return status;
      throw error;
    }
  }

  async function collect(status: PageStatus): Promise<RenderedPage> {
    options.onParsing();
    const { documentCookie, phase } = status;
    try {
      const page = await withScope(PARSE_ALLOWANCE_MS, signal, (scope) =>
        scope.race(collectWithPictures(view, status, showEarly)),
      );
      return { page: checked(view, page), partial: phase !== 'complete', documentCookie };
    } catch (error) {
      if (!(error instanceof TimedOut)) throw error;
      if (preview) return { page: preview, partial: true, documentCookie };
      throw new PlainError('Timed out: the page is too large, or its own scripts kept it too busy, to be read.');
    }
  }

  try {
    for (;;) {
      try {
        return await collect(await settle());
      } catch (error) {
        if (!(error instanceof Navigated)) throw error;
        preview = undefined;
      }
    }
  } finally {
    stopWeighing();
    loading.close();
    view.close();
  }
}
