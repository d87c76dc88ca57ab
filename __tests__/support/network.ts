import { execFileSync } from 'node:child_process';
import { Agent, buildConnector, fetch } from 'undici';
import type { NetworkOptions } from '~/desktop/services/browser';

export type MappedHosts = Record<string, { port: number; cert?: Buffer }>;

const LOOPBACK = ['localhost', '127.0.0.1'];

/** A self-signed key and certificate for `host`. */
export function certificateFor(host: string) {
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 -keyout - -subj /CN=${host}`;
  const pem = execFileSync('openssl', [...request.split(' '), '-addext', `subjectAltName=DNS:${host}`], {
    stdio: 'pipe',
  });
  return { key: pem, cert: pem };
}

/**
 * Network options under which nothing leaves loopback. `hosts` maps a name to `{ port, cert }` on this machine,
 * and every other name fails as unknown, with no lookup.
 */
export function loopbackOnly(hosts: MappedHosts = {}): Required<NetworkOptions> {
  const entries = Object.entries(hosts);
  const trusted = entries.flatMap(([, { cert }]) => cert ?? []);
  const connect = buildConnector(trusted.length ? { ca: trusted } : {});
  const dispatcher = new Agent({
    connect(options, done) {
      const mapped = hosts[options.hostname];
      if (mapped)
        return connect(
          { ...options, servername: options.hostname, hostname: '127.0.0.1', port: String(mapped.port) },
          done,
        );
      if (LOOPBACK.includes(options.hostname)) return connect(options, done);
      return done(Object.assign(new Error(`getaddrinfo ENOTFOUND ${options.hostname}`), { code: 'ENOTFOUND' }), null);
    },
  });
  const rules = [
    ...entries.map(([host, { port }]) => `MAP ${host} 127.0.0.1:${port}`),
    'MAP * ~NOTFOUND',
    ...LOOPBACK.map((host) => `EXCLUDE ${host}`),
  ];
  return {
    chromiumFlags: [
      `--host-resolver-rules=${rules.join(', ')}`,
      ...(trusted.length ? ['--ignore-certificate-errors'] : []),
    ],
    fetch: (url, init) => fetch(url, { ...(init as object), dispatcher }) as unknown as Promise<Response>,
  };
}
