import { toBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';
import { foregroundNow } from '~/lib/async/foreground';
import { within } from '~/lib/async/scope';
import type { PageStatus } from '~/types/messages';
import type { DirectRequests } from './direct-request';
import type { ViewSession } from './view-session';

const SOURCE_WAIT_MS = 3000;
const PARSE_WAIT_MS = 8000;
/** For the stylesheets and pictures of the new document, unless one of those is what hangs. */
const LOAD_WAIT_MS = 1500;

/** Has the view parse the rest of a page that waits for a script. Resolves to its status then, or null if it can't. */
export async function unblockParser(
  view: ViewSession,
  direct: DirectRequests,
  signal: AbortSignal,
): Promise<PageStatus | null> {
  const document = view.document();
  const { statusCode } = direct.headOf(document);
  const isFetched = await within(
    SOURCE_WAIT_MS,
    view.call('fetchSource', z.boolean(), document.url, statusCode),
    signal,
  );
  // False if the page's own policy forbids the request, and null if the HTML itself never ends.
  const source = isFetched === false && (await within(SOURCE_WAIT_MS, direct.readSource(document, signal), signal));
  if (!isFetched && !source) return null;

  async function parseUnder(policy: string): Promise<PageStatus> {
    await view.call('parseAgain', z.null(), policy, source ? toBase64(source) : null);
    const end = foregroundNow() + LOAD_WAIT_MS;
    let status = await view.nextStatus();
    while (status.phase !== 'complete' && foregroundNow() < end) status = await view.nextStatus();
    return status;
  }

  async function parse(): Promise<PageStatus> {
    let status = await parseUnder("script-src 'none'");
    // A stylesheet in the body blocks the parser too.
    if (status.phase === 'loading') status = await parseUnder("style-src 'unsafe-inline'");
    // Without its scripts, the page never finished loading.
    return { ...status, phase: 'loading' };
  }
  return within(PARSE_WAIT_MS, parse(), signal);
}
