// What the client does with addresses, and with servers that misbehave.
import fc from 'fast-check';
import { z } from 'zod';
import { Cancelled } from '~/lib/async/scope';
import { call } from '~/lib/sync/call';
import { validateServerAddress } from '~/lib/sync/server-address';
import { codeSchema } from '~/types/sync-pairing';
import { openDevice } from '../support/device';
import { closedAddress, startSite } from '../support/site';

describe('the server’s address', () => {
  test.each([
    [' Sync.Example.org ', 'https://sync.example.org/'],
    ['https://example.org:8443/pages//?a=1#b', 'https://example.org:8443/pages/'],
    ['192.168.1.5:8787', 'https://192.168.1.5:8787/'],
    ['localhost:8787', 'http://localhost:8787/'],
    ['http://127.0.0.1:8787', 'http://127.0.0.1:8787/'],
    ['HTTPS://localhost:8443', 'https://localhost:8443/'],
  ])('%j is %s', (typed, url) => expect(validateServerAddress(typed)).toEqual({ url }));

  test.each([
    'http://sync.example.org',
    'http://192.168.1.5',
    'http://localhost.example.org',
    'http://127.0.0.1.example',
  ])('%s would show the token to the network', (typed) =>
    expect(validateServerAddress(typed).error).toMatch('Use an https:// address'),
  );

  test('whatever is typed, plain http is only ever to loopback', () => {
    const parts = [
      'http://',
      'https://',
      'localhost',
      '127.0.0.1',
      'example.org',
      '.',
      '@',
      ':',
      '80',
      '/',
      '\\',
      '#',
      '?',
    ];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...parts), { maxLength: 6 }), (typed) => {
        const { url = 'https://' } = validateServerAddress(typed.join(''));
        expect(url).toMatch(/^https:\/\/|^http:\/\/(localhost|127\.0\.0\.1\d*)(:\d+)?\//);
      }),
      { numRuns: 2000 },
    );
  });
});

test('a code is read as people type it', () => {
  for (const typed of ['AB10-CD01', ' ab1o cdOl\n', 'ＡＢ１０－ＣＤ０１', '\u200bAB10–CD0I']) {
    expect(codeSchema.parse(typed)).toBe('AB10CD01');
  }
  expect(codeSchema.safeParse('AB10').error.issues[0].message).toBe('A pairing code has 8 letters and digits.');
});

describe('a request', () => {
  const { fetch } = openDevice().platform;
  const ask = (connection) =>
    call({ fetch, token: 'token', ...connection }, 'GET', 'sync', z.object({ text: z.string() }));

  test.each([
    [{ status: 502, body: 'Bad gateway' }, 'is not working at the moment (status 502)'],
    [{ status: 404 }, 'did not answer as a sync server does (status 404)'],
    [{ body: '<h1>Sign in to the Wi-Fi</h1>' }, 'did not answer as a sync server does (status 200)'],
    [{ status: 401, body: 'The proxy wants a password' }, 'did not answer as a sync server does (status 401)'],
    [{ body: '{"text":"from release 1.0.0"}' }, 'Update the server'],
    [{ status: 413, body: 'Too large' }, 'refused it as too large'],
    [{ status: 307, headers: { location: '/elsewhere' } }, 'redirects elsewhere'],
    [(_, response) => void response.write('{"te', () => response.destroy()), 'was cut'],
  ])('answered by %j fails with a reason, and goes nowhere else', async (route, reason) => {
    const site = await startSite({ '/sync': route });
    await expect(ask({ serverUrl: site.at('/') }).finally(site.close)).rejects.toThrow(reason);
    expect(site.requests).toHaveLength(1);
  });

  test('to a server that is not running says so', async () => {
    await expect(ask({ serverUrl: await closedAddress() })).rejects.toThrow('refused the connection');
  });

  describe('over time', () => {
    const serverUrl = 'https://sync.example/';
    const silence = () => new Promise(() => undefined);
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    test.each([silence, async () => ({ status: 200, read: silence })])('ends after 15 s of silence', async (fetch) => {
      const failed = jest.fn();
      ask({ serverUrl, fetch }).catch(failed);
      await jest.advanceTimersByTimeAsync(14_999);
      expect(failed).not.toHaveBeenCalled();
      await jest.advanceTimersByTimeAsync(1);
      expect(failed.mock.calls[0][0].message).toBe('Timed out: the server took more than 15 seconds to answer.');
    });

    test('goes on while a slow reply keeps coming', async () => {
      const bytes = [...Buffer.from('{"text":"梨🍐"}')].map((byte) => Uint8Array.of(byte));
      const read = () => new Promise((resolve) => setTimeout(resolve, 14_000, bytes.shift() ?? null));
      const reply = ask({
        serverUrl,
        fetch: async () => ({ status: 200, headers: [{ name: 'sync-protocol', value: '2' }], read }),
      });
      await jest.runAllTimersAsync();
      expect(await reply).toEqual({ text: '梨🍐' });
    });

    test('ends at once when it is stopped', async () => {
      const controller = new AbortController();
      const reply = ask({ serverUrl, fetch: silence, signal: controller.signal });
      controller.abort();
      await expect(reply).rejects.toThrow(Cancelled);
    });
  });
});
