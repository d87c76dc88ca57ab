// One reading of the proxy variables for Chromium and for our own requests, so that neither goes round the proxy.
import { inspect } from 'node:util';
import { socksDispatcher } from 'fetch-socks';
import ipaddr from 'ipaddr.js';
import { Agent, fetch, ProxyAgent, type Dispatcher } from 'undici';
import { PlainError } from '~/lib/errors';
import type { adaptFetch } from '~/lib/http/adapt-fetch';

export interface Network {
  chromiumFlags: string[];
  fetch: Parameters<typeof adaptFetch>[0];
}

type Environment = Record<string, string | undefined>;

const AGENT_OPTIONS = {
  // Node's own limit of 16 KB is less than some sites' content policies. This is Chromium's.
  maxHeaderSize: 256 * 1024,
  autoSelectFamily: true,
  // Node gives up on each of a host's addresses after 250 ms, which is less than a distant server needs.
  autoSelectFamilyAttemptTimeout: 2000,
};
/** As in Chromium. */
const NEVER_PROXIED = ['localhost', '127.0.0.0/8', '::1/128'];

function dispatcherFor(proxy: URL | null): Dispatcher {
  if (!proxy) return new Agent(AGENT_OPTIONS);
  // Like a browser, it tunnels only https. Most proxies refuse a tunnel to port 80.
  if (proxy.protocol.startsWith('http'))
    return new ProxyAgent({ ...AGENT_OPTIONS, uri: proxy.href, proxyTunnel: false });
  const type = proxy.protocol === 'socks4:' ? 4 : 5;
  return socksDispatcher({ type, host: proxy.hostname, port: Number(proxy.port || 1080) }, AGENT_OPTIONS);
}

function parseProxy(setting?: string): URL | null {
  if (!setting) return null;
  const address = setting.includes('://') ? setting.replace(/^(socks\d)[ah]:/i, '$1:') : `http://${setting}`;
  if (URL.canParse(address) && /^(https?|socks[45]?):/i.test(address)) return new URL(address);
  throw new PlainError('A proxy variable (http_proxy, https_proxy or all_proxy) is not an http or socks address.');
}

/** A rule of `no_proxy` is `*`, a range of IP addresses, or a host with its subdomains and perhaps a port. */
function matches(rule: string, { host, hostname }: URL): boolean {
  if (ipaddr.isValidCIDR(rule)) {
    const address = hostname.replace(/^\[|\]$/g, '');
    return (
      ipaddr.isValid(address) && ipaddr.subnetMatch(ipaddr.parse(address), { rule: ipaddr.parseCIDR(rule) }) === 'rule'
    );
  }
  return rule === '*' || [host, hostname].some((name) => `.${name}`.endsWith(`.${rule}`));
}

/** Only the proxy is looked up and connected to here, so such a failure says nothing of the site. */
function blameProxy(error: Error): never {
  const isProxyDown = /ECONNREFUSED|ENOTFOUND|UNREACH/.test(inspect(error.cause));
  throw isProxyDown ? new Error('ERR_PROXY_CONNECTION_FAILED') : error;
}

export function networkFrom(environment: Environment): Network {
  const read = (name: string): string | undefined => (environment[name] || environment[name.toUpperCase()])?.trim();
  const exceptions = (
    read('no_proxy')
      ?.toLowerCase()
      .match(/[^\s,]+/g) ?? []
  ).map((rule) => rule.replace(/^\*?\./, ''));
  const routes = ['http', 'https'].flatMap((scheme) => {
    const proxy = parseProxy(read(`${scheme}_proxy`) || read('all_proxy'));
    return proxy ? { scheme, proxy, dispatcher: dispatcherFor(proxy) } : [];
  });
  const direct = dispatcherFor(null);
  const servers = routes.map(({ scheme, proxy }) => `${scheme}=${proxy.protocol}//${proxy.host}`);
  const bypassed = exceptions.flatMap((rule) => (/^[\w.-]+(:\d+)?$/.test(rule) ? [rule, `*.${rule}`] : rule));

  return {
    chromiumFlags: routes.length
      ? [`--proxy-server=${servers.join(';')}`, `--proxy-bypass-list=${bypassed.join(';')}`]
      : [],
    async fetch(address, init) {
      const url = new URL(address);
      const route = routes.find(({ scheme }) => `${scheme}:` === url.protocol);
      const send = (dispatcher: Dispatcher): Promise<Response> =>
        fetch(url, { ...(init as object), dispatcher }) as unknown as Promise<Response>;
      if (!route || [...NEVER_PROXIED, ...exceptions].some((rule) => matches(rule, url))) return send(direct);
      return send(route.dispatcher).catch(blameProxy);
    },
  };
}
