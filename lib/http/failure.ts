import { messageOf, PlainError } from '~/lib/errors';

export type FailureCause =
  'offline' | 'dns' | 'dns-unavailable' | 'proxy' | 'refused' | 'tls' | 'timeout' | 'redirects' | 'cut' | 'other';

export class NetworkError extends PlainError {
  constructor(
    readonly kind: FailureCause,
    /** The server that failed, which after a redirect is not the one that was asked. */
    readonly origin: string,
    message: string,
  ) {
    super(message);
  }
}

/** How Node, Chromium, Android and iOS (by text and by NSURLError code) each word a failure. */
const CAUSES: [FailureCause, RegExp, (host: string) => string][] = [
  ['proxy', /ERR_(PROXY|TUNNEL|SOCKS)_/, (host) => `Could not reach ${host} through the proxy.`],
  [
    'offline',
    /INTERNET_DISCONNECTED|ENETUNREACH|appears to be offline|-1009\b/i,
    () => 'This device is not connected to the internet.',
  ],
  [
    'dns-unavailable',
    /EAI_AGAIN|EAI_FAIL|NAME_RESOLUTION_FAILED|DNS_TIMED_OUT|DNS_SERVER_FAILED|-1006\b/i,
    (host) => `Could not look up ${host} just now. Check the connection and try again.`,
  ],
  [
    'dns',
    /ENOTFOUND|NAME_NOT_RESOLVED|UnknownHost|resolve host|hostname could not be found|-1003\b/i,
    (host) => `Could not find the server ${host}. Check the address for typing mistakes.`,
  ],
  [
    'tls',
    /CERT|SSL|TLS|secure connection|Trust anchor|UNABLE_TO_VERIFY|not verified|-120[0-6]\b/i,
    (host) => `Could not connect securely to ${host}: its certificate is not trusted, or it only speaks http://.`,
  ],
  ['timeout', /TIMED_?OUT|timed out|timeout|-1001\b/i, (host) => `Timed out: ${host} did not answer.`],
  [
    'refused',
    /REFUSED|ConnectException|Failed to connect|Could not connect|UNREACH|-1004\b/i,
    (host) => `The server ${host} refused the connection.`,
  ],
  ['redirects', /too.many.(HTTP.)?redirects|-1007\b/i, (host) => `${host} redirects in an endless loop.`],
  [
    'cut',
    /RESET|CLOSED|SOCKET|EMPTY_RESPONSE|INCOMPLETE|LENGTH_MISMATCH|terminated|connection was lost|end of stream|-1005\b/i,
    (host) => `The connection to ${host} was cut.`,
  ],
];

/** Words an engine's failure to reach `url` for the user. */
export function networkError(failure: unknown, url: URL): PlainError {
  if (failure instanceof PlainError) return failure;
  const detail = messageOf(failure);
  // A host such as "ssl.example.org" in the engine's text must not pass for a cause.
  const wording = detail.replaceAll(url.hostname, '');
  const [kind, , describe] = CAUSES.find(([, pattern]) => pattern.test(wording)) ?? [];
  return new NetworkError(
    kind ?? 'other',
    url.origin,
    describe?.(url.host) ?? `Could not load ${url.host} (${detail}).`,
  );
}
