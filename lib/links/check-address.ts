import type { Scope } from '~/lib/async/scope';
import { messageOf } from '~/lib/errors';
import { NetworkError } from '~/lib/http/failure';
import { RefusedAddress, request, type PageAccess, type PageResponse } from '~/lib/http/request';
import type { LinkCheck } from '~/types/link';
import type { Fetch } from '~/types/platform';
import { addressParts } from './address';
import { pauseAskedBy } from './polite-fetch';

export type Verdict = Omit<LinkCheck, 'checkedAt'>;

const NO_AUTOMATIC_CHECKS = 'The site refuses automatic checks, or wants a sign-in.';

/** Statuses that say something about who is asking, and nothing about the page. */
const INCONCLUSIVE = new Map([
  [401, 'The page needs a sign-in.'],
  [403, NO_AUTOMATIC_CHECKS],
  [407, 'The network needs a sign-in.'],
  [408, 'The server gave up waiting for the request.'],
  [429, 'The site has had too many requests. Check again later.'],
  [451, 'The page is withheld here for legal reasons.'],
  [999, NO_AUTOMATIC_CHECKS],
]);

function verdictOnResponse(response: PageResponse): Verdict {
  const { status, url: finalUrl } = response;
  if (status < 400) return { outcome: 'ok', status, finalUrl, reason: null };
  const isBusy = pauseAskedBy(response) !== null;
  const reason = INCONCLUSIVE.get(status) ?? (isBusy ? 'The site is unavailable for now. Check again later.' : null);
  return { outcome: reason ? 'unchecked' : 'broken', status, finalUrl, reason };
}

/** A timeout, a cut or a certificate that fails here may still work in a browser. */
function verdictOnFailure(failure: unknown): Verdict {
  const isBroken = failure instanceof NetworkError && ['dns', 'refused', 'redirects'].includes(failure.kind);
  return { outcome: isBroken ? 'broken' : 'unchecked', status: null, finalUrl: null, reason: messageOf(failure) };
}

/**
 * Finds out whether a web address works. It asks with GET, since many servers answer HEAD otherwise.
 * It never rejects: a failure is a verdict too.
 */
export function checkAddress(fetch: Fetch, address: string, access: PageAccess, scope: Scope): Promise<Verdict> {
  const withoutCredentials: Fetch = async (hop, signal) => {
    if (addressParts({ href: hop.url, type: 'web' })?.credentials) {
      throw new RefusedAddress('Addresses with a user name or password are not requested.');
    }
    return fetch(hop, signal);
  };
  const headers = { accept: 'text/html,*/*;q=0.8' };
  return request(withoutCredentials, address, { access, scope, headers }).then(verdictOnResponse, verdictOnFailure);
}
