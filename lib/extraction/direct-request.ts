// A web view tells nothing of headers or redirect statuses, so the app asks too. The view makes the first GET, since
// a link may work only once, and no failure here fails a page that the view can load.
import { Cancelled, withScope, type Scope } from '~/lib/async/scope';
import { joinBytes } from '~/lib/http/body';
import { pageCookies, type Cookie } from '~/lib/http/cookies';
import { contentTypeOf, declaredSize, headerValue } from '~/lib/http/headers';
import { isSuccess, RefusedAddress, request, type PageResponse, type SignInCookies } from '~/lib/http/request';
import { MAX_HTML_BYTES } from '~/types/limits';
import type { Fetch } from '~/types/platform';
import { isNoContent, pageHead, type Answer, type PageHead } from './page-head';
import { isPageType, NotAPage, overLimit } from './refusals';
import { isSameAddress, type LoadedDocument } from './view-history';

/** How long a request of ours may hold up a page. Some sites leave all but browsers waiting. */
export const PATIENCE_MS = 3000;

const ACCEPT_PAGE = { accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8' };
/** What servers with no real HEAD answer it with. A view shows these types and saves nothing, so it may look. */
const STOCK_REPLY = { types: ['text/plain', 'application/json'], maxBytes: 256 };

export interface DirectRequests {
  /**
   * Sends the HEAD, and rejects for what must not reach the view, since Android's saves anything but a page to public
   * Downloads. Resolves to whether the address is known to be a page.
   */
  precheck(patienceMs: number): Promise<boolean>;
  /** Repeats the requests that brought this document, once, and stops each after its headers. Never rejects. */
  repeat(document: LoadedDocument): Promise<void>;
  /** What is known so far. */
  headOf(document: LoadedDocument): PageHead;
  cookiesOf(document: LoadedDocument): Cookie[];
  /** Resolves to why the address can't be extracted, if a GET shows that it is no page or may not be requested. */
  findRefusal(document: LoadedDocument): Promise<Error | null>;
  /** The page's bytes, or null if they can't be had. Rejects if they are over the limit. */
  readSource(document: LoadedDocument, signal: AbortSignal): Promise<Uint8Array | null>;
}

export interface DirectOptions {
  userAgent: string;
  timeoutMs: number;
  signal: AbortSignal;
  signIn?: SignInCookies;
  /** The page is open in a live view, and must not be loaded again. Its headers come from a HEAD. */
  isLive?: boolean;
}

function isAttachment({ headers }: Answer): boolean {
  return /^\s*attachment/i.test(headerValue(headers, 'content-disposition') ?? '');
}

function isStockReply(answer: Answer): boolean {
  const isShort = (declaredSize(answer.headers) ?? 0) <= STOCK_REPLY.maxBytes;
  const type = contentTypeOf(answer.headers)?.essence ?? '';
  return isNoContent(answer) || (isShort && STOCK_REPLY.types.includes(type) && !isAttachment(answer));
}

/** An error status proves nothing, since sites may refuse our request and still serve the view. */
function refusalOf(answer: Answer): Error | null {
  // A view ignores a 304 that it did not ask for.
  if (!isSuccess(answer.status)) return answer.status === 304 ? new NotAPage(null, 304) : null;
  if (isNoContent(answer)) return new NotAPage('no content');
  const type = contentTypeOf(answer.headers)?.essence;
  if (type && !isPageType(type)) return new NotAPage(type);
  if (isAttachment(answer)) return new NotAPage(`${type ?? 'unknown'}, sent as a download`);
  return (declaredSize(answer.headers) ?? 0) > MAX_HTML_BYTES ? overLimit('html') : null;
}

export function createDirectRequests(fetch: Fetch, url: string, options: DirectOptions): DirectRequests {
  const { userAgent, signIn, isLive } = options;
  const answers: (Answer & { method: string })[] = [];
  const repeats = new Map<string, Promise<void>>();
  let jar: Cookie[] = [];

  const recordedFetch: Fetch = async (hop, signal) => {
    const response = await fetch(hop, signal);
    answers.push({ url: hop.url, method: hop.method, status: response.status, headers: response.headers });
    return response;
  };

  function send(scope: Scope, method: 'GET' | 'HEAD', address: string, cookies: Cookie[]): Promise<PageResponse> {
    const access = { pageUrl: url, userAgent, referrerPolicy: 'no-referrer', cookies, signIn };
    return request(recordedFetch, address, { access, scope, method, headers: ACCEPT_PAGE });
  }

  async function getHeaders(address: string, cookies: Cookie[]): Promise<Answer> {
    const response = await withScope(options.timeoutMs, options.signal, (scope) =>
      send(scope, isLive ? 'HEAD' : 'GET', address, cookies),
    );
    jar = response.cookies;
    return response;
  }

  /** The user's way to a live page is no chain of redirects. */
  const asReached = (document: LoadedDocument): LoadedDocument =>
    isLive ? { ...document, url: document.shownUrl, trail: [document.shownUrl] } : document;
  const headOf = (document: LoadedDocument): PageHead => pageHead(asReached(document), answers);
  const cookiesOf = (document: LoadedDocument): Cookie[] =>
    pageCookies(jar, new URL(document.url), document.documentCookie);

  async function repeat(document: LoadedDocument): Promise<void> {
    await Promise.all(repeats.values());
    const { trail } = asReached(document);
    // A sign-in's hops hold codes that work once, and a site may end the session of one that comes twice.
    for (const [index, address] of (signIn ? trail.slice(-1) : trail).entries()) {
      if (answers.some((answer) => answer.method === 'GET' && isSameAddress(answer.url, address))) continue;
      // The view began with no cookies. With them, the server would leave out its Set-Cookie headers.
      await getHeaders(address, index === 0 ? [] : cookiesOf(document)).catch(() => null);
    }
    // A check that sets a cookie by script, and then loads the same address again.
    if (!signIn && headOf(document).headersStatus !== null && document.documentCookie) {
      await getHeaders(document.url, cookiesOf(document)).catch(() => null);
    }
  }

  return {
    headOf,
    cookiesOf,
    async precheck(patienceMs) {
      if (isLive) return true;
      const head = await withScope(patienceMs, options.signal, (scope) => send(scope, 'HEAD', url, [])).catch(
        (error: unknown) =>
          error instanceof RefusedAddress || error instanceof Cancelled ? Promise.reject(error) : null,
      );
      if (!head || isStockReply(head)) return false;
      jar = head.cookies;
      if (!isSuccess(head.status)) return false;
      // An empty file is more likely a server's default reply to HEAD, so a GET decides.
      const isDoubtful = refusalOf(head) && declaredSize(head.headers) === 0;
      const refusal = refusalOf(isDoubtful ? await getHeaders(url, []) : head);
      if (refusal) throw refusal;
      return true;
    },
    async repeat(document) {
      if (!repeats.has(document.id)) repeats.set(document.id, repeat(document));
      return repeats.get(document.id);
    },
    findRefusal: (document) =>
      getHeaders(document.url, jar).then(refusalOf, (error: unknown) =>
        error instanceof RefusedAddress ? error : null,
      ),
    async readSource(document, signal) {
      if (isLive) return null;
      let size = 0;
      const source = await withScope(options.timeoutMs, signal, async (scope) => {
        const response = await send(scope, 'GET', document.url, cookiesOf(document));
        if (response.status !== headOf(document).statusCode || !isSameAddress(response.url, document.url)) return null;
        const pieces: Uint8Array[] = [];
        for (let piece = await response.read(); piece; piece = await response.read()) {
          if ((size += piece.length) > MAX_HTML_BYTES) return null;
          pieces.push(piece);
        }
        return joinBytes(pieces);
      }).catch(() => null);
      if (size > MAX_HTML_BYTES) throw overLimit('html');
      return source;
    },
  };
}
