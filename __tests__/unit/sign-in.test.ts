import fc from 'fast-check';
import { atOnce } from '~/lib/async/steps';
import { readBody } from '~/lib/http/body';
import { maskedBody } from '~/lib/http/masked-body';
import { addressSecrets, cookieSecrets, formTokens, maskSecrets } from '~/lib/sign-in/secrets';
import { createSignIns } from '~/lib/sign-in/sign-ins';
import { listWalledSites } from '~/lib/sign-in/walls';
import { escapeHtml } from '~/lib/text/html';
import { openDevice } from '../support/device';

function masked(data, secrets) {
  atOnce(maskSecrets(data, secrets));
  return data;
}

test('a secret is masked however it is escaped, and nothing around it moves', () => {
  const inQuery = (text) => new URLSearchParams({ '': text }).toString().slice(1);
  const inJson = (text) => JSON.stringify(text).slice(1, -1);
  const inMarkdown = (text) => text.replace(/[*_[\]`\\]/g, '\\$&');
  const passwords = fc.oneof(fc.string({ minLength: 4 }), fc.string({ minLength: 4, unit: 'grapheme' }));
  fc.assert(
    fc.property(passwords, (middle) => {
      const secret = `Q${middle}7`;
      const spellings = [String, encodeURIComponent, inQuery, escapeHtml, inJson, inMarkdown].map((spell) =>
        spell(secret),
      );
      const { rows } = masked({ rows: spellings.map((text) => ({ text: `<p>${text}</p>` })) }, [secret]);
      expect(rows).toEqual(spellings.map(({ length }) => ({ text: `<p>${'x'.repeat(length)}</p>` })));
    }),
  );
});

test('a secret is masked in a script, wherever its pieces are cut', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('k3y01234', 'k3y', 'é;')),
      fc.integer({ min: 1, max: 20 }),
      async (words, size) => {
        const bytes = [...Buffer.from(words.join(''))];
        const headers = [{ name: 'content-type', value: 'text/javascript' }];
        const response = { headers, read: async () => (bytes.length ? Uint8Array.from(bytes.splice(0, size)) : null) };
        const body = await readBody({ headers, read: maskedBody(response, ['k3y01234']) });
        expect(Buffer.from(body).toString()).toBe(words.join('').replaceAll('k3y01234', 'xxxxxxxx'));
      },
    ),
  ));

test('a password that is one of the app’s own words spoils no row', () => {
  expect(masked({ kind: 'background', alt: 'background' }, ['background'])).toEqual({
    kind: 'background',
    alt: 'xxxxxxxxxx',
  });
});

test.each([
  ['PHPSESSID=8f14e45fceea167a', true],
  ['member=8f14e45fceea167a', true],
  ['script_csrf=8f14e45fceea167a', true],
  ['script_seen=SKU-123456789012', false],
  ['workspace=team-pear-orchard', false],
  ['auth_state=authenticated', false],
  ['login_next=%2Fwiki%2Fpears-and-quinces', false],
  ['script_author=ann-lee-1980', false],
  ['site_user=ann-lee-1980', false],
  ['auth_team=team-pear-orchard', false],
  ['lang=en-GB', false],
])('%s is a secret: %s', (pair, isSecret) => {
  const found = cookieSecrets(
    [pair],
    ['script_csrf', 'script_seen', 'script_author'],
    'https://club.example/team-pear-orchard/',
  );
  expect(found.includes(pair.split('=')[1])).toBe(isSecret);
});

test('an address gives up its passwords and tokens, and nothing else', () => {
  const url =
    'https://club.example/?q=quinces&compass=north-east&user%5Bpassword%5D=pear+tree&pw=russet#access_token=abc123def';
  expect(new Set(addressSecrets(url))).toEqual(new Set(['pear+tree', 'pear tree', 'russet', 'abc123def']));
});

test('a form’s token is found in links and meta tags', () => {
  const links = ['/?do=logout&sectok=719d4602d7ab', '/join?pwd=meeting123', '/csrf?page=12345678'].map((href) => ({
    href,
  }));
  const meta = Object.entries({ 'csrf-param': 'authenticity_token', 'csrf-token': 'Zm9v+YmFy/1==' }).map(
    ([key, value]) => ({ key, value }),
  );
  expect(formTokens({ links, meta })).toEqual(['719d4602d7ab', 'Zm9v+YmFy/1==']);
});

test('a store that could not be emptied is not used, and a failed sign-out still names its sites', async () => {
  const signInStore = { keep: jest.fn(), clear: jest.fn().mockRejectedValue(new Error('Busy')) };
  const signIns = createSignIns({ signInStore });
  await expect(signIns.start(false)).rejects.toThrow('Busy');
  await expect(signIns.add('https://club.example/')).rejects.toThrow('Busy');
  signInStore.clear.mockResolvedValueOnce();
  await signIns.add('https://www.club.example/');
  await expect(signIns.signOut()).rejects.toThrow('Busy');
  expect(signIns.visits.getState().sites).toEqual(['club.example']);
});

test('walled rows that have left the queue are gathered too', async () => {
  const device = openDevice();
  const rows = [
    ['https://club.example/1', 'Not saved: Status 403, Bot check.'],
    ['https://club.example/2', 'Not saved: Status 404.'],
    ['https://news.example/', 'Not saved: Status 401.'],
    ['http://www.club.example/3', 'Not saved: Sign-in wall.'],
  ];
  const insert = `INSERT INTO batch_backlog (page_key, url, error, state, created_at) VALUES (?, ?, ?, 'failed', '')`;
  for (const [url, error] of rows) await device.db.transaction((sql) => sql.query(insert, [url, url, error]));
  expect(await listWalledSites(device)).toEqual([
    { site: 'club.example', obstacle: 'bot-check', urls: [rows[0][0], rows[3][0]] },
    { site: 'news.example', obstacle: 'refusal', urls: [rows[2][0]] },
  ]);
});
