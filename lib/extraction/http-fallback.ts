import { validateAddress } from '~/lib/address/validate';
import { TimedOut } from '~/lib/async/scope';
import { NetworkError, type FailureCause } from '~/lib/http/failure';

const CONNECTION_FAILURES: FailureCause[] = ['refused', 'tls', 'timeout', 'cut', 'proxy', 'other'];

/** The http:// address to offer, if https:// was only our guess for what the user typed and it failed to connect. */
export function httpFallback(typed: string, failure: unknown): string | null {
  const { url } = validateAddress(typed);
  if (!url || /^\W*https?:/i.test(typed)) return null;
  const isUnreachable =
    failure instanceof NetworkError
      ? CONNECTION_FAILURES.includes(failure.kind) && failure.origin === new URL(url).origin
      : failure instanceof TimedOut;
  return isUnreachable ? url.replace('https', 'http') : null;
}
