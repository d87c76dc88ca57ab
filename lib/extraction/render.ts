import { foregroundNow } from '~/lib/async/foreground';
import { openScope, TimedOut, within, withScope } from '~/lib/async/scope';
import { PlainError } from '~/lib/errors';
import { declaredSize, headerValue } from '~/lib/http/headers';
import { collectWithPictures } from '~/lib/images/capture';
import { takeSnapshot } from '~/lib/snapshot/take';
import { MAX_HTML_BYTES } from '~/types/limits';
import { collectedPageSchema, type CollectedPage, type PageStatus } from '~/types/messages';
import type { Browser } from '~/types/platform';
import type { CollectedSnapshot } from '~/types/snapshot';
import { PATIENCE_MS, type DirectRequests } from './direct-request';
import type { PageHead } from './page-head';
import { NotAPage } from './refusals';
import { createLiveSettling, createSettling } from './settling';
import { unblockParser } from './unblock';
import type { LoadedDocument } from './view-history';
import { Navigated, openViewSession } from './view-session';

/** Reading a page has its own allowance, so that one that loaded just in time is not lost. */
const PARSE_ALLOWANCE_MS = 20_000;
const SIZE_CHECK_AFTER_MS = 1000;

const TOO_BUSY = 'Timed out: the page is too large, or its own scripts kept it too busy, to be read.';
const STILL_BLANK = 'Timed out: the page arrived but stayed blank. A script or file that it needs did not load.';

export interface RenderOptions {
  direct: DirectRequests;
  /** Whether the HEAD showed that the address is a page. */
  isKnownPage: boolean;
  /** The view is a live one, in which the user has the page open. */
  isLive?: boolean;
  timeoutMs: number;
  /** The document to show in place of the server's. */
  html?: string;
  snapshot: boolean;
  signal: AbortSignal;
  onParsing(): void;
  onPreview?(rendered: RenderedPage): void;
}

export interface RenderedPage {
  page: CollectedPage;
  partial: boolean;
  document: LoadedDocument;
  /** Only a final result has it. */
  look?: CollectedSnapshot | null;
}

/** A Refresh header redirects as the tag does, but the page can't see it. */
function withRefreshHeader(status: PageStatus, { headers, headersStatus }: PageHead): PageStatus {
  const seconds = /^\s*(\d+)[\d.]*\s*[;,]\s*\S/.exec(headerValue(headers, 'refresh') ?? '')?.[1];
  return seconds && headersStatus === null ? { ...status, refreshSeconds: Number(seconds) } : status;
}

/** Adds the status and the headers, and the type if the view could not tell it. */
async function explain(
  { type }: NotAPage,
  document: LoadedDocument,
  { direct, signal }: RenderOptions,
): Promise<Error> {
  const refusal = await within(PATIENCE_MS, direct.findRefusal(document), signal);
  const { statusCode, headersStatus, headers } = direct.headOf(document);
  if (type || document.status) return new NotAPage(type, statusCode, headers);
  return refusal ?? new NotAPage(null, headersStatus ?? statusCode, headers);
}

/** Loads `url` in a hidden web view, waits until it settles, and collects it. */
export async function renderPage(browser: Browser, url: string, options: RenderOptions): Promise<RenderedPage> {
  const { direct, signal, onPreview } = options;
  const loading = openScope(options.timeoutMs, signal);
  const sizeCheck = new AbortController();
  const judge = options.isLive ? createLiveSettling() : createSettling();
  const openedAt = foregroundNow();
  const headerWaits: Record<string, Promise<unknown>> = {};
  let sizeTimer: ReturnType<typeof setTimeout> | undefined;
  let responseMs: number | undefined;
  let preview: RenderedPage | undefined;

  // A view says nothing of a 204, of a redirect that it refused, or on Android of a download.
  const refusalTimer = options.isKnownPage ? undefined : setTimeout(checkForRefusal, PATIENCE_MS);
  const view = openViewSession(browser, { url, html: options.html }, () => {
    responseMs = foregroundNow() - openedAt;
    sizeTimer = setTimeout(checkSize, SIZE_CHECK_AFTER_MS);
  });

  async function checkForRefusal(): Promise<void> {
    const refusal = !view.document().id && (await direct.findRefusal(view.document()));
    if (refusal && !view.document().id) view.fail(refusal);
  }

  /** A page can't see how much it has received, and an endless one may never report. So it is counted from outside. */
  function checkSize(): void {
    const mayBeOver = (declaredSize(direct.headOf(view.document()).headers) ?? Infinity) > MAX_HTML_BYTES;
    if (mayBeOver && !sizeCheck.signal.aborted) direct.readSource(view.document(), sizeCheck.signal).catch(view.fail);
  }

  /** A server gets as long to answer us as it took for the view, and a little more. */
  const awaitHeaders = (document: LoadedDocument): Promise<unknown> =>
    (headerWaits[document.id] ??= within(PATIENCE_MS + (responseMs ?? 0), direct.repeat(document), signal));

  function resultOf(page: CollectedPage, partial: boolean): RenderedPage {
    view.requireVisited(page.url);
    return { page, partial, document: view.document() };
  }

  function showEarly(page: CollectedPage): void {
    preview = resultOf(page, false);
    if (page.articleFound) onPreview?.(preview);
  }

  /** The status with which the page settled, or its last one if time ran out after it had something to show. */
  async function settle(): Promise<PageStatus> {
    let status: PageStatus | undefined;
    try {
      for (;;) {
        status = await loading.race(view.nextStatus());
        const document = view.document();
        if (!view.isLeaving()) void direct.repeat(document);
        // A bare notice may be all that a Refresh header leaves to see.
        if (status.phase === 'complete' && !status.hasContent && !status.hasScripts && status.refreshSeconds === null) {
          await loading.race(awaitHeaders(document));
          if (view.document().id !== document.id) continue;
        }
        status = withRefreshHeader(status, direct.headOf(document));
        if (status.phase !== 'loading') sizeCheck.abort();
        const verdict = judge({ status, now: foregroundNow(), isLeaving: view.isLeaving() });
        if (verdict === 'settled') return status;
        if (status.hasContent && !view.isLeaving()) view.loadCollector();
        if (verdict === 'preview' && onPreview)
          showEarly(await loading.race(view.call('collect', collectedPageSchema)));
      }
    } catch (error) {
      if (!(error instanceof TimedOut) || responseMs === undefined) throw error;
      if (status?.phase === 'loading') status = (await unblockParser(view, direct, signal)) ?? status;
      if (status && !status.isBlank) return status;
      if (view.isLeaving()) throw error;
      const isResponsive = await within(PATIENCE_MS, view.nextStatus(), signal);
      throw new PlainError(isResponsive ? STILL_BLANK : TOO_BUSY);
    }
  }

  async function collect(status: PageStatus): Promise<RenderedPage> {
    options.onParsing();
    try {
      const page = await withScope(PARSE_ALLOWANCE_MS, signal, (scope) =>
        scope.race(collectWithPictures(view, status, showEarly)),
      );
      return resultOf(page, status.phase !== 'complete' || page.lacksRows);
    } catch (error) {
      if (!(error instanceof TimedOut)) throw error;
      if (preview) return { ...preview, partial: true };
      throw new PlainError(TOO_BUSY);
    }
  }

  try {
    for (;;) {
      try {
        const rendered = await collect(await settle());
        // The article waits for neither its headers nor the snapshot.
        if (rendered.page.articleFound) onPreview?.(rendered);
        const [look] = await Promise.all([
          options.snapshot ? takeSnapshot(view, rendered.page, signal) : null,
          awaitHeaders(rendered.document),
        ]);
        return { ...rendered, look };
      } catch (error) {
        if (error instanceof NotAPage) throw await explain(error, view.document(), options);
        if (!(error instanceof Navigated)) throw error;
        preview = undefined;
      }
    }
  } finally {
    clearTimeout(refusalTimer);
    clearTimeout(sizeTimer);
    sizeCheck.abort();
    loading.close();
    view.close();
  }
}
