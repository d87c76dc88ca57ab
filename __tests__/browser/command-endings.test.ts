// The command when its output or its life is cut short.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { articlePage } from '../factories/page';
import { heldRoute, startSite } from '../support/site';
import { tempFolder } from '../support/temp-folder';
import { eventually } from '../support/until';

let site;
beforeAll(async () => (site = await startSite({ '/': articlePage(), '/hanging': () => undefined })));
afterAll(() => site.close());

/** In a process group and with a temporary folder of its own. */
function start(paths, shell = 'exec "$@"') {
  const TMPDIR = tempFolder();
  const command = ['node', 'desktop/dist/extract.mjs', '--timeout', '60', ...paths.map(site.at)];
  const child = spawn('sh', ['-c', shell, 'sh', ...command], { detached: true, env: { ...process.env, TMPDIR } });
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[status], log]) => ({ status, log }));
  return { child, ended, leftovers: () => readdirSync(TMPDIR) };
}

test('a file that takes only part of a result is an error', async () => {
  // A limit on file size, in blocks of 512 bytes, stands in for a full disk. The sparse file is 100 bytes short of it.
  const [file, blocks] = [`${tempFolder()}/results`, 2 ** 20];
  writeFileSync(file, '');
  truncateSync(file, blocks * 512 - 100);
  const { ended, leftovers } = start(['/'], `ulimit -f ${blocks}; exec "$@" >>"${file}"`);
  expect(await ended).toEqual({ status: 1, log: expect.stringMatching(/^The output could not be written: .*\n$/) });
  expect(leftovers()).toEqual([]);
});

test('a reader that closes the pipe ends it quietly', async () => {
  const { release } = (site.routes['/held'] = heldRoute(articlePage()));
  const { child, ended, leftovers } = start(['/', '/held', '/hanging', '/hanging', '/hanging']);
  await once(child.stdout, 'data');
  child.stdout.destroy();
  release();
  expect(await ended).toEqual({ status: 0, log: `[1/5] ${site.at('/')}: done\n` });
  expect(leftovers()).toEqual([]);
});

test('Ctrl+C leaves nothing behind, and blames no address', async () => {
  const { child, ended, leftovers } = start(['/', '/hanging']);
  await once(child.stdout, 'data');
  process.kill(-child.pid, 'SIGINT');
  expect(await ended).toEqual({ status: 130, log: `[1/2] ${site.at('/')}: done\n` });
  expect(leftovers()).toEqual([]);
});

test('nor does a kill leave Chromium’s profile', async () => {
  const { child, leftovers } = start(['/', '/hanging']);
  await once(child.stdout, 'data');
  expect(leftovers()).not.toEqual([]);
  process.kill(-child.pid, 'SIGKILL');
  await eventually(() => expect(leftovers()).toEqual([]));
});
